import { z } from 'zod';
import { LANGUAGES, idSchema, languageSchema, timestampSchema, type Bilingual } from './primitives';

export const QUOTE_LENGTH = 2000;

/** The original alone, or the edition that a rendering in that language carries. */
export const editionIdSchema = z.enum(['original', ...LANGUAGES]);

const bilingualSchema = z.object({ en: z.string().max(200), zh: z.string().max(200) });
const positionSchema = z.int().min(0).max(1_000_000);
const quotedSchema = z.string().min(1).max(QUOTE_LENGTH);

const workSchema = z.object({
  id: idSchema,
  categoryId: idSchema,
  title: bilingualSchema,
  pinyin: z.string(),
  era: bilingualSchema.nullable(),
  author: z.string().nullable(),
  /** Whether the author is only a traditional attribution. */
  isAttributed: z.boolean(),
  renderings: z.array(languageSchema),
  /** Whether the server has imported the text. */
  status: z.enum(['ready', 'waiting', 'failed']),
  chapterCount: z.int(),
});
export type Work = z.infer<typeof workSchema>;

export const categoriesSchema = z.array(
  z.object({ id: idSchema, name: bilingualSchema, workCount: z.int(), works: z.array(workSchema) }),
);
export type Category = z.infer<typeof categoriesSchema>[number];

export const renderingSchema = z.object({
  kind: z.enum(['translation', 'commentary']),
  /** `machine`, `third-party`, `unknown`, or a translator's name. */
  madeBy: z.string(),
  /** The estimated share of the work that it covers, from 0 to 1. */
  coverage: z.number(),
});

const editionSchema = z.object({
  id: editionIdSchema,
  source: z.string(),
  licence: z.string().nullable(),
  rendering: renderingSchema.nullable(),
  chapterTitles: z.array(z.string()),
  /** Where the passages are that the guide or date selection cites. */
  cited: z.array(z.object({ phrase: z.string(), chapter: positionSchema, passage: positionSchema })),
});
export type Edition = z.infer<typeof editionSchema>;

/** A work that is not ready has no editions. */
export const workContentsSchema = workSchema.extend({
  editions: z.array(editionSchema),
  canParaphrase: z.boolean(),
});
export type WorkContents = z.infer<typeof workContentsSchema>;

const wordNoteSchema = z.object({
  word: z.string().max(20),
  pinyin: z.string().max(60),
  sense: z.string().max(200),
});
export type WordNote = z.infer<typeof wordNoteSchema>;

export const paraphraseSchema = z.object({ language: languageSchema, text: z.string(), model: z.string() });
export type Paraphrase = z.infer<typeof paraphraseSchema>;

const passageSchema = z.object({
  text: z.string(),
  /** Markdown. */
  rendering: z.string().optional(),
  /** Dictionary notes, where there is no rendering. */
  words: z.array(wordNoteSchema).optional(),
  paraphrases: z.array(paraphraseSchema).optional(),
});
export type Passage = z.infer<typeof passageSchema>;

export const chapterSchema = z.object({
  title: z.string(),
  passages: z.array(passageSchema),
  /** Blocks of Markdown, where the source pairs by chapter and no finer. */
  commentary: z.array(z.string()).optional(),
});
export type Chapter = z.infer<typeof chapterSchema>;

export const chapterAddressSchema = z.object({
  workId: idSchema,
  edition: editionIdSchema,
  chapter: positionSchema,
});
export type ChapterAddress = z.infer<typeof chapterAddressSchema>;

export const paraphraseRequestSchema = chapterAddressSchema.extend({
  passage: positionSchema,
  language: languageSchema,
});
export type ParaphraseRequest = z.infer<typeof paraphraseRequestSchema>;

export const quoteSchema = z.object({
  workId: idSchema,
  passage: quotedSchema,
  /** What the Reader shows around the quoted words. */
  setting: z
    .object({
      title: bilingualSchema,
      chapterTitle: z.string().max(200),
      /** The rendering of the passage that holds them. It has no text when it is too long to repeat. */
      rendering: z.object({ text: quotedSchema.nullable(), isMachineMade: z.boolean() }).nullable(),
      words: z.array(wordNoteSchema).max(20),
    })
    .optional(),
});
export type Quote = z.infer<typeof quoteSchema>;

/** `start` and `end` count UTF-16 units through the chapter's passages, laid end to end. */
export const highlightSchema = chapterAddressSchema.extend({
  id: idSchema,
  start: positionSchema,
  end: positionSchema,
  text: quotedSchema,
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

export interface CitedPassage {
  citation: Citation;
  commentary: Bilingual;
}

export type ReaderTarget = Pick<Citation, 'workId'> & Partial<Citation>;
