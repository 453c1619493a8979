import { foldText, hasHan } from '../text';
import { ALIASES } from './aliases';
import { GLOSSARY, glossaryEntry, type GlossaryEntry } from './entries';

const TERMS = new Map(
  GLOSSARY.flatMap(({ name }) =>
    [name.en.toLowerCase(), name.zh, ...(ALIASES[name.zh] ?? [])].map((word) => [word, name.zh] as const),
  ),
);

function patternOf(words: string[]): RegExp {
  const longestFirst = words.sort((a, b) => b.length - a.length);
  const english = longestFirst.filter((word) => !hasHan(word));
  return new RegExp(`\\b(${english.join('|')})(?:e?s)?\\b|${longestFirst.filter(hasHan).join('|')}`, 'g');
}

const isEveryday = (word: string): boolean => (hasHan(word) ? word.length === 1 : !word.includes(' '));
const ANY_TERM = patternOf([...TERMS.keys()]);
const JARGON = patternOf([...TERMS.keys()].filter((word) => !isEveryday(word)));

/**
 * The Chinese names of the terms in a text, in order. Single words and characters such as "friend" or 子 count
 * only with `everyday`, for text that is already known to ask about a term.
 */
export function findTerms(text: string, { everyday = false } = {}): string[] {
  const matches = [...foldText(text).matchAll(everyday ? ANY_TERM : JARGON)];
  return [...new Set(matches.flatMap(([whole, english]) => TERMS.get(english ?? whole) ?? []))];
}

export const entriesIn = (text: string): GlossaryEntry[] =>
  findTerms(text).flatMap((term) => glossaryEntry(term) ?? []);
