import { PATH_GODS, SPIRITS } from '@astrology/engine/almanac';
import {
  BEST_HOUR_COUNT,
  HOUR_MERITS,
  MAX_RANGE_DAYS,
  PERSONAL_RULES,
  PURPOSES,
} from '@astrology/engine/dates';
import { SPIRIT_EFFECTS, TABOOS, TIERS, daysIn, type DateRange } from '@astrology/engine/dates';
import { z } from 'zod';
import { placeSchema } from './person';
import { PLAN_RULES } from './plans';
import { civilDateSchema, clockTimeSchema, elementSchema, idSchema, pillarSchema } from './primitives';

export const DATE_LIMITS = { people: 20, savedDays: 10, comparedDays: 3 } as const;
const REASON_COUNT = 40 + 10 * DATE_LIMITS.people;

/** One rule for the form, the chat and the server. */
export const isLongRange = (range: DateRange): boolean => daysIn(range) > PLAN_RULES.free.dateRangeDays;

const purposeSchema = z.enum(PURPOSES);
const scoreSchema = z.int().min(0).max(100);
const weekdaysSchema = z.array(z.int().min(0).max(6)).max(7).nullable();
const datesSchema = z.array(civilDateSchema).max(MAX_RANGE_DAYS);

export const datePickSchema = z.object({
  id: idSchema,
  purpose: purposeSchema,
  personId: idSchema,
  otherPersonIds: z.array(idSchema).max(DATE_LIMITS.people - 1),
  from: civilDateSchema,
  to: civilDateSchema,
  /** Where the event is held. Without it no hours are offered. */
  place: placeSchema.optional(),
  filter: z
    .object({
      weekdays: weekdaysSchema,
      excludedDates: datesSchema,
      excludedTaboos: z.array(z.enum(TABOOS)).max(TABOOS.length),
    })
    .optional(),
  shortlist: datesSchema.optional(),
  results: z
    .array(
      z.object({
        date: civilDateSchema,
        score: scoreSchema,
        reasons: z.array(z.string().max(1000)).max(REASON_COUNT),
      }),
    )
    .max(MAX_RANGE_DAYS),
});
export type DatePick = z.infer<typeof datePickSchema>;
export type DateQuery = Omit<DatePick, 'id' | 'results'>;

const spiritSchema = z.enum(SPIRITS);
const weighed = z.object({ points: z.int(), allows: z.enum(TIERS) });

const reasonSchema = z.discriminatedUnion('kind', [
  weighed.extend({ kind: z.enum(SPIRIT_EFFECTS), spirit: spiritSchema }),
  weighed.extend({ kind: z.literal('lifted'), spirit: spiritSchema, by: spiritSchema }),
  weighed.extend({
    kind: z.literal('harm'),
    spirits: z.array(spiritSchema).max(12),
    grade: z.int().min(1).max(6),
    virtue: spiritSchema.nullable(),
  }),
  weighed.extend({ kind: z.literal('path'), god: z.enum(PATH_GODS) }),
  weighed.extend({
    kind: z.literal('personal'),
    rule: z.enum(PERSONAL_RULES),
    personId: idSchema,
    natal: pillarSchema,
  }),
  weighed.extend({ kind: z.literal('element'), personId: idSchema, useful: elementSchema }),
  weighed.extend({ kind: z.enum(['unfavoured', 'base', 'limit']) }),
]);

const dayFactsSchema = z.object({
  date: civilDateSchema,
  pillar: pillarSchema,
  monthPillar: pillarSchema,
  yearPillar: pillarSchema,
  tier: z.enum(TIERS),
  score: scoreSchema,
  reasons: z.array(reasonSchema).max(REASON_COUNT),
  hours: z
    .array(
      z.object({
        pillar: pillarSchema,
        merits: z.array(z.enum(HOUR_MERITS)).max(HOUR_MERITS.length),
        from: clockTimeSchema,
        to: clockTimeSchema,
      }),
    )
    .max(BEST_HOUR_COUNT),
});
export type DayFacts = z.infer<typeof dayFactsSchema>;

const fewDaysSchema = z.array(dayFactsSchema).max(DATE_LIMITS.comparedDays);
const searchSchema = z.object({ purpose: purposeSchema, from: civilDateSchema, to: civilDateSchema });

const searchFactsSchema = searchSchema.extend({
  outcome: z.literal('searched'),
  personIds: z.array(idSchema).max(DATE_LIMITS.people),
  weekdays: weekdaysSchema,
  recommendedCount: z.int().min(0).max(MAX_RANGE_DAYS),
  best: fewDaysSchema,
  /** The days that the question names, in or out of the range. */
  asked: fewDaysSchema,
});
export type SearchFacts = z.infer<typeof searchFactsSchema>;

/** What the device works out for a question about dates, for the server to word. */
export const dateFactsSchema = z.discriminatedUnion('outcome', [
  z.object({ outcome: z.literal('needsPurpose') }),
  searchSchema.extend({ outcome: z.enum(['outside', 'reversed', 'tooLong']) }),
  searchFactsSchema,
]);
export type DateFacts = z.infer<typeof dateFactsSchema>;
