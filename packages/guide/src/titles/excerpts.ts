import { PREVIEW_LENGTH } from '@astrology/contract/conversation';

/** One line of at most `length` characters, cut between words where it has any. */
export function clipped(text: string, length: number): string {
  const line = text.replace(/\s+/g, ' ').trim();
  if (line.length <= length) return line;
  return `${line.slice(0, length - 1).replace(/ \w{0,20}$|[\ud800-\udbff]$/, '')}…`;
}

/** A reply without its Markdown, for previews and the clipboard. */
export const plainTextOf = (markdown: string): string =>
  markdown.replace(/\\([!-/:-@[-`{-~])|^(?:#+|>) |[*`]/gm, '$1');

export const previewOf = (markdown: string): string => clipped(plainTextOf(markdown), PREVIEW_LENGTH);
