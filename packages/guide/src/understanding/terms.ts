import { elementOf, isBranch, isStem } from '@astrology/engine/ganzhi';
import { GLOSSARY } from '../glossary';
import { PhraseSet } from '../phrases';
import { ELEMENT_NAMES } from '../terms';
import { OTHER_TERM_NAMES, TERM_SETTINGS } from './vocabulary/terms';

function phrasesOf(term: string, meaning: string): PhraseSet {
  const english = `${meaning.toLowerCase()}(s|es|)`;
  const [otherEnglish, otherChinese] = OTHER_TERM_NAMES[term] ?? [];
  const withElement = isStem(term) || isBranch(term) ? term + ELEMENT_NAMES[elementOf(term)].zh : '';
  return new PhraseSet({
    en: [meaning.includes(' ') ? english : TERM_SETTINGS.en.replaceAll('_', english), otherEnglish].join(),
    zh: [term.length > 1 ? term : TERM_SETTINGS.zh.replaceAll('_', term), otherChinese, withElement].join(),
  });
}

// Longer names take their words first, so that "Hurting Officer" is not also "Officer".
const TERMS = GLOSSARY.map(({ name }) => name)
  .sort((a, b) => b.zh.length - a.zh.length || b.en.length - a.en.length)
  .map(({ zh, en }) => ({ term: zh, phrases: phrasesOf(zh, en) }));

/** The glossary terms that the words name, in order, by their Chinese names. */
export function termsIn(words: string): string[] {
  const positions = new Map<string, number>();
  TERMS.reduce(
    (rest, { term, phrases }) => phrases.takeFrom(rest, (_, position) => positions.set(term, position)),
    words,
  );
  return [...positions].sort(([, a], [, b]) => a - b).map(([term]) => term);
}
