import { z } from 'zod';
import { idSchema, timestampSchema } from './primitives';
import { TOPICS } from './turn';

/**
 * What the guide keeps of a conversation for later ones: one record for a question and its follow-ups.
 * The server writes it. It is deleted by the user, with its conversation, or with anyone it names.
 */
export const memorySchema = z.object({
  id: idSchema,
  conversationId: idSchema,
  /** Whom it was about, the user included. */
  personIds: z.array(idSchema),
  topic: z.enum(TOPICS).exclude(['smalltalk', 'unclear']),
  question: z.string(),
  practice: z.string().nullable(),
  createdAt: timestampSchema,
});
export type Memory = z.infer<typeof memorySchema>;
