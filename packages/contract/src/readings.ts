import { OUTLOOKS } from '@astrology/engine/judgement';
import { z } from 'zod';
import { QUESTION_LENGTH, chartFactsSchema } from './chart';
import { civilDateSchema, idSchema, languageSchema, timestampSchema } from './primitives';

export const READING_SYSTEMS = ['bazi', 'qimen', 'ziwei', 'liuren', 'liuyao'] as const;
export type ReadingSystem = (typeof READING_SYSTEMS)[number];
/** How many systems must succeed for a synthesis. */
export const QUORUM = 3;

const systemCardSchema = z.object({
  system: z.enum(READING_SYSTEMS),
  /** Null when no chart could be cast, as for Zi Wei without a birth hour. */
  chartId: idSchema.nullable(),
  status: z.enum(['pending', 'done', 'failed']),
  verdict: z.enum(OUTLOOKS).nullable(),
  /** What the system says, or why it failed. */
  summary: z.string(),
});
export type SystemCard = z.infer<typeof systemCardSchema>;

export const multiReadingSchema = z.object({
  id: idSchema,
  conversationId: idSchema,
  question: z.string().trim().min(1).max(QUESTION_LENGTH),
  personId: idSchema.nullable(),
  systems: z.array(systemCardSchema),
  /** Markdown. Null until enough systems have succeeded. */
  synthesis: z.string().nullable(),
  /** The user's local date when they asked. A retry or a follow-up reads the charts as of then. */
  askedOn: civilDateSchema,
  language: languageSchema,
  createdAt: timestampSchema,
});
export type MultiReading = z.infer<typeof multiReadingSchema>;

const sentChartSchema = z.object({ chartId: idSchema, chart: chartFactsSchema });
export type SentChart = z.infer<typeof sentChartSchema>;
const sentChartsSchema = z.array(sentChartSchema).max(READING_SYSTEMS.length);

/** Sending the same id again is a retry. */
export const readingRequestSchema = multiReadingSchema
  .omit({ systems: true, synthesis: true, createdAt: true })
  .extend({ charts: sentChartsSchema });
export type ReadingRequest = z.infer<typeof readingRequestSchema>;

export const readingEventSchema = z.object({
  type: z.enum(['progress', 'done', 'failed']),
  reading: multiReadingSchema,
});
export type ReadingEvent = z.infer<typeof readingEventSchema>;

export const readingFocusSchema = z.object({ kind: z.literal('reading'), readingId: idSchema });

export const readingAttachmentSchema = z.object({
  kind: z.literal('reading'),
  askedOn: civilDateSchema,
  charts: sentChartsSchema,
});
export type ReadingAttachment = z.infer<typeof readingAttachmentSchema>;

export const pendingCard = (system: ReadingSystem, chartId: string | null = null): SystemCard => ({
  system,
  chartId,
  status: 'pending',
  verdict: null,
  summary: '',
});
