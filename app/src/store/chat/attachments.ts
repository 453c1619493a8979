import type { Attachment } from '@astrology/contract/attachment';
import type { ChatRequest } from '@astrology/contract/chat';

/** The facts that another feature adds to a question. They are worked out afresh for each send and retry. */
export function attachmentFor({ focus }: Omit<ChatRequest, 'attachment'>): Promise<Attachment | null> {
  return Promise.resolve(focus);
}
