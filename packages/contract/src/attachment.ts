import { z } from 'zod';
import { chartAttachmentSchema, chartFocusSchema } from './chart';
import { dateFactsSchema, isLongRange } from './dates';
import { quoteSchema } from './library';
import type { PremiumFeature } from './plans';
import { readingAttachmentSchema, readingFocusSchema } from './readings';

/** What a question points at besides people. It is small, and stays with the question for its follow-ups. */
export const focusSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('quote'), quote: quoteSchema }),
  chartFocusSchema,
  readingFocusSchema,
]);
export type Focus = z.infer<typeof focusSchema>;

export const ATTACHMENT_KINDS = ['quote', 'dates', 'chart', 'reading'] as const;

/** The facts that the device works out for one request, from the focus or from the turn itself. */
export const attachmentSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('quote'), quote: quoteSchema }),
  z.object({ kind: z.literal('dates'), facts: dateFactsSchema }),
  chartAttachmentSchema,
  readingAttachmentSchema,
]);
export type Attachment = z.infer<typeof attachmentSchema>;

export function featureNeededBy(attachment: Attachment | null): PremiumFeature | null {
  switch (attachment?.kind) {
    case 'quote':
      return 'libraryAsk';
    case 'dates':
      return attachment.facts.outcome === 'searched' && isLongRange(attachment.facts)
        ? 'longDateRange'
        : null;
    default:
      return null;
  }
}
