import { z } from 'zod';
import { idSchema, timestampSchema } from './primitives';

const passageSchema = z.string().min(1).max(2000);

export const quoteSchema = z.object({ workId: idSchema, passage: passageSchema });
export type Quote = z.infer<typeof quoteSchema>;

export const highlightSchema = z.object({
  id: idSchema,
  workId: idSchema,
  chapter: z.int().min(0),
  start: z.int().min(0),
  end: z.int().min(1),
  text: passageSchema,
  createdAt: timestampSchema,
});
export type Highlight = z.infer<typeof highlightSchema>;

/** A place in the classics: the work's catalogue id, its chapter's Chinese title, and a few words of the passage. */
export const citationSchema = z.object({
  workId: idSchema,
  chapterTitle: z.string().max(60),
  phrase: z.string().max(60),
});
export type Citation = z.infer<typeof citationSchema>;

export type ReaderTarget = Citation | { workId: string };
