import { TRAITS, type Facet, type Trait } from '@astrology/contract/turn';
import { cyclic, roleOf } from '@astrology/engine/ganzhi';
import { BONDS, BOND_QUESTIONS, ELEMENT_MEETINGS } from '../../content/bonds';
import { TEMPERAMENT } from '../../content/temperament';
import { TRAIT_VOICES } from '../../content/traits';
import { signLabel, together } from '../names';
import { onlyIf, type Outline } from '../outline';
import { phrase, type Phrase } from '../phrase';
import type { Portrait } from '../Portrait';
import { influenceOn, temperamentOutline } from './temperament';
import { traitOutline, traitScore } from './trait';

/** The first of each list, then the second of each, so that everyone is heard. */
export const byTurns = <Item>(lists: readonly (readonly Item[] | undefined)[]): Item[] =>
  Array.from({ length: Math.max(...lists.map((list) => list?.length ?? 0)) }).flatMap((_, index) =>
    lists.flatMap((list) => list?.slice(index, index + 1) ?? []),
  );

/** How two day masters' elements meet, told from the one that feeds or controls the other. */
export function elementsMeeting(a: Portrait, b: Portrait): Phrase {
  const role = roleOf(a.analysis.element, b.analysis.element);
  if (role === 'officer' || role === 'resource') return elementsMeeting(b, a);
  const whose = (person: Portrait): Phrase =>
    person.say(BONDS.whose, { sign: signLabel(person.analysis.dayMaster) });
  const line = ELEMENT_MEETINGS[a.analysis.element][role];
  return phrase(BONDS.elements, { first: whose(a), second: whose(b), meeting: line });
}

/** Null when the two are read from the same god. */
export function contrastOf(a: Portrait, b: Portrait, facet: Facet<'temperament'> = 'core'): Phrase | null {
  const [first, second] = [influenceOn(a, facet), influenceOn(b, facet)];
  if (first.god === second.god) return null;
  return phrase(TEMPERAMENT.contrast, {
    first: a.sayOf(first, TEMPERAMENT.is),
    second: b.sayOf(second, TEMPERAMENT.is),
  });
}

function traitVerdict(people: Portrait[], trait: Trait): Phrase {
  const ranked = [...people].sort((a, b) => traitScore(b, trait) - traitScore(a, trait));
  const [most, next] = [cyclic(ranked, 0), cyclic(ranked, 1)];
  const slots = { trait: TRAIT_VOICES[trait].name, both: together([most, next]) };
  return most.say(
    traitScore(most, trait) - traitScore(next, trait) > 1 ? TEMPERAMENT.more : TEMPERAMENT.level,
    slots,
  );
}

/** Of three people, whom the youngest takes after. */
function likenessVerdict(people: Portrait[]): Phrase {
  const byYouth = [...people].sort((a, b) => b.facts.birthDate.localeCompare(a.facts.birthDate));
  const youngest = cyclic(byYouth, 0);
  const distanceTo = (other: Portrait): number =>
    TRAITS.reduce((sum, trait) => sum + Math.abs(traitScore(youngest, trait) - traitScore(other, trait)), 0);
  const others = byYouth.slice(1).sort((a, b) => distanceTo(a) - distanceTo(b));
  const [near, far] = [cyclic(others, 0).say(BONDS.whom), cyclic(others, 1).say(BONDS.whom)];
  return youngest.say(TEMPERAMENT.nearer, { near, far });
}

export function comparisonOutline(
  people: Portrait[],
  facet: Facet<'temperament'>,
  trait: Trait | null,
): Outline {
  const [a, b] = [cyclic(people, 0), cyclic(people, 1)];
  const both = together([a, b]);
  const each = people.map((person) =>
    trait ? traitOutline(person, trait) : temperamentOutline(person, facet),
  );
  const contrast = contrastOf(a, b, facet) ?? a.sayOf(influenceOn(a, facet), TEMPERAMENT.alike, { both });
  const general = people.length === 3 ? likenessVerdict(people) : contrast;
  return {
    stance: each.map(({ stance }) => stance).join('/'),
    verdict: trait ? traitVerdict(people, trait) : general,
    items: each.map(({ verdict }) => verdict),
    readings: [...onlyIf(!trait, elementsMeeting(a, b)), ...byTurns(each.map(({ readings }) => readings))],
    reasons: byTurns(each.map(({ reasons }) => reasons)),
    caveats: byTurns(each.map(({ caveats }) => caveats)),
    plain: each.flatMap(({ plain = [] }) => plain.slice(0, 1)),
    examples: byTurns(each.map(({ examples }) => examples)),
    doubts: byTurns(each.map(({ doubts }) => doubts).reverse()),
    questions: BOND_QUESTIONS.map((line) => phrase(line, { both })),
    balances: people.map(({ balance }) => balance),
    followUps: ['getAlong', 'friction', 'example', 'why'],
  };
}
