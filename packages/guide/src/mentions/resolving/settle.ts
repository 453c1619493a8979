import type { Passage } from '../reading/Passage';
import { oneOf, type Referent } from './referent';

/**
 * A message can answer its own question. In "Claire rang. Why is my sister so cross?" the sister is Claire;
 * in "Claire and my sister" she is the other one.
 */
export function withQuestionsSettled(referents: readonly Referent[], passage: Passage): Referent[] {
  const singledOut = new Set(
    referents.filter((each) => each.isSure && !each.isPlural).flatMap((each) => each.members),
  );
  const grouped = new Set(referents.filter((each) => each.isSure).flatMap((each) => each.members));
  return referents.map((referent, at) => {
    if (referent.isSure) return referent;
    if (referent.members.every((member) => grouped.has(member))) return { ...referent, isSure: true };
    const named = referent.members.filter((member) => singledOut.has(member));
    if (named.length !== 1) return referent;
    const isApart = [at - 1, at + 1].some((other) => {
      const [a, b] = [referents[Math.min(at, other)], referents[Math.max(at, other)]];
      const isSameClause = a && b && !/[,.]/.test(passage.between(a.phrase.to, b.phrase.from));
      return isSameClause && referents[other]?.members.some((member) => named.includes(member));
    });
    return {
      ...referent,
      ...oneOf(isApart ? referent.members.filter((member) => !named.includes(member)) : named),
    };
  });
}
