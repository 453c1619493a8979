import { dirname } from 'node:path';
import type { Passage } from '@astrology/contract/library';
import { clipped } from '@astrology/guide/titles';
import { escapeMarkdown } from '@astrology/guide/wording';
import { z } from 'zod';
import { cleanLine, cleanLines, hanCount } from '../clean';
import { sectionsOf } from '../headings';
import { passagesOf, runsOf, withinLength } from '../passages';
import { markdownChapter } from './originals';
import type { FormatReader } from './types';

const CHUNKED_CHAPTER = 2600;
const OPENING_WORDS = 14;
const FOOTER = /^(本作品在全世界都属于公有领域|English translation:|Chinese text:|Source: )/;

const chunksSchema = z.object({
  chunks: z.array(z.object({ original_text: z.string(), translated_text: z.string() })),
});

const paired = (text: string, rendering: string): Passage => (rendering ? { text, rendering } : { text });
const isEnglish = (text: string): boolean => (text.match(/[a-z]/gi)?.length ?? 0) > 4 * hanCount(text);

/** Blocks of Markdown, without the title that opens them. */
export const blocksOf = (lines: readonly string[]): string[] =>
  lines
    .join('\n')
    .replace(/^# .*/, '')
    .split(/\n\s*\n/)
    .map((block) => block.trim())
    .filter(Boolean);

export const readSentencePairs: FormatReader = (files) =>
  files.map(({ title, lines }) => ({
    title,
    passages: [...lines.join('\n').matchAll(/^古文：(.*)\r?\n现代文：(.*)/gm)].map(
      ([, text = '', modern = '']) => paired(cleanLine(text), escapeMarkdown(cleanLine(modern))),
    ),
  }));

/** The source has no chapters, so a few chunks make one. A chunk that came back still in Chinese has no rendering. */
export const readTranslatedChunks: FormatReader = (files) => {
  const passages = files
    .flatMap(({ lines }) => chunksSchema.parse(JSON.parse(lines.join('\n'))).chunks)
    .map(({ original_text, translated_text }) =>
      paired(cleanLine(original_text), isEnglish(translated_text) ? translated_text : ''),
    );
  return withinLength(passages, CHUNKED_CHAPTER).map((run, index) => ({
    title: `${index + 1} · ${clipped(run[0]?.text ?? '', OPENING_WORDS)}`,
    passages: run,
  }));
};

/** A passage is a run of Chinese lines with the English lines that follow it. */
function interleavedPassages(lines: readonly string[]): Passage[] {
  return runsOf(lines, (line, run) => isEnglish(line) || !run.some(isEnglish)).flatMap((run) => {
    const [chinese, english] = [run.filter((line) => !isEnglish(line)), run.filter(isEnglish)];
    return english.length > 0
      ? paired(chinese.join('\n'), english.map(escapeMarkdown).join('\n\n'))
      : passagesOf(chinese);
  });
}

export const readInterleaved: FormatReader = (files) =>
  files
    .flatMap(({ title, lines }) => {
      const text = cleanLines(lines).filter((line) => !FOOTER.test(line) && !title.endsWith(line));
      return files.length === 1 ? sectionsOf(text, title) : { title, lines: text };
    })
    .map(({ title, lines }) => ({ title, passages: interleavedPassages(lines) }));

export const readArticles: FormatReader = (files) =>
  files
    .filter(({ role }) => role === 'original')
    .map((file) => {
      const commentary = files.find(
        ({ role, path }) => role === 'commentary' && dirname(path) === dirname(file.path),
      );
      return { ...markdownChapter(file), commentary: commentary && blocksOf(commentary.lines) };
    });
