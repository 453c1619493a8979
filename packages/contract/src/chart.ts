import { z } from 'zod';
import { baziChartSchema } from './bazi';
import { idSchema, timestampSchema } from './primitives';

export const CHART_SYSTEMS = [
  'bazi',
  'ziwei',
  'qimen',
  'liuren',
  'liuyao',
  'meihua',
  'yarrow',
  'jinkou',
] as const;
export type ChartSystem = (typeof CHART_SYSTEMS)[number];

export const NOTE_LENGTH = 5000;

export const chartSchema = z.object({
  id: idSchema,
  personId: idSchema.nullable(),
  system: z.literal('bazi'),
  title: z.string().min(1).max(200),
  question: z.string().max(500).nullable(),
  castAt: timestampSchema,
  solarTime: z.iso.datetime({ local: true }),
  offsetMinutes: z.number(),
  payload: baziChartSchema,
});
export type Chart = z.infer<typeof chartSchema>;

export const noteSchema = z.object({
  id: idSchema,
  chartId: idSchema,
  body: z.string().trim().min(1).max(NOTE_LENGTH),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});
export type Note = z.infer<typeof noteSchema>;
