import type { KnownPerson } from '@astrology/contract/person';
import { resolveMentions } from '@astrology/guide/mentions';
import { compareFields, type Suite } from '../suite';

interface Outcome {
  attach: string[];
  ask: string[][];
  offer: string[];
}

interface MentionsFile {
  archives: Record<string, (Omit<KnownPerson, 'aliases'> & { aliases?: string[] })[]>;
  cases: { id: string; archive: string; text: string; previous?: string[]; expect: Outcome }[];
}

const TODAY = '2027-01-06';

const inAnyOrder = ({ attach, ask, offer }: Outcome): object => ({
  attach: attach.toSorted(),
  ask: ask.map((ids) => ids.toSorted().join()).toSorted(),
  offer: offer.toSorted(),
});

export default {
  file: 'mentions.json',
  floor: 0.98,
  score(file) {
    const { archives, cases } = JSON.parse(file) as MentionsFile;
    return cases.map(({ id, archive, text, previous, expect }) => {
      const people = (archives[archive] ?? []).map((person) => ({ aliases: [], ...person }));
      const { attach, ask, offer } = resolveMentions(text, people, { previous, today: TODAY });
      const outcome = {
        attach,
        ask: ask.map(({ candidates }) => candidates),
        offer: offer.map(({ prefill }) => prefill.relationship),
      };
      return { id, misses: compareFields(inAnyOrder(expect), inAnyOrder(outcome)) };
    });
  },
} satisfies Suite;
