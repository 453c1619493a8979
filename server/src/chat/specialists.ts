import type { ChatRequest } from '@astrology/contract/chat';
import type { Reply, ReplyDetails } from '@astrology/contract/reply';
import { wordDates } from '@astrology/guide/dates';
import { wordQuote } from '@astrology/guide/library/reply';
import { wordReading } from '@astrology/guide/readings';
import { wordChart } from '@astrology/guide/systems/reply';

/** The reply of the feature that an attachment comes from. Null leaves the question to the general writer. */
export function specialistReply(question: ChatRequest & { history: ReplyDetails[] }): Reply | null {
  const { attachment } = question;
  switch (attachment?.kind) {
    case 'dates':
      return wordDates(attachment.facts, question);
    case 'chart':
      return wordChart(attachment, question);
    case 'reading':
      return wordReading(attachment, question);
    case 'quote':
      return wordQuote(attachment.quote, question);
    default:
      return null;
  }
}
