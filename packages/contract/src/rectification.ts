import { yearOf, type CivilDate } from '@astrology/engine/civil';
import { BRANCHES } from '@astrology/engine/ganzhi';
import { LIFE_EVENT_TYPES, TIE_KINDS, type HourCandidate } from '@astrology/engine/rectification';
import { ZIWEI_PALACES } from '@astrology/engine/ziwei';
import { z } from 'zod';
import { fourPillarsSchema } from './bazi';
import { ziweiChartSchema } from './boards';
import { branchSchema, civilDateSchema, idSchema, timestampSchema } from './primitives';

export const EVENT_COUNT = { least: 3, most: 10 } as const;

const datedEventSchema = z.object({ year: z.int(), type: z.enum(LIFE_EVENT_TYPES) });

export const lifeEventSchema = datedEventSchema.extend({ id: idSchema, personId: idSchema });
export type LifeEvent = z.infer<typeof lifeEventSchema>;

export function faultOfYear(
  year: number,
  birthDate: CivilDate,
  today: CivilDate,
): 'beforeBirth' | 'inFuture' | null {
  if (year < yearOf(birthDate)) return 'beforeBirth';
  return year > yearOf(today) ? 'inFuture' : null;
}

const tieSchema = z.object({
  kind: z.enum(TIE_KINDS),
  palace: z.enum(ZIWEI_PALACES).nullable(),
  isOpposite: z.boolean(),
  points: z.int(),
});

const candidateSchema = z.object({
  hour: branchSchema,
  fit: z.int().min(0).max(100),
  support: z.array(datedEventSchema.extend({ ties: z.array(tieSchema) })),
}) satisfies z.ZodType<HourCandidate>;

export const rectificationSchema = z.object({
  id: idSchema,
  personId: idSchema,
  /** The result holds only while the person still has this birth date. */
  birthDate: civilDateSchema,
  events: z.array(datedEventSchema).min(EVENT_COUNT.least).max(EVENT_COUNT.most),
  /** The best fit first. */
  candidates: z.array(candidateSchema),
  createdAt: timestampSchema,
});
export type Rectification = z.infer<typeof rectificationSchema>;

export const rectificationRequestSchema = rectificationSchema
  .omit({ candidates: true, createdAt: true })
  .extend({
    today: civilDateSchema,
    hours: z
      .array(z.object({ pillars: fourPillarsSchema, ziwei: ziweiChartSchema }))
      .min(1)
      .max(BRANCHES.length),
  })
  .superRefine(({ events, birthDate, today }, context) => {
    for (const { year, type } of events) {
      const fault = faultOfYear(year, birthDate, today);
      const reason = fault === 'inFuture' ? 'in the future' : 'before the birth';
      if (fault) context.addIssue(`The event “${type}” of ${year} is ${reason}`);
    }
  });
export type RectificationRequest = z.infer<typeof rectificationRequestSchema>;
