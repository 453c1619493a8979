import { z } from 'zod';
import { datePickSchema } from './dates';
import { citationSchema } from './library';
import { civilDateSchema, elementSchema, idSchema, pillarSchema } from './primitives';

/** A chip under a reply. It opens the saved chart if there is one, and otherwise the person's BaZi. */
const evidenceChipSchema = z.object({
  label: z.string(),
  personId: idSchema.optional(),
  chartId: idSchema.optional(),
});
export type EvidenceChip = z.infer<typeof evidenceChipSchema>;

/** The shares add up to 1. */
const elementBalanceSchema = z.object({
  personId: idSchema,
  shares: z.record(elementSchema, z.number()),
  useful: elementSchema,
});
export type ElementBalance = z.infer<typeof elementBalanceSchema>;

const timelineSpanSchema = z.object({
  unit: z.enum(['decade', 'year', 'month', 'day']),
  pillar: pillarSchema,
  from: civilDateSchema,
  to: civilDateSchema,
  tone: z.enum(['helpful', 'mixed', 'testing']),
  /** Whether this is a span that the reply speaks of. */
  inFocus: z.boolean(),
});
export type TimelineSpan = z.infer<typeof timelineSpanSchema>;

/** One row for each unit that occurs, its spans in order of date. */
const timelineSchema = z.object({ personId: idSchema, spans: z.array(timelineSpanSchema) });
export type Timeline = z.infer<typeof timelineSchema>;

/** What a reply carries besides its text. Every string is plain text in the reply's language. */
export const replyDetailsSchema = z.object({
  followUps: z.tuple([z.string(), z.string(), z.string()]),
  evidence: z.array(evidenceChipSchema).optional(),
  balances: z.array(elementBalanceSchema).optional(),
  timeline: timelineSchema.optional(),
  citations: z.array(citationSchema.extend({ label: z.string() })).optional(),
  /** Opens date selection with these fields filled in. */
  dateLink: datePickSchema.omit({ id: true, results: true }).partial().optional(),
  /** The practice that was suggested, for the guide's memory. */
  practice: z.string().optional(),
  /** Fingerprints of what was said, so that later replies say something else. */
  said: z.array(z.int()).optional(),
});
export type ReplyDetails = z.infer<typeof replyDetailsSchema>;

export interface Reply {
  /** Markdown. */
  text: string;
  details: ReplyDetails;
}
