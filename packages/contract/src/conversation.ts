import { z } from 'zod';
import { ATTACHMENT_KINDS, focusSchema, type Focus } from './attachment';
import { baziChartSchema, personFactsSchema } from './bazi';
import { quoteSchema } from './library';
import { civilDateSchema, idSchema, timestampSchema } from './primitives';
import { replyDetailsSchema } from './reply';
import { turnSchema } from './turn';

export const TITLE_LENGTH = 200;
export const PREVIEW_LENGTH = 200;

export const conversationSchema = z.object({
  id: idSchema,
  title: z.string().trim().min(1).max(TITLE_LENGTH),
  /** Set until the first real question, or the user, names the conversation. */
  hasWorkingTitle: z.boolean().optional(),
  mode: z.enum(['normal', 'multi']),
  /** Whom it has been about. */
  personIds: z.array(idSchema).optional(),
  /** The start of the latest message, as plain text. */
  preview: z.string().max(PREVIEW_LENGTH).optional(),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});
export type Conversation = z.infer<typeof conversationSchema>;

const anyMessageSchema = z.object({
  id: idSchema,
  conversationId: idSchema,
  text: z.string(),
  /** The people attached, without the user. */
  personIds: z.array(idSchema),
  chartIds: z.array(idSchema),
  quote: quoteSchema.nullable(),
  status: z.enum(['sending', 'streaming', 'done', 'failed']),
  createdAt: timestampSchema,
});

/** A short record of the facts that went with a question, for the user to look over. */
const receiptSchema = z.object({
  today: civilDateSchema,
  people: z.array(personFactsSchema.extend({ chart: baziChartSchema.pick({ gender: true, pillars: true }) })),
  attachment: z.enum(ATTACHMENT_KINDS).nullable(),
});
export type Receipt = z.infer<typeof receiptSchema>;

export const questionMessageSchema = anyMessageSchema.extend({
  role: z.literal('user'),
  turn: turnSchema,
  focus: focusSchema.nullable(),
  /** Null once anyone in it has been deleted. */
  receipt: receiptSchema.nullable(),
});
export type QuestionMessage = z.infer<typeof questionMessageSchema>;

export const answerMessageSchema = anyMessageSchema.extend({
  role: z.literal('assistant'),
  /** The language model that wrote it, or null for the built-in writer. */
  model: z.string().nullable(),
  wasStopped: z.boolean(),
  /** Null when help was offered in place of a reading. */
  details: replyDetailsSchema.nullable(),
});
export type AnswerMessage = z.infer<typeof answerMessageSchema>;

export const messageSchema = z.discriminatedUnion('role', [questionMessageSchema, answerMessageSchema]);
export type Message = z.infer<typeof messageSchema>;

/** A question has one answer, under an id that follows from its own: a retry cannot post twice. */
export const answerIdOf = (questionId: string): string => `${questionId}-a`;

export interface Exchange {
  question: QuestionMessage;
  answer: AnswerMessage;
}

/** Pairs each question with its answer, oldest first. */
export function exchangesIn(messages: readonly Message[]): Exchange[] {
  const byId = new Map(messages.map((message) => [message.id, message]));
  return messages
    .flatMap((question) => {
      const answer = byId.get(answerIdOf(question.id));
      return question.role === 'user' && answer?.role === 'assistant' ? { question, answer } : [];
    })
    .sort((a, b) => Date.parse(a.question.createdAt) - Date.parse(b.question.createdAt));
}

/** What another screen hands to the chat when it opens it. */
export interface ChatOpening {
  draft?: string;
  personIds?: string[];
  focus?: Focus;
}
