import { z } from 'zod';
import { quoteSchema, type Quote } from './library';
import { idSchema, timestampSchema } from './primitives';

export const conversationSchema = z.object({
  id: idSchema,
  title: z.string().min(1).max(200),
  mode: z.enum(['normal', 'multi']),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});
export type Conversation = z.infer<typeof conversationSchema>;

export const messageSchema = z.object({
  id: idSchema,
  conversationId: idSchema,
  role: z.enum(['user', 'assistant']),
  text: z.string(),
  personIds: z.array(idSchema),
  chartIds: z.array(idSchema),
  quote: quoteSchema.nullable(),
  status: z.enum(['sending', 'streaming', 'done', 'failed']),
  createdAt: timestampSchema,
});
export type Message = z.infer<typeof messageSchema>;

/** What another screen hands to the chat when it opens it. */
export interface ChatOpening {
  draft?: string;
  personIds?: string[];
  quote?: Quote;
}
