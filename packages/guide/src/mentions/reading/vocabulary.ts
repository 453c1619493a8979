import { LISTINGS } from '../lexicon';
import { spellingsIn, type Entry } from '../lexicon/entry';
import { slipFinder, type SlipFinder } from './slips';
import { WordTree } from './WordTree';

interface Vocabulary {
  entries: WordTree<Entry>;
  findKinSlip: SlipFinder;
}

function build(): Vocabulary {
  const entries = new WordTree<Entry>();
  const kinWords: string[] = [];
  for (const [words, entry] of LISTINGS) {
    const spellings = spellingsIn(words);
    for (const spelling of spellings) entries.update(spelling.match(/'s|[a-z0-9]+|\S/gu) ?? [], () => entry);
    if (entry.kind === 'kin' && entry.usage !== 'owned') kinWords.push(...spellings);
  }
  return { entries, findKinSlip: slipFinder(kinWords) };
}

let built: Vocabulary | undefined;

/** Both lexicons in one tree, since a message may mix them. Built on first need. */
export const vocabulary = (): Vocabulary => (built ??= build());
