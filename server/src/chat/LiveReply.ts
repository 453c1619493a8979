import type { ChatEvent } from '@astrology/contract/chat';
import type { EventStream } from '../http/eventStream';

/** A reply being written. It outlives the connection that asked for it, and a retry can join it. */
export class LiveReply {
  private readonly events: ChatEvent[] = [];
  private readonly streams: EventStream<ChatEvent>[] = [];

  publish(event: ChatEvent): void {
    this.events.push(event);
    for (const stream of this.streams) deliver(stream, event);
  }

  join(stream: EventStream<ChatEvent>): void {
    this.streams.push(stream);
    for (const event of this.events) deliver(stream, event);
  }
}

function deliver(stream: EventStream<ChatEvent>, event: ChatEvent): void {
  stream.push(event);
  if (event.type !== 'chunk') stream.end();
}
