import { castBazi } from '@astrology/engine/bazi';
import { z } from 'zod';
import { quotaSchema } from './account';
import { attachmentSchema, focusSchema } from './attachment';
import { personFactsSchema, type PersonFacts } from './bazi';
import { answerMessageSchema, questionMessageSchema } from './conversation';
import type { Person } from './person';
import { civilDateSchema, idSchema } from './primitives';
import { TURN_LIMITS, turnSchema } from './turn';

export const MESSAGE_LENGTH = 4000;

export const chatRequestSchema = z
  .object({
    /** The question's id, with room left for its answer's suffix. Sending it again is a retry. */
    id: idSchema.max(60),
    conversationId: idSchema,
    text: z
      .string()
      .trim()
      .min(1, 'The message is empty')
      .max(MESSAGE_LENGTH, `A message can have at most ${MESSAGE_LENGTH} characters`),
    turn: turnSchema,
    /** The user's local date. */
    today: civilDateSchema,
    /** The user and the people attached. */
    people: z.array(personFactsSchema).max(TURN_LIMITS.subjects + 1),
    focus: focusSchema.nullable().default(null),
    attachment: attachmentSchema.nullable().default(null),
  })
  .refine(({ turn, people }) => turn.subjects.every((id) => people.some((person) => person.id === id)), {
    path: ['people'],
    error: 'Each subject of the turn needs a chart',
  });
export type ChatRequest = z.infer<typeof chatRequestSchema>;

/** `quota` is left out where nothing was counted. */
export const chatEventSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('chunk'), text: z.string() }),
  z.object({
    type: z.literal('done'),
    question: questionMessageSchema,
    answer: answerMessageSchema,
    quota: quotaSchema.optional(),
  }),
  z.object({ type: z.literal('failed'), quota: quotaSchema.optional() }),
]);
export type ChatEvent = z.infer<typeof chatEventSchema>;

/** A person as the guide is told of them. The schema strips the place, the zone and the clock time. */
export const factsOf = (person: Person): PersonFacts =>
  personFactsSchema.parse({ ...person, chart: castBazi(person) });
