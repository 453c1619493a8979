import type { PronounEntry } from '../lexicon/entry';
import type { NameBook, NameMeaning } from './names';
import type { Passage, Stretch } from './Passage';
import { formsChain, termAt, type Term } from './terms';
import { tokensOf, type Token } from './tokens';

/** Where a phrase starts from. `unstated` is a kin word with no possessive. */
export type Root = NameMeaning | PronounEntry | { kind: 'mine' | 'stranger' | 'unstated' };

/** A root and the chain of relatives that hangs from it: "my | wife's | mother", "Tom", 她 | 爸. */
export interface Phrase extends Stretch {
  root: Root;
  rootTo: number;
  terms: Term[];
}

function rootOf({ meaning }: Token): Root | undefined {
  if (meaning.kind === 'name' || meaning.kind === 'pronoun') return meaning;
  return meaning.kind === 'mine' || meaning.kind === 'stranger' ? { kind: meaning.kind } : undefined;
}

/** 's and 的, and what Chinese puts in their place: 媳妇她爸, 老公个阿妈, 同事家里孩子. */
const isLinkWord = (passage: Passage, token: Token): boolean =>
  token.meaning.kind === 'genitive' ||
  /^(?:[他她佢个]|家里|自己)$/.test(passage.between(token.from, token.to));

function canFollowUnlinked(passage: Passage, phrase: Phrase, last: Token | undefined, term: Term): boolean {
  const owner = phrase.terms.at(-1);
  if (last?.hasAddedS) return true;
  if (owner) return passage.isChineseAt(term.from) && formsChain(owner, term);
  const { root } = phrase;
  if (root.kind === 'pronoun') return root.canOwn;
  // 涵涵这孩子 is 涵涵, not her child.
  if (root.kind === 'name' && /^[这那]个?(?:孩子|娃|丫头|小子|闺女|姑娘)/.test(passage.after(term.from)))
    return false;
  return root.kind === 'mine' || root.kind === 'unstated' || passage.isChineseAt(term.from);
}

/** Adds terms to a phrase for as long as they follow on. Returns the index of the first token left over. */
function extendChain(passage: Passage, tokens: readonly Token[], start: number, phrase: Phrase): number {
  for (let index = start; ;) {
    let next = index;
    let from = phrase.to;
    const hasBegun = phrase.to > phrase.from;
    for (
      let link = tokens[next];
      hasBegun && link?.from === from && next < index + 2 && isLinkWord(passage, link);
      link = tokens[next]
    ) {
      from = link.to;
      next += 1;
    }
    const isLinked = next > index && !(phrase.root.kind === 'pronoun' && !phrase.root.canOwn);
    const found = termAt(passage, tokens, next, from);
    if (
      !found ||
      !(isLinked || canFollowUnlinked(passage, phrase, hasBegun ? tokens[index - 1] : undefined, found.term))
    )
      return index;
    phrase.terms.push(found.term);
    phrase.to = found.term.to;
    index = found.next;
  }
}

/** Turns "the mother of my wife" into "my wife's mother". */
function withOfChainsTurned(passage: Passage, phrases: readonly Phrase[]): Phrase[] {
  const turned: Phrase[] = [];
  for (const phrase of phrases) {
    const last = turned.at(-1);
    const [term] = last?.terms ?? [];
    const isOwned =
      last?.root.kind === 'unstated' && last.to + 1 === phrase.from && passage.wordAt(last.to) === 'of';
    if (isOwned && term?.paths.length === 0) turned.pop();
    if (isOwned && term?.paths.length && term.usage !== 'free')
      turned.splice(-1, 1, { ...phrase, terms: [...phrase.terms, ...last.terms] });
    else turned.push(phrase);
  }
  return turned;
}

export function phrasesOf(passage: Passage, names?: NameBook): Phrase[] {
  const tokens = tokensOf(passage, names);
  const phrases: Phrase[] = [];
  let index = 0;
  for (let token = tokens[0]; token; token = tokens[index]) {
    const root = rootOf(token);
    const rootTo = root ? token.to : token.from;
    const phrase: Phrase = {
      from: token.from,
      to: rootTo,
      rootTo,
      root: root ?? { kind: 'unstated' },
      terms: [],
    };
    index = Math.max(index + 1, extendChain(passage, tokens, root ? index + 1 : index, phrase));
    if (phrase.terms.length > 0 || (root && root.kind !== 'mine')) phrases.push(phrase);
  }
  return withOfChainsTurned(passage, phrases);
}
