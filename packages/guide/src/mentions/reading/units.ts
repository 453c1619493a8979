import { evenText } from '../../text';
import type { Span } from '../types';

/** A Latin word, a Chinese character or a mark, folded for comparison but placed in the text as typed. */
export interface Unit extends Span {
  text: string;
  script: 'latin' | 'han' | 'mark';
  isCapitalised: boolean;
}

const foldedCharacters = new Map<string, string>();

/** Folding goes a character at a time and keeps the length, so that offsets stay true. */
function foldCharacter(character: string): string {
  let folded = foldedCharacters.get(character);
  if (folded === undefined) {
    folded = evenText(character)[0] ?? '\u200b';
    foldedCharacters.set(character, folded);
  }
  return folded;
}

const LETTER = 'A-Za-z0-9\\u00c0-\\u1fff\\uac00-\\ud7af';
const HAN = '\\u3040-\\u30ff\\u3400-\\u9fff';
const UNIT = new RegExp(
  `([${LETTER}](?:[${LETTER}\\u200b]|'(?![sS]\\b)(?=[A-Za-z]))*)|([${HAN}]|[\\ud840-\\ud8bf][\\udc00-\\udfff])|` +
    `('[sS]\\b|(?<=[sS])')|[.?!。\\n@&+/,;:、()—–\\ud83d]| -|(?<=[${HAN}]) +(?=[${HAN}])`,
  'g',
);

function markOf(typed: string): string {
  if (typed === '@') return typed;
  if ('&+/'.includes(typed)) return 'and';
  return '.?!。\n'.includes(typed) ? '.' : ',';
}

export function unitsOf(text: string): Unit[] {
  const units: Unit[] = [];
  for (const match of text.replace(/[`\u0080-\uffff]/g, foldCharacter).matchAll(UNIT)) {
    const [typed, word, han, possessive] = match;
    units.push({
      start: match.index,
      end: match.index + typed.length,
      text: word?.toLowerCase().replace(/['\u200b]/g, '') ?? han ?? (possessive ? "'s" : markOf(typed)),
      script: word ? 'latin' : han ? 'han' : 'mark',
      isCapitalised: word !== undefined && /^[A-Z].*[a-z]/.test(word),
    });
  }
  return units;
}
