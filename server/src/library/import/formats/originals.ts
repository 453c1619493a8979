import type { Chapter } from '@astrology/contract/library';
import { cleanLines, unwrapped, withoutMarkdown } from '../clean';
import { sectionsOf } from '../headings';
import { passagesOf } from '../passages';
import type { FormatReader, ReadFile } from './types';

export const readUnmarkedText: FormatReader = (files) =>
  files
    .flatMap(({ lines, title }) => sectionsOf(unwrapped(cleanLines(lines)), title))
    .map(({ title, lines }) => ({ title, passages: passagesOf(lines) }));

/** Each line is a paragraph of its own, however short. */
export const readChapterFiles: FormatReader = (files) =>
  files.map(({ title, lines }) => ({
    title,
    passages: cleanLines(lines).flatMap((line) => passagesOf([line])),
  }));

export function markdownChapter({ title, lines }: ReadFile): Chapter {
  const text = cleanLines(lines.map(withoutMarkdown));
  return { title, passages: passagesOf(text[0] === title && text.length > 1 ? text.slice(1) : text) };
}
