import { createParser } from 'eventsource-parser';
import { fetch } from 'expo/fetch';
import type { ZodType } from 'zod';
import { PATIENCE_MS, type Backend } from './api';
import { RequestFailure, failureOfResponse } from './failure';

interface StreamOptions<Event> {
  schema: ZodType<Event>;
  onEvent: (event: Event) => void;
  signal?: AbortSignal;
}

/** Posts JSON and reads server-sent events until the stream ends. Fifteen silent seconds count as slow. */
export type PostStream = <Event>(path: string, body: unknown, options: StreamOptions<Event>) => Promise<void>;

async function withinPatience<Result>(step: Promise<Result>): Promise<Result> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  return new Promise<Result>((resolve, reject) => {
    timer = setTimeout(() => reject(new RequestFailure('slow')), PATIENCE_MS);
    step.then(resolve, () => reject(new RequestFailure('offline')));
  }).finally(() => clearTimeout(timer));
}

async function readEvents<Event>(
  body: ReadableStream<Uint8Array>,
  { schema, onEvent }: StreamOptions<Event>,
): Promise<void> {
  const parser = createParser({ onEvent: ({ data }) => onEvent(schema.parse(JSON.parse(data))) });
  const decoder = new TextDecoder();
  const reader = body.getReader();
  for (;;) {
    const { done, value } = await withinPatience(reader.read());
    if (done) return;
    parser.feed(decoder.decode(value, { stream: true }));
  }
}

export const createStream =
  ({ baseUrl, authorize }: Backend): PostStream =>
  (path, body, options) =>
    authorize(async (headers) => {
      const connection = new AbortController();
      const hangUp = (): void => connection.abort();
      if (options.signal?.aborted) hangUp();
      options.signal?.addEventListener('abort', hangUp);
      try {
        const response = await withinPatience(
          fetch(baseUrl + path, {
            method: 'POST',
            headers: { ...headers, Accept: 'text/event-stream', 'Content-Type': 'application/json' },
            body: JSON.stringify(body),
            signal: connection.signal,
          }),
        );
        if (!response.ok) throw failureOfResponse(response.status, await withinPatience(response.text()));
        if (response.body) await readEvents(response.body, options);
      } catch (error) {
        hangUp();
        throw error;
      } finally {
        options.signal?.removeEventListener('abort', hangUp);
      }
    });
