import type { CivilDate } from '@astrology/engine/civil';
import { asserted } from './asserted';
import { inventsQuotation, pronouncementIn } from './forbidden';
import { ungrounded } from './grounding';
import { lexiconFor, namesOf } from './lexicon';
import { withPlaces } from './places';
import { STATEMENT_CHECKS } from './statements';
import { tokensOf, type Attention } from './tokens';
import type { Check, ClaimFault, ClaimSubject } from './types';

const CHECKS = [...STATEMENT_CHECKS, ungrounded];

const misstatementIn: Check = (tokens) => {
  const claimed = withPlaces(asserted(tokens));
  return CHECKS.reduce<ClaimFault | null>((fault, check) => fault ?? check(claimed), null);
};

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
  const lexicon = lexiconFor(people, today, quotations.join(' ').match(/\d{4}/g)?.map(Number));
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
