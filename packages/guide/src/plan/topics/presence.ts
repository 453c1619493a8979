import { isBlade, type ChartAnalysis, type PlacedSign } from '@astrology/engine/analysis';
import { INTERACTION_KINDS, placedPillars } from '@astrology/engine/bazi';
import {
  ELEMENTS,
  ELEMENT_ROLES,
  HIDDEN_STEMS,
  TEN_GODS,
  branchOf,
  elementOf,
} from '@astrology/engine/ganzhi';
import { horseOf, isBranch, isStem, peachBlossomOf, roleOf, salaryOf } from '@astrology/engine/ganzhi';
import { stemOf, tenGodOf, voidBranches, type Branch, type Sign } from '@astrology/engine/ganzhi';
import { FACTS } from '../../content/facts';
import { glossaryEntry } from '../../glossary';
import { ELEMENT_NAMES, ROLE_NAMES, signName } from '../../terms';
import { labelled, listed, seatName } from '../names';
import { verbatim, type Phrase } from '../phrase';
import type { Portrait } from '../Portrait';

type Test = (sign: Sign) => boolean;

/** How to recognise a term in a chart, or nothing for a term that is not a sign's to carry. */
function testFor(term: string, { dayMaster, element, pillars }: ChartAnalysis): Test | undefined {
  const role = ELEMENT_ROLES.find((each) => ROLE_NAMES[each].zh === term);
  const named = ELEMENTS.find((each) => ELEMENT_NAMES[each].zh === term);
  const anchors = [branchOf(pillars.year), branchOf(pillars.day)];
  const among =
    (branches: readonly Branch[]): Test =>
    (sign) =>
      branches.some((branch) => branch === sign);
  if (TEN_GODS.some((god) => god === term))
    return (sign) => isStem(sign) && tenGodOf(dayMaster, sign) === term;
  if (role) return (sign) => roleOf(element, elementOf(sign)) === role;
  if (named) return (sign) => elementOf(sign) === named;
  if (isStem(term) || isBranch(term)) return (sign) => sign === term;
  const stars: Record<string, Test> = {
    羊刃: (sign) => isBranch(sign) && isBlade(dayMaster, sign),
    禄: among([salaryOf(dayMaster)]),
    桃花: among(anchors.map(peachBlossomOf)),
    驿马: among(anchors.map(horseOf)),
    空亡: among(voidBranches(pillars.day)),
  };
  return stars[term];
}

/** Whether a chart has a god, element, sign, star or interaction, and where. */
export function presenceOf(person: Portrait, term: string): Phrase {
  const { analysis } = person;
  const slots = { term: labelled(glossaryEntry(term)?.name ?? verbatim(term)) };
  if (INTERACTION_KINDS.some((kind) => kind === term)) {
    const signs = analysis.interactions.find(({ kind }) => kind === term)?.signs;
    const named = listed((signs ?? []).map((sign) => labelled(signName(sign))));
    return person.say(signs ? FACTS.hasMeeting : FACTS.hasNot, { ...slots, signs: named });
  }
  const test = testFor(term, analysis);
  if (!test) return person.say(FACTS.seeChart, slots);

  // The day master is no ten god of its own chart.
  const countsItself = isStem(term) || ELEMENTS.some((each) => ELEMENT_NAMES[each].zh === term);
  const seats = placedPillars(analysis.pillars).flatMap(({ place, pillar }): PlacedSign[] => [
    ...(place === 'day' && !countsItself ? [] : [{ place, sign: stemOf(pillar) }]),
    { place, sign: branchOf(pillar) },
  ]);
  const shown = seats.filter(({ sign }) => test(sign));
  const stored = seats.filter(({ sign }) => isBranch(sign) && HIDDEN_STEMS[sign].some(test));
  if (shown.length + stored.length === 0) return person.say(FACTS.hasNot, slots);
  const where = listed((shown.length > 0 ? shown : stored).map(seatName));
  return person.say(shown.length > 0 ? FACTS.has : FACTS.hasHidden, { ...slots, seats: where }, slots.term);
}
