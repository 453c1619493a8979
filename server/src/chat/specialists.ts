import type { ChatRequest } from '@astrology/contract/chat';
import type { Reply, ReplyDetails } from '@astrology/contract/reply';

/** The reply of the feature that an attachment comes from. Null leaves the question to the general writer. */
export function specialistReply(question: ChatRequest & { history: ReplyDetails[] }): Reply | null {
  const { attachment } = question;
  switch (attachment?.kind) {
    default:
      return null;
  }
}
