import { LUOSHU_NUMBERS } from '@astrology/engine/divination';
import { PILLAR_POSITIONS } from '@astrology/engine/ganzhi';
import { JINKOU_POSITIONS } from '@astrology/engine/jinkou';
import { ZIWEI_PALACES } from '@astrology/engine/ziwei';
import { z } from 'zod';
import { bySystem } from './boards';
import { branchSchema, idSchema, pillarSchema, stemSchema, timestampSchema } from './primitives';

const NATAL_SYSTEMS = ['bazi', 'ziwei'] as const;
export const CAST_SYSTEMS = ['qimen', 'liuren', 'liuyao', 'meihua', 'yarrow', 'jinkou'] as const;
export const CHART_SYSTEMS = [...NATAL_SYSTEMS, ...CAST_SYSTEMS] as const;
/** Drawn from a person's birth. */
export type NatalSystem = (typeof NATAL_SYSTEMS)[number];
/** Cast for a question, at the moment of asking. */
export type CastSystem = (typeof CAST_SYSTEMS)[number];
export type ChartSystem = NatalSystem | CastSystem;

export const isNatalSystem = (system: ChartSystem): system is NatalSystem =>
  NATAL_SYSTEMS.some((natal) => natal === system);

export const CHART_TITLE_LENGTH = 200;
export const QUESTION_LENGTH = 500;
export const NOTE_LENGTH = 5000;

const questionSchema = z.string().max(QUESTION_LENGTH).nullable();

export const chartSchema = bySystem({
  id: idSchema,
  personId: idSchema.nullable(),
  title: z.string().min(1).max(CHART_TITLE_LENGTH),
  question: questionSchema,
  castAt: timestampSchema,
  /** Of the birth or of the cast. */
  solarTime: z.iso.datetime({ local: true }),
  /** Solar time less clock time, summer time included. */
  offsetMinutes: z.number().min(-720).max(720),
  summerMinutes: z.number().min(0).max(720).default(0),
});
export type Chart = z.infer<typeof chartSchema>;

/** All that the guide is told about a chart. Parsing a chart drops its solar time and offset, which would give away a longitude. */
export const chartFactsSchema = bySystem({ question: questionSchema });
export type ChartFacts = z.infer<typeof chartFactsSchema>;
export type PayloadOf<System extends ChartSystem> = Extract<ChartFacts, { system: System }>['payload'];

const BAZI_PLACES = [...PILLAR_POSITIONS, 'decade', 'annual', 'monthly'] as const;
export type BaziPlace = (typeof BAZI_PLACES)[number];

const inPillar = { place: z.enum(BAZI_PLACES), pillar: pillarSchema };

/** Something on a board that can be tapped. */
const chartItemSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('stem'), ...inPillar }),
  z.object({ kind: z.literal('branch'), ...inPillar }),
  z.object({ kind: z.literal('hiddenStem'), ...inPillar, stem: stemSchema }),
  z.object({ kind: z.literal('ziweiPalace'), name: z.enum(ZIWEI_PALACES) }),
  z.object({ kind: z.literal('castPillar'), position: z.enum(PILLAR_POSITIONS) }),
  z.object({ kind: z.literal('qimenPalace'), number: z.literal(LUOSHU_NUMBERS) }),
  z.object({ kind: z.literal('seat'), branch: branchSchema }),
  z.object({ kind: z.literal('lesson'), number: z.int().min(1).max(4) }),
  z.object({ kind: z.literal('transmission'), number: z.int().min(1).max(3) }),
  z.object({ kind: z.literal('line'), number: z.int().min(1).max(6) }),
  z.object({ kind: z.literal('hexagram'), role: z.enum(['primary', 'mutual', 'changed']) }),
  z.object({ kind: z.literal('position'), name: z.enum(JINKOU_POSITIONS) }),
]);
export type ChartItem = z.infer<typeof chartItemSchema>;

/** What Ask AI is about: one item of a chart, or the whole chart when `item` is null. */
export const chartFocusSchema = z.object({
  kind: z.literal('chart'),
  /** Null for a person's live chart, which is not saved. */
  chartId: idSchema.nullable(),
  personId: idSchema.nullable(),
  system: z.enum(CHART_SYSTEMS),
  item: chartItemSchema.nullable(),
});
export type ChartFocus = z.infer<typeof chartFocusSchema>;

export const chartAttachmentSchema = z.object({
  kind: z.literal('chart'),
  focus: chartFocusSchema,
  chart: chartFactsSchema,
});
export type ChartAttachment = z.infer<typeof chartAttachmentSchema>;

export const noteSchema = z.object({
  id: idSchema,
  chartId: idSchema,
  body: z.string().trim().min(1).max(NOTE_LENGTH),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});
export type Note = z.infer<typeof noteSchema>;
