import type { Bilingual, Language } from '@astrology/contract/primitives';

/*
 * Vocabulary is written as phrases, parted by commas or line breaks:
 *   (a|b)  either        [a]  optional        word*  any ending       #  a number    %  a year
 *   ~      a word or two …    a longer gap    ^ $    a clause's ends  // a comment line
 */

const MARKS: Record<string, string> = {
  '(': '(?:',
  '[': '(?:',
  ']': ')?',
  '*': '[a-z]*',
  '#': '(?<!\\d)\\d+(?!\\d)',
  '%': '(?<!\\d)(?:1[89]|2[012])\\d\\d(?!\\d)',
  '^': '(?<![^,.])',
  $: '(?![^,.])',
};

const GAPS: Bilingual<Record<string, string>> = {
  en: { ' ~': '(?: [^ ,.]+){0,2}?', ' … ': '\\b[^.]{1,45}?\\b' },
  zh: { '~': '[^,.]{0,3}?', '…': '[^.]{0,12}?' },
};

const TOKEN = / ~| … | \[[^\]]*\]|\[[^\]]*\] |[([\]*#%^$~…]/g;

function sourceOfToken(token: string, language: Language): string {
  if (token.startsWith(' [')) return `(?: (?:${sourceOfPhrase(token.slice(2, -1), language)}))?`;
  if (token.endsWith('] ')) return `(?:(?:${sourceOfPhrase(token.slice(1, -2), language)}) )?`;
  return GAPS[language][token] ?? MARKS[token] ?? token;
}

const sourceOfPhrase = (phrase: string, language: Language): string =>
  phrase.replace(TOKEN, (token) => sourceOfToken(token, language));

/** The regular expression of a list. English phrases match whole words only. */
export function sourceOfList(list: string, language: Language): string {
  const source = list
    .replace(/\/\/.*/g, '')
    .split(/[,\n]/)
    .map((phrase) => sourceOfPhrase(phrase.trim(), language))
    .filter(Boolean)
    .join('|');
  if (!source) return '(?!)';
  return language === 'en' ? `\\b(?:${source})\\b` : source;
}
