import * as cue from '../lexicon/cues';
import type { Passage, Stretch } from '../reading/Passage';
import type { Referent } from './referent';

const LONGEST_CORRECTION = 14;

function isNegated(passage: Passage, { from, to }: Stretch): boolean {
  const before = passage.before(from).replace(/ ?(?:\bthe|@)$/, '');
  const after = passage.after(to);
  if (cue.NEGATION_AFTER.test(after)) return true;
  if (cue.NEGATION_AROUND.some(([opener, closer]) => closer.test(after) && opener.test(before))) return true;
  return (
    cue.NEGATION_BEFORE.test(before) &&
    !cue.FALSE_NEGATION_BEFORE.test(before) &&
    !cue.FALSE_NEGATION_AFTER.test(after)
  );
}

const isCorrected = (passage: Passage, { to }: Stretch, next: Stretch | undefined): boolean =>
  next !== undefined &&
  next.from - to <= LONGEST_CORRECTION &&
  cue.CORRECTION_BETWEEN.test(passage.between(to, next.from));

/** Drops the people a message rules out or takes back, also from its groups: "the kids, except Oliver". */
export function withoutNegated(referents: readonly Referent[], passage: Passage): Referent[] {
  const negated = new Set<Referent>();
  const corrected = new Set<Referent>();
  referents.forEach((referent, at) => {
    const last = referents[at - 1];
    const continuesList =
      last &&
      negated.has(last) &&
      cue.LIST_BETWEEN.test(passage.between(last.phrase.to, referent.phrase.from));
    if (continuesList || isNegated(passage, referent.phrase)) negated.add(referent);
    else if (isCorrected(passage, referent.phrase, referents[at + 1]?.phrase)) corrected.add(referent);
    // In 婆婆不是我妈 the 不是 denies the second person; it does not take back the first.
    if (last && negated.has(referent)) corrected.delete(last);
  });
  const ruledOut = new Set([...negated].filter((each) => each.isSure).flatMap((each) => each.members));
  return referents
    .filter((referent) => !negated.has(referent) && !corrected.has(referent))
    .map((referent) => {
      const isVague = referent.isPlural || !referent.isSure || referent.phrase.root.kind === 'pronoun';
      if (!isVague || ruledOut.size === 0) return referent;
      const members = referent.members.filter((member) => !ruledOut.has(member));
      return {
        ...referent,
        members,
        isSure: referent.isSure || (members.length === 1 && referent.members.length > 1),
      };
    });
}
