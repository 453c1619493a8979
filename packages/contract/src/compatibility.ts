import { DIMENSIONS } from '@astrology/engine/compatibility';
import { z } from 'zod';
import { personFactsSchema } from './bazi';
import { civilDateSchema, idSchema, languageSchema, timestampSchema } from './primitives';

const scoreSchema = z.int().min(0).max(100);

export const compatibilitySchema = z.object({
  id: idSchema,
  personAId: idSchema,
  personBId: idSchema,
  /** False for kin, colleagues and anyone under 18: love and marriage then mean affection and commitment. */
  isRomantic: z.boolean(),
  dimensions: z
    .array(z.object({ key: z.enum(DIMENSIONS), score: scoreSchema, text: z.string() }))
    .length(DIMENSIONS.length),
  overall: scoreSchema,
  summary: z.string(),
  createdAt: timestampSchema,
});
export type Compatibility = z.infer<typeof compatibilitySchema>;

export const compatibilityRequestSchema = z.object({
  id: idSchema,
  today: civilDateSchema,
  language: languageSchema,
  people: z
    .tuple([personFactsSchema, personFactsSchema])
    .refine(([a, b]) => a.id !== b.id, 'Choose two different people'),
});
export type CompatibilityRequest = z.infer<typeof compatibilityRequestSchema>;
