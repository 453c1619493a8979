import { once } from 'node:events';
import { createServer, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { json } from 'node:stream/consumers';

const chunk = (delta: object, finish_reason: string | null = null) => ({
  object: 'chat.completion.chunk',
  choices: [{ index: 0, delta, finish_reason }],
});
const ERROR = { error: { code: 500, message: 'The model crashed', type: 'server_error' } };
const DONE = '[DONE]';

/** The frames in which the three servers differ. Sources are listed in docs/language-model.md. */
export const DIALECTS = {
  ollama: {
    opening: [],
    words: (content: string) => chunk({ role: 'assistant', content }),
    thought: (reasoning: string) => chunk({ role: 'assistant', content: '', reasoning }),
    ending: [chunk({ role: 'assistant', content: '' }, 'stop'), DONE],
    failure: [chunk({ role: 'assistant', content: '' })],
  },
  'llama-server': {
    opening: [chunk({ role: 'assistant', content: null })],
    words: (content: string) => chunk({ content }),
    thought: (reasoning_content: string) => chunk({ reasoning_content }),
    ending: [chunk({}, 'stop'), DONE],
    failure: [ERROR],
  },
  vllm: {
    opening: [chunk({ role: 'assistant', content: '' })],
    words: (content: string) => chunk({ content }),
    thought: (thought: string) => chunk({ content: `<think>${thought}</think>\n\n` }),
    ending: [chunk({ content: '' }, 'stop'), DONE],
    failure: [ERROR, DONE],
  },
};

type Dialect = keyof typeof DIALECTS;
export type ModelCall = ReturnType<typeof speakerOn> & { body: unknown; headers: object };

function speakerOn(response: ServerResponse, dialect: (typeof DIALECTS)[Dialect]) {
  const send = (frames: unknown[]) => {
    if (!response.headersSent) {
      response.writeHead(200, { 'content-type': 'text/event-stream' });
      send(dialect.opening);
    }
    for (const frame of frames) response.write(`data: ${frame === DONE ? DONE : JSON.stringify(frame)}\n\n`);
  };
  const end = (frames: unknown[]) => {
    send(frames);
    response.end();
  };
  return {
    /** Sends the text a few characters at a time, as tokens come. */
    say: (text: string) => send(text.match(/.{1,3}/gsu)?.map(dialect.words) ?? []),
    think: (text: string) => send([dialect.thought(text)]),
    finish: () => end(dialect.ending),
    fail: () => end(dialect.failure),
    drop: () => response.destroy(),
    refuse: (status: number) =>
      response.writeHead(status, { 'content-type': 'application/json' }).end(JSON.stringify(ERROR)),
    closed: once(response, 'close'),
  };
}

/** A chat-completions server with no model behind it: the test takes each call with `nextCall` and answers it. */
export async function startModelStandIn(dialect: Dialect = 'ollama') {
  const calls: ModelCall[] = [];
  let taken = 0;
  const server = createServer(async (request, response) => {
    if (`${request.method} ${request.url}` !== 'POST /v1/chat/completions')
      return response.writeHead(404).end();
    calls.push({
      body: await json(request),
      headers: request.headers,
      ...speakerOn(response, DIALECTS[dialect]),
    });
    server.emit('call');
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return {
    calls,
    env: {
      GUIDE_MODEL_URL: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
      GUIDE_MODEL: 'stand-in',
    },
    async nextCall() {
      if (taken === calls.length) await once(server, 'call');
      return calls[taken++] as ModelCall;
    },
    close() {
      server.close();
      server.closeAllConnections();
    },
  };
}
