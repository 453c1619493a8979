import type { Facet } from '@astrology/contract/turn';
import { placedPillars } from '@astrology/engine/bazi';
import { ELEMENTS, animalOf, branchOf, cyclic, type Element } from '@astrology/engine/ganzhi';
import { ELEMENT_EMBLEMS, FACTS } from '../../content/facts';
import { ELEMENT_HABITS } from '../../content/growth';
import { GOD_REASONS } from '../../content/reasons';
import { ANIMAL_NAMES, ELEMENT_NAMES, pillarName } from '../../terms';
import {
  chartCaveats,
  dayMasterReason,
  natureReasons,
  remedyReasons,
  strengthReason,
  usefulReason,
} from '../grounds';
import { labelled, listed } from '../names';
import { onlyIf, type Outline } from '../outline';
import type { Phrase, Slots } from '../phrase';
import type { Portrait } from '../Portrait';
import { byTurns } from './comparison';
import { definitionOutline } from './definitions';
import { presenceOf } from './presence';
import { temperamentOutline, wholeChartReadings } from './temperament';

const elementList = (elements: readonly Element[]): Slots[string] =>
  listed(elements.map((element) => ELEMENT_NAMES[element]));

function balanceSlots({ analysis: { balance, useful } }: Portrait): Slots {
  const ranked = [...ELEMENTS].sort((a, b) => balance[b] - balance[a]);
  const [most, least] = [cyclic(ranked, 0), cyclic(ranked, -1)];
  return {
    most: ELEMENT_NAMES[most],
    mostShare: balance[most],
    least: ELEMENT_NAMES[least],
    leastShare: balance[least],
    missing: elementList(ELEMENTS.filter((element) => balance[element] === 0)),
    favourable: elementList(useful.favourable),
    unfavourable: elementList(useful.unfavourable),
  };
}

/** The fact asked for, then what goes with it. */
function factsOf(person: Portrait, facet: Facet<'explain'>, terms: readonly string[]): Phrase[] {
  const { pillars, balance, useful, strength } = person.analysis;
  const slots = balanceSlots(person);
  const nature = person.isChild ? [person.say(person.stem.child)] : wholeChartReadings(person);
  const sides = onlyIf(
    useful.favourable.length && useful.unfavourable.length,
    person.say(FACTS.sides, slots),
  );
  const need = [person.say(FACTS.missingIsNotNeeded), usefulReason(person), ...sides];
  const { work } = person.gods;
  switch (facet) {
    case 'dayMaster':
      return [dayMasterReason(person), ...nature];
    case 'elements':
      return [person.say(FACTS.elements, slots), ...need];
    case 'missingElement':
      return [
        person.say(Object.values(balance).includes(0) ? FACTS.missing : FACTS.noneMissing, slots),
        ...need,
      ];
    case 'usefulGod':
      return [
        usefulReason(person),
        ...sides,
        person.say(FACTS.emblems, { emblems: ELEMENT_EMBLEMS[useful.element] }),
        ...person.sayEach([person.remedy.meaning, ELEMENT_HABITS[useful.element]]),
      ];
    case 'birthHour':
      return [person.say(FACTS.birthHour), ...chartCaveats(person), person.say(FACTS.findingHour)];
    case 'strength':
      return [person.say(FACTS[strength.verdict]), ...natureReasons(person).slice(1)];
    case 'structure':
      return [FACTS.structure, GOD_REASONS.work, work.voice.facets.values].map((line) =>
        person.sayOf(work, line),
      );
    case 'animal': {
      const animal = ANIMAL_NAMES[animalOf(branchOf(pillars.year))];
      return person.sayEach([FACTS.animal, FACTS.animalTurns], {
        animal,
        pillar: labelled(pillarName(pillars.year)),
      });
    }
    default: {
      const names = listed(placedPillars(pillars).map(({ pillar }) => labelled(pillarName(pillar))));
      const overview = [
        person.say(FACTS.chart, { pillars: names }),
        dayMasterReason(person),
        strengthReason(person),
        usefulReason(person),
      ];
      return facet === 'hasTerm' && terms.length > 0
        ? terms.map((term) => presenceOf(person, term))
        : overview;
    }
  }
}

const ABOUT_BALANCE: readonly Facet[] = ['chart', 'elements', 'missingElement', 'usefulGod', 'strength'];

export function chartFactOutline(
  people: Portrait[],
  facet: Facet<'explain'>,
  terms: readonly string[],
): Outline {
  const facts = byTurns(people.map((person) => factsOf(person, facet, terms)));
  const isAboutBalance = ABOUT_BALANCE.includes(facet);
  const meaning =
    facet === 'hasTerm' ? definitionOutline(terms) : temperamentOutline(cyclic(people, 0), 'core');
  return {
    stance: facet,
    verdict: cyclic(facts, 0),
    readings: [
      ...facts,
      ...onlyIf(facet === 'hasTerm' && !meaning.kind, meaning.verdict, ...(meaning.plain ?? [])),
    ],
    reasons: onlyIf(isAboutBalance, ...byTurns(people.map(remedyReasons))),
    caveats: onlyIf(isAboutBalance, ...people.flatMap(chartCaveats)),
    plain: meaning.plain,
    examples:
      facet === 'usefulGod' ? people.flatMap((each) => each.sayEach(each.remedy.scenes)) : meaning.examples,
    balances: isAboutBalance ? people.map(({ balance }) => balance) : undefined,
    followUps: ['usefulGod', 'cultivate', 'core', 'outlook'],
  };
}
