import { firstMeaning, phraseTable, plainWords } from '../phrases';
import { foldText, hasHan } from '../text';
import type { ClaimFault } from './types';
import { FORBIDDEN_EN } from './vocabulary/forbidden.en';
import { FORBIDDEN_ZH } from './vocabulary/forbidden.zh';

const { disclaimer, source, quoting, ...PRONOUNCEMENTS } = phraseTable(FORBIDDEN_EN, FORBIDDEN_ZH);

/** A disclaimer covers what follows it in its own clause, and no further. */
function withoutDisclaimed(clause: string): string {
  return disclaimer.replaceIn(clause, '\n').split('\n')[0] ?? '';
}

export function pronouncementIn(sentence: string, names: readonly string[]): ClaimFault | null {
  const nameless = names.reduce((rest, name) => rest.replaceAll(`${name} `, 'sb '), sentence);
  const clauses = plainWords(nameless).split(/,| but |但/);
  return firstMeaning(PRONOUNCEMENTS, clauses.map(withoutDisclaimed).join(','));
}

/** A quotation may run past the sentence's end, so its closing mark is optional. */
const QUOTED = /["“「『]([^"”」』]+)["”」』]?|(?<![a-z])['‘](.+?)['’](?![a-z])|^\s*>(.+)/gi;
const lettersOf = (text: string): string => foldText(text).replace(/[^a-z\d\u3400-\u9fff]/g, '');

/** Quotation marks also go round terms and titles, which are short. */
function isPassage(quoted: string): boolean {
  const rest = source.replaceIn(plainWords(quoted), '').trim();
  return hasHan(rest) ? lettersOf(rest).length > 4 : rest.split(' ').length > 3;
}

/** Whether words are put in a book's or a master's mouth that none of the known texts holds. */
export function inventsQuotation(sentence: string, leadIn: string, known: readonly string[]): boolean {
  const telling = `${leadIn} ${sentence}`;
  if (!telling.includes('《') && !source.foundIn(plainWords(telling))) return false;
  const marked = [...sentence.matchAll(QUOTED)].map((match) => match[1] ?? match[2] ?? match[3] ?? '');
  const [opening = '', ...rest] = sentence.split(/[:：,，]/);
  const quoted = marked.length === 0 && quoting.foundIn(plainWords(opening)) ? [rest.join('')] : marked;
  return quoted
    .filter(isPassage)
    .some((words) => !known.some((text) => lettersOf(text).includes(lettersOf(words))));
}
