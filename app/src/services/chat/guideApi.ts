import { chatEventSchema, type ChatEvent, type ChatRequest } from '@astrology/contract/chat';
import type { AxiosInstance } from 'axios';
import { RequestFailure, isFailure } from '../../helpers/http/failure';
import type { PostStream } from '../../helpers/http/stream';

type LastEvent = Exclude<ChatEvent, { type: 'chunk' }>;

interface Listening {
  signal: AbortSignal;
  /** Gets the whole text so far. */
  onText: (text: string) => void;
}

/** Asks, and follows the reply to its end. A stream that is cut, as by backgrounding, is picked up by id. */
export async function askGuide(
  stream: PostStream,
  request: ChatRequest,
  { signal, onText }: Listening,
): Promise<LastEvent> {
  let hasBegun = false;

  async function listen(path: string, body: object): Promise<LastEvent> {
    let text = '';
    let last: LastEvent | undefined;
    const onEvent = (event: ChatEvent): void => {
      hasBegun = true;
      if (event.type === 'chunk') onText((text += event.text));
      else last = event;
    };
    await stream(path, body, { schema: chatEventSchema, signal, onEvent });
    if (!last) throw new RequestFailure('offline');
    return last;
  }

  try {
    return await listen('/chat', request);
  } catch (error) {
    const wasCut = isFailure(error, 'offline') || (hasBegun && isFailure(error, 'slow'));
    if (!wasCut || signal.aborted) throw error;
    return listen(`/chat/${request.id}/resume`, {}).catch(() => Promise.reject(error));
  }
}

export const stopGuide = (api: AxiosInstance, questionId: string): Promise<unknown> =>
  api.post(`/chat/${questionId}/stop`, {});
