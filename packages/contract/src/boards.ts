import { GENDERS } from '@astrology/engine/bazi';
import { FIRST_YEAR, LAST_YEAR, TERM_NAMES } from '@astrology/engine/calendar';
import { MATTERS } from '@astrology/engine/divination';
import { LINE_VALUES, figureOf } from '@astrology/engine/hexagram';
import { BRIGHTNESSES, BUREAUS, ZIWEI_PALACES, ZIWEI_STARS, type ZiweiChart } from '@astrology/engine/ziwei';
import { z } from 'zod';
import { baziChartSchema, fourPillarsSchema } from './bazi';
import { branchSchema, stemSchema } from './primitives';

export const CAST_METHODS = ['time', 'numbers', 'yarrow'] as const;
export type CastMethod = (typeof CAST_METHODS)[number];

const ziweiStarSchema = z.object({ name: z.enum(ZIWEI_STARS), brightness: z.enum(BRIGHTNESSES).nullable() });

const ziweiPalaceSchema = z.object({
  name: z.enum(ZIWEI_PALACES),
  stem: stemSchema,
  branch: branchSchema,
  stars: z.array(ziweiStarSchema).max(ZIWEI_STARS.length),
  decadeFrom: z.int().min(1).max(120),
});

export const ziweiChartSchema = z.object({
  gender: z.enum(GENDERS),
  lunarYear: z
    .int()
    .min(FIRST_YEAR - 1)
    .max(LAST_YEAR),
  bureau: z.enum(BUREAUS),
  lifeBranch: branchSchema,
  bodyBranch: branchSchema,
  palaces: z.array(ziweiPalaceSchema).length(12),
}) satisfies z.ZodType<ZiweiChart>;

/** A cast keeps what fixes its board. The screen and the guide lay the board from it, so they cannot disagree. */
const castSchema = z.object({
  pillars: fourPillarsSchema,
  term: z.enum(TERM_NAMES),
  method: z.enum(CAST_METHODS),
  inquiry: z.object({ matter: z.enum(MATTERS), gender: z.enum(GENDERS) }),
});
export type Cast = z.infer<typeof castSchema>;

const linesSchema = z.array(z.literal(LINE_VALUES)).length(6);
const oneMovingLineSchema = linesSchema.refine(
  (lines) => figureOf(lines).moving.length === 1,
  'Exactly one line must move',
);

/** The union of the eight systems, each with its own payload beside the fields given. */
// eslint-disable-next-line @typescript-eslint/explicit-module-boundary-types -- the inferred schema is the type
export function bySystem<Fields extends z.ZodRawShape>(fields: Fields) {
  const board = <System extends string, Payload extends z.ZodType>(system: System, payload: Payload) =>
    z.object({ ...fields, system: z.literal(system), payload });
  return z.discriminatedUnion('system', [
    board('bazi', baziChartSchema),
    board('ziwei', ziweiChartSchema),
    board('qimen', castSchema),
    board('liuren', castSchema),
    board('liuyao', castSchema.extend({ lines: linesSchema })),
    board('meihua', castSchema.extend({ lines: oneMovingLineSchema })),
    board('yarrow', castSchema.extend({ lines: linesSchema })),
    board('jinkou', castSchema.extend({ ground: branchSchema })),
  ]);
}
