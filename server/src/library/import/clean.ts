import { decodeHTML } from 'entities';
import type { SourceFile } from '../catalogueTypes';

/** A line that was hard-wrapped is at least this long, and stops inside a clause. */
const WRAPPED_LINE = /^(?=.*[，。]).{60,80}(?<=\p{Script=Han})$/u;

export const hanCount = (text: string): number => text.match(/\p{Script=Han}/gu)?.length ?? 0;

export function keptLines(
  text: string,
  { lines: [first = 1, last = Infinity] = [], skipLines = [] }: SourceFile,
): string[] {
  return text
    .split('\n')
    .filter((_, index) => index + 1 >= first && index + 1 <= last && !skipLines.includes(index + 1));
}

/** Removes the residue of scraping and typesetting. A character that was lost upstream becomes □. */
export const cleanLine = (line: string): string =>
  decodeHTML(line)
    .replace(/<\/?[a-z][^>]*>|\[p\. ?\w+\]|[ⅰ-ⅷ\u200b\ufeff]/gi, '')
    .replace(/<([经史子集]部,[^>]*)>/g, '〔图表从略：$1〕')
    .replace(/[#＃]([\d０-９]+)/g, '〔$1〕')
    .replace(/[\p{Private_Use}*]/gu, '□')
    .replace(/(?<=[，。：；！？、]) +/g, '')
    .trim();

export const cleanLines = (lines: readonly string[]): string[] => lines.map(cleanLine).filter(Boolean);

export function unwrapped(lines: readonly string[]): string[] {
  const joined: string[] = [];
  lines.forEach((line, index) =>
    joined.push(WRAPPED_LINE.test(lines[index - 1] ?? '') ? `${joined.pop()}${line}` : line),
  );
  return joined;
}

export const withoutMarkdown = (line: string): string =>
  line.replace(/^\s*(?:(?:#+ |>) ?)*|\*\*|^-{3,}\s*$/g, '');
