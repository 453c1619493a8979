import { PassThrough } from 'node:stream';
import { createEventBuffer, type EventBuffer } from 'better-sse';
import type { FastifyReply } from 'fastify';

/** Well inside the 15 seconds after which the app takes silence for a lost connection. */
const HEARTBEAT_MS = 5000;

export interface EventStream<Event> {
  push(event: Event): void;
  end(): void;
}

/** Answers with server-sent events, each one line of JSON. Once the client has gone, events are dropped. */
export function openEventStream<Event>(reply: FastifyReply): EventStream<Event> {
  const body = new PassThrough();
  const write = (events: EventBuffer): void => void (body.writable && body.write(events.read()));
  const beat = (): void => write(createEventBuffer().comment().dispatch());
  const heartbeat = setInterval(beat, HEARTBEAT_MS).unref();
  body.once('close', () => clearInterval(heartbeat));

  void reply
    .type('text/event-stream')
    .headers({ 'cache-control': 'no-store', 'x-accel-buffering': 'no' })
    .send(body);
  beat();
  return { push: (event) => write(createEventBuffer().data(event).dispatch()), end: () => void body.end() };
}
