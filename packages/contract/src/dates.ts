import { z } from 'zod';
import { civilDateSchema, idSchema } from './primitives';

export const datePickSchema = z.object({
  id: idSchema,
  purpose: z.enum(['wedding', 'moving', 'opening', 'travel', 'signing']),
  personId: idSchema,
  otherPersonIds: z.array(idSchema),
  from: civilDateSchema,
  to: civilDateSchema,
  results: z.array(z.object({ date: civilDateSchema, score: z.int(), reasons: z.array(z.string()) })),
});
export type DatePick = z.infer<typeof datePickSchema>;
