import type { ReplyDetails } from '@astrology/contract/reply';
import fnv1a from '@sindresorhus/fnv1a';
import { RESTATEMENTS } from '../content/moves';
import { Narrator } from './grammar';
import { phrase, phraseIn, type Phrase } from './phrase';

/** One thing to say, or several of a kind, the best first, of which a reply takes at most one. */
export type Choice = Phrase | readonly Phrase[];

const printOf = (text: string): number => Number(fnv1a(text, { size: 32 }));

/** A lead-in such as "Put simply" does not make its line new. */
function substanceOf(spoken: Phrase): Phrase {
  const inner = phraseIn(spoken, 'line');
  return inner ? substanceOf(inner) : spoken;
}

const printsOf = (spoken: Phrase, pronounsOnly: boolean): number =>
  printOf(new Narrator({ pronounsOnly }).fragment(substanceOf(spoken)).en);

/** Picks out what a conversation has not yet heard, and keeps the fingerprints of what it picks. */
export class Unsaid {
  readonly said = new Set<number>();
  private readonly earlier: Set<number>;

  constructor(history: readonly ReplyDetails[]) {
    this.earlier = new Set(history.flatMap(({ said }) => said ?? []));
  }

  take(choices: readonly Choice[] = [], count = 1): Phrase[] {
    const taken: Phrase[] = [];
    for (const choice of choices) {
      if (taken.length === count) break;
      const ways = [choice].flat().map((spoken) => ({ spoken, print: printsOf(spoken, true) }));
      if (ways.some(({ print }) => this.said.has(print))) continue;
      const fresh = ways.find(({ print }) => this.claim(print));
      if (fresh) taken.push(fresh.spoken);
    }
    return taken;
  }

  /** An answer must be given even when it was given before. It then says so. */
  open(answer: Phrase): Phrase {
    const isNew = this.claim(printsOf(answer, false));
    this.claim(printsOf(answer, true));
    const again = isNew ? undefined : RESTATEMENTS.find(([en]) => this.claim(printOf(en)));
    return again
      ? { ...phrase(again, { line: answer }), about: answer.about, evidence: answer.evidence }
      : answer;
  }

  /** Notes something other than a sentence, such as a question that has now been answered. */
  note(fact: string): void {
    this.said.add(printOf(fact));
  }

  hasNoted(fact: string): boolean {
    return this.earlier.has(printOf(fact)) || this.said.has(printOf(fact));
  }

  private claim(print: number): boolean {
    if (this.earlier.has(print) || this.said.has(print)) return false;
    this.said.add(print);
    return true;
  }
}
