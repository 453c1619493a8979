import { GENDERS, LUCK_CYCLE_COUNT, type BaziChart } from '@astrology/engine/bazi';
import { TERM_NAMES } from '@astrology/engine/calendar';
import { z } from 'zod';
import { personSchema } from './person';
import { civilDateSchema, pillarSchema, stemSchema } from './primitives';

export const fourPillarsSchema = z.object({
  year: pillarSchema,
  month: pillarSchema,
  day: pillarSchema,
  hour: pillarSchema,
});
export const natalPillarsSchema = fourPillarsSchema.extend({ hour: pillarSchema.nullable() });

export const baziChartSchema = z.object({
  gender: z.enum(GENDERS),
  pillars: natalPillarsSchema,
  commandingStem: stemSchema,
  luck: z.object({
    direction: z.enum(['forward', 'backward']),
    cycles: z
      .array(
        z.object({ pillar: pillarSchema, startAge: z.number().min(0).max(200), startDate: civilDateSchema }),
      )
      .length(LUCK_CYCLE_COUNT),
  }),
  boundaries: z
    .array(z.object({ term: z.enum(TERM_NAMES).nullable(), otherwise: natalPillarsSchema }))
    .max(2),
}) satisfies z.ZodType<BaziChart>;

/** All that the guide is told about a person: no coordinates, place, zone or clock time. */
export const personFactsSchema = personSchema
  .pick({ id: true, name: true, aliases: true, relationship: true, birthDate: true, timeSource: true })
  .extend({ chart: baziChartSchema });
export type PersonFacts = z.infer<typeof personFactsSchema>;
