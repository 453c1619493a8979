import { evenText, hasHan } from '../text';
import { namesBranch, namesPillar } from './facts';
import type { Lexicon } from './lexicon';
import { speaksOf } from './pairing';
import type { ClaimSubject, Meaning, Naming, Token } from './types';

const PIECE = /[A-Za-z]+|\d+月|\d{4}年?|\d+|'(?:s|re)\b|[^\s*_"“”「」'\\]/g;
const LONGEST_ENTRY = 5;
const POSSESSIVES = ['your', 'his', 'her'];
const GLOSSING = ['(', ')', '-'];

const spaced = (piece: string): string => (hasHan(piece) || piece.startsWith("'") ? piece : ` ${piece}`);

function meaningOfNumber(piece: string): Meaning {
  if (/^(19|20|21)\d\d/.test(piece)) return { kind: 'year', years: [parseInt(piece)] };
  return /^\d+月/.test(piece) ? { kind: 'date', years: [] } : { kind: 'word' };
}

/** The longest entry that starts at a piece, with its words and how many pieces it takes. */
function entryAt(pieces: string[], start: number, lexicon: Lexicon): [Meaning, string, number] {
  for (let length = Math.min(LONGEST_ENTRY, pieces.length - start); length > 0; length -= 1) {
    const text = pieces
      .slice(start, start + length)
      .join('')
      .trimStart();
    const meaning = lexicon(text);
    if (meaning) return [meaning, text.toLowerCase(), length];
  }
  return [meaningOfNumber(pieces[start]?.trimStart() ?? ''), '', 1];
}

/** "Xin (Yin Metal)" goes on naming one thing, while 子午 names two. */
const renames = (earlier: Naming[], later: Naming[], via: string[]): boolean =>
  via.every((link) => GLOSSING.includes(link)) &&
  !earlier.some(
    ({ form }) =>
      form === later[0]?.form || (form === 'polarity' && namesPillar(later) && !namesBranch(earlier)),
  );

/** Who has been spoken of so far in a reply. */
export interface Attention {
  owners: readonly ClaimSubject[];
  /** The latest first. */
  named: readonly ClaimSubject[];
}

function attend(attention: Attention, { candidates, isPronoun }: Extract<Meaning, { kind: 'person' }>): void {
  const latest = isPronoun ? attention.named.find((person) => candidates.includes(person)) : undefined;
  attention.owners = latest ? [latest] : candidates;
  if (!isPronoun) attention.named = [...new Set([...candidates, ...attention.named])];
}

/** Reads a sentence as tokens, folding linking words away so that what is linked stands side by side. */
export function tokensOf(sentence: string, lexicon: Lexicon, attention: Attention): Token[] {
  const pieces =
    evenText(sentence)
      .replace(/(?<=[a-z])-(?=[a-z])/gi, ' ')
      .replace(/(?<=\d) ?[-–] ?(?=\d)/g, '~')
      .match(PIECE)
      ?.map(spaced) ?? [];
  const tokens: Token[] = [];
  const isFirstToName = attention.named.length === 0;
  let via: string[] = [];
  for (let start = 0; start < pieces.length;) {
    const [meaning, text, length] = entryAt(pieces, start, lexicon);
    const last = tokens.at(-1);
    start += length;
    if (meaning.kind === 'link') {
      via.push(text);
      continue;
    }
    if (meaning.kind === 'person') {
      // "Your husband" is one person.
      const others = last?.kind === 'person' ? tokens.slice(0, -1) : tokens;
      const wasOpen = isFirstToName && !speaksOf(others, 'person');
      attend(attention, meaning);
      // "As a Yin Metal day master, you…": until someone is named, a sentence is about whoever it names first.
      if (wasOpen) for (const token of tokens) token.owners = attention.owners;
    }
    if (meaning.kind === 'signs' && last?.kind === 'signs' && renames(last.namings, meaning.namings, via))
      last.namings = [...last.namings, ...meaning.namings];
    else
      tokens.push({
        ...meaning,
        ...(POSSESSIVES.includes(text) && { isPossessive: true }),
        via,
        owners: attention.owners,
      });
    via = [];
  }
  return tokens;
}
