import { z } from 'zod';
import { focusSchema, type Focus } from './attachment';
import { quoteSchema } from './library';
import { idSchema, timestampSchema } from './primitives';
import { replyDetailsSchema } from './reply';
import { turnSchema } from './turn';

export const TITLE_LENGTH = 200;
export const PREVIEW_LENGTH = 200;
export const CONVERSATION_PEOPLE = 100;

export const conversationSchema = z.object({
  id: idSchema,
  title: z.string().trim().min(1).max(TITLE_LENGTH),
  /** Set while nothing but small talk has been said: the first real question then names the conversation. */
  hasWorkingTitle: z.boolean().optional(),
  mode: z.enum(['normal', 'multi']),
  /** Whom it has been about. */
  personIds: z.array(idSchema).max(CONVERSATION_PEOPLE).optional(),
  /** The start of the latest message, as plain text. */
  preview: z.string().max(PREVIEW_LENGTH).optional(),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});
export type Conversation = z.infer<typeof conversationSchema>;

export const messageSchema = z.object({
  id: idSchema,
  conversationId: idSchema,
  role: z.enum(['user', 'assistant']),
  text: z.string(),
  /** The people attached, without the user. */
  personIds: z.array(idSchema),
  chartIds: z.array(idSchema),
  quote: quoteSchema.nullable(),
  status: z.enum(['sending', 'streaming', 'done', 'failed']),
  createdAt: timestampSchema,
});
export type Message = z.infer<typeof messageSchema>;

const questionMessageSchema = messageSchema.extend({
  role: z.literal('user'),
  turn: turnSchema,
  focus: focusSchema.nullable(),
});
export type QuestionMessage = z.infer<typeof questionMessageSchema>;

const answerMessageSchema = messageSchema.extend({
  role: z.literal('assistant'),
  /** The language model that wrote it, or null for the built-in writer. */
  model: z.string().nullable(),
  wasStopped: z.boolean(),
  details: replyDetailsSchema.nullable(),
});
export type AnswerMessage = z.infer<typeof answerMessageSchema>;

/** A question and its one answer. It goes by the question's id, which is why a retry cannot post twice. */
export const exchangeSchema = z.object({
  /** Its place in the conversation, counted from 1. */
  position: z.int(),
  question: questionMessageSchema,
  answer: answerMessageSchema,
});
export type Exchange = z.infer<typeof exchangeSchema>;

/** What another screen hands to the chat when it opens it. */
export interface ChatOpening {
  draft?: string;
  personIds?: string[];
  focus?: Focus;
}
