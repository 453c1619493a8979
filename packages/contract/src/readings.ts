import { z } from 'zod';
import { CHART_SYSTEMS } from './chart';
import { idSchema, timestampSchema } from './primitives';

export const multiReadingSchema = z.object({
  id: idSchema,
  conversationId: idSchema,
  question: z.string(),
  personId: idSchema.nullable(),
  systems: z.array(
    z.object({
      system: z.enum(CHART_SYSTEMS),
      chartId: idSchema.nullable(),
      status: z.enum(['pending', 'done', 'failed']),
      summary: z.string(),
    }),
  ),
  synthesis: z.string().nullable(),
});
export type MultiReading = z.infer<typeof multiReadingSchema>;

export const compatibilitySchema = z.object({
  id: idSchema,
  personAId: idSchema,
  personBId: idSchema,
  dimensions: z
    .array(z.object({ key: z.string(), score: z.int().min(0).max(100), text: z.string() }))
    .length(8),
  summary: z.string(),
  createdAt: timestampSchema,
});
export type Compatibility = z.infer<typeof compatibilitySchema>;

export const lifeEventSchema = z.object({
  id: idSchema,
  personId: idSchema,
  year: z.int(),
  type: z.enum(['marriage', 'child', 'move', 'job', 'loss', 'illness', 'award', 'other']),
});
export type LifeEvent = z.infer<typeof lifeEventSchema>;
