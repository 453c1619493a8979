import OpenAI from 'openai';
import type { Settings } from '../settings';

/** Room for a reasoning model's thoughts as well as its answer. */
const MOST_TOKENS = 2048;
/** How long the model may send no text, before its first word or between two. */
const PATIENCE_MS = 30_000;

export const LANGUAGE_NAMES = { en: 'English', zh: 'Simplified Chinese' };

export interface PromptMessage {
  role: 'system' | 'user' | 'assistant';
  content: string;
}

export interface LanguageModel {
  name: string;
  /** The answer as it is written. Throws if the model fails, falls silent or is cancelled. */
  stream(messages: PromptMessage[], signal?: AbortSignal): AsyncIterable<string>;
  complete(messages: PromptMessage[], signal?: AbortSignal): Promise<string>;
}

/** Operators give the address with or without `/v1`. */
function baseUrlOf(url: string): string {
  const address = new URL(url);
  return address.pathname === '/' ? `${address.origin}/v1` : url;
}

/** A server with no reasoning parser leaves a model's thoughts at the start of its answer. */
async function* withoutThoughts(pieces: AsyncIterable<string>): AsyncIterable<string> {
  let opening: string | null = '';
  for await (const piece of pieces) {
    if (opening === null) {
      yield piece;
      continue;
    }
    opening = `${opening}${piece}`.replace(/^\s*<think>[^]*?<\/think>/, '').trimStart();
    if ('<think>'.startsWith(opening) || opening.startsWith('<think>')) continue;
    yield opening;
    opening = null;
  }
}

/** The operator's model, on any server that speaks OpenAI's chat completions. Null if none is set. */
export function connectModel(settings: Settings, patienceMs = PATIENCE_MS): LanguageModel | null {
  const { GUIDE_MODEL_URL: url, GUIDE_MODEL: name, GUIDE_MODEL_KEY: key } = settings;
  if (!url && !name) return null;
  if (!url || !name) throw new Error('Set both GUIDE_MODEL_URL and GUIDE_MODEL, or neither');
  // The client insists on a key, and would otherwise take one from the environment.
  const client = new OpenAI({
    baseURL: baseUrlOf(url),
    apiKey: key ?? 'none',
    maxRetries: 0,
    logLevel: 'off',
  });

  const pieces = async function* (messages: PromptMessage[], cancel?: AbortSignal): AsyncIterable<string> {
    const silence = new AbortController();
    const patience = setTimeout(() => silence.abort(), patienceMs);
    const signal = cancel ? AbortSignal.any([cancel, silence.signal]) : silence.signal;
    try {
      const body = { model: name, messages, stream: true, max_tokens: MOST_TOKENS } as const;
      for await (const { choices } of await client.chat.completions.create(body, { signal })) {
        const [choice] = choices;
        if (choice?.delta.content) {
          patience.refresh();
          yield choice.delta.content;
        }
        if (choice?.finish_reason) return;
      }
      // The client ends quietly when it is aborted, and so does Ollama when its runner fails.
      throw new Error('The language model ended without finishing');
    } finally {
      clearTimeout(patience);
    }
  };

  const stream: LanguageModel['stream'] = (messages, signal) => withoutThoughts(pieces(messages, signal));
  return {
    name,
    stream,
    async complete(messages, signal) {
      let text = '';
      for await (const piece of stream(messages, signal)) text += piece;
      return text.trim();
    },
  };
}
