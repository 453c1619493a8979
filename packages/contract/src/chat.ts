import { z } from 'zod';
import { attachmentSchema, focusSchema } from './attachment';
import { personFactsSchema } from './bazi';
import { exchangeSchema, type QuestionMessage } from './conversation';
import { civilDateSchema, idSchema } from './primitives';
import { TURN_LIMITS, turnSchema } from './turn';

export const MESSAGE_LENGTH = 4000;
export const PAGE_EXCHANGES = 25;

/** All that the guide is told besides the text. The user can see it under each question. */
export const sentFactsSchema = z.object({
  /** The user's local date. */
  today: civilDateSchema,
  /** The user and the people attached. */
  people: z.array(personFactsSchema).max(TURN_LIMITS.subjects + 1),
  attachment: attachmentSchema.nullable().default(null),
});
export type SentFacts = z.infer<typeof sentFactsSchema>;

export const chatRequestSchema = sentFactsSchema.extend({
  /** The question's id. Sending it again is a retry. */
  id: idSchema,
  conversationId: idSchema,
  text: z
    .string()
    .trim()
    .min(1, 'The message is empty')
    .max(MESSAGE_LENGTH, `A message can have at most ${MESSAGE_LENGTH} characters`),
  turn: turnSchema,
  focus: focusSchema.nullable().default(null),
});
export type ChatRequest = z.infer<typeof chatRequestSchema>;

export const chatEventSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('chunk'), text: z.string() }),
  z.object({ type: z.enum(['done', 'failed']), exchange: exchangeSchema }),
]);
export type ChatEvent = z.infer<typeof chatEventSchema>;

/** The latest first. There are older ones until position 1 is reached. */
export const exchangePageSchema = z.object({ exchanges: z.array(exchangeSchema) });

type Asked = Pick<
  QuestionMessage,
  'id' | 'conversationId' | 'text' | 'turn' | 'focus' | 'personIds' | 'createdAt'
>;

export function questionMessageOf(asked: Asked): QuestionMessage {
  const { focus } = asked;
  return {
    ...asked,
    role: 'user',
    status: 'done',
    chartIds: [],
    quote: focus?.kind === 'quote' ? focus.quote : null,
  };
}
