import { z } from 'zod';
import { idSchema, timestampSchema } from './primitives';

/**
 * What the guide keeps of a conversation for later ones: one record for each topic and set of people.
 * The server writes it. It is deleted by the user, with its conversation, or with anyone it names.
 */
export const memorySchema = z.object({
  id: idSchema,
  conversationId: idSchema,
  personIds: z.array(idSchema),
  topic: z.string(),
  question: z.string(),
  practice: z.string().nullable(),
  createdAt: timestampSchema,
});
export type Memory = z.infer<typeof memorySchema>;
