import type { CivilDate } from '@astrology/engine/civil';
import { inventsQuotation, pronouncementIn } from './forbidden';
import { lexiconFor, namesOf } from './lexicon';
import { misstatementIn } from './statements';
import { tokensOf, type Attention } from './tokens';
import type { ClaimFault, ClaimSubject } from './types';

export interface ClaimGrounds {
  people: readonly ClaimSubject[];
  today: CivilDate;
  /** The texts that may be quoted, such as an attached passage. */
  quotations?: readonly string[];
}

/** Makes the check for one reply. Give it the sentences in order, since it remembers who "she" is. */
export function claimChecker({
  people,
  today,
  quotations = [],
}: ClaimGrounds): (sentence: string) => ClaimFault | null {
  const lexicon = lexiconFor(people, today);
  const names = people.flatMap(namesOf);
  const attention: Attention = { owners: people, named: [] };
  let leadIn = '';
  return (sentence) => {
    // A stranger mentioned in passing must not leave later sentences unchecked.
    if (attention.owners.length === 0) attention.owners = people;
    const fault =
      misstatementIn(tokensOf(sentence, lexicon, attention)) ??
      pronouncementIn(sentence, names) ??
      (inventsQuotation(sentence, leadIn, quotations) ? 'quotation' : null);
    leadIn = /[:：]\s*$/.test(sentence) ? sentence : '';
    return fault;
  };
}
