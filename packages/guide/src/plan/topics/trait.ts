import type { Facet, Trait } from '@astrology/contract/turn';
import type { TenGod } from '@astrology/engine/ganzhi';
import { TEMPERAMENT } from '../../content/temperament';
import { TRAIT_VOICES } from '../../content/traits';
import { onlyIf, type Outline } from '../outline';
import type { Phrase } from '../phrase';
import { SOURCES, type Influence, type Portrait, type Source } from '../Portrait';
import { childLine } from './child';
import { temperamentOutline } from './temperament';

/** The gods that incline to a trait, those that work against it, and the facet in which it shows. */
// prettier-ignore
const SIGNS: Record<Trait, readonly [toward: TenGod[], against: TenGod[], shows: Facet<'temperament'>]> = {
  introvert: [['偏印', '正印', '正财', '正官'], ['偏财', '劫财', '伤官', '食神'], 'outer'],
  extrovert: [['偏财', '劫财', '伤官', '食神'], ['偏印', '正印', '正财', '正官'], 'outer'],
  reserved: [['偏印', '正官', '七杀', '正财', '比肩'], ['伤官', '食神', '偏财', '劫财'], 'inner'],
  stubborn: [['比肩', '劫财', '七杀', '伤官', '偏印'], ['食神', '偏财', '正印', '正官'], 'blindSpots'],
  overthinking: [['偏印', '正印', '正官', '七杀'], ['劫财', '偏财', '食神', '比肩'], 'stress'],
  sensitive: [['偏印', '伤官', '正印', '七杀'], ['比肩', '偏财', '正财', '劫财'], 'inner'],
  impatient: [['伤官', '劫财', '七杀', '偏财'], ['正印', '正财', '食神', '正官'], 'stress'],
  perfectionist: [['正官', '伤官', '正财', '七杀'], ['食神', '偏财', '劫财', '正印'], 'values'],
  indecisive: [['正印', '偏印', '食神', '正官'], ['七杀', '劫财', '比肩', '偏财'], 'stress'],
  leader: [['七杀', '正官', '劫财', '偏财'], ['偏印', '食神', '正印'], 'strengths'],
  creative: [['伤官', '食神', '偏印'], ['正官', '正财'], 'strengths'],
  ambitious: [['七杀', '劫财', '伤官', '偏财', '正官'], ['食神', '正印', '偏印'], 'values'],
  cautious: [['正财', '正官', '正印', '偏印'], ['劫财', '偏财', '伤官', '七杀'], 'core'],
  independent: [['比肩', '偏印', '伤官', '七杀', '劫财'], ['正印', '正官', '正财'], 'core'],
  controlling: [['七杀', '正官', '正财', '劫财'], ['食神', '偏印', '偏财'], 'stress'],
  kind: [['正印', '食神', '偏财', '正官', '正财'], ['七杀', '伤官'], 'asFriend'],
  lazy: [['食神', '正印'], ['七杀', '正财', '正官', '劫财', '比肩'], 'blindSpots'],
  loyal: [['正财', '正官', '劫财', '正印', '比肩', '七杀'], ['偏财', '伤官'], 'asFriend'],
};
const WEIGHTS: Record<Source, number> = { lead: 3, second: 2, inner: 1, outer: 1, work: 1 };
const DECISIVE = 3;
const PLAIN = { yes: TEMPERAMENT.plainYes, partly: TEMPERAMENT.plainPartly, no: TEMPERAMENT.plainNo };

/** 1 if the god inclines to the trait, −1 if it works against it. */
export const pullOf = (god: TenGod, trait: Trait): number =>
  Number(SIGNS[trait][0].includes(god)) - Number(SIGNS[trait][1].includes(god));

export const traitScore = ({ gods }: Portrait, trait: Trait): number =>
  SOURCES.reduce((sum, source) => sum + WEIGHTS[source] * pullOf(gods[source].god, trait), 0);

export function traitStance(person: Portrait, trait: Trait): 'yes' | 'partly' | 'no' {
  const score = traitScore(person, trait);
  if (Math.abs(score) < DECISIVE) return 'partly';
  return score > 0 ? 'yes' : 'no';
}

/** The gods that bear on the trait: the weightiest of the side that wins, then of the other, then the rest. */
function witnesses(person: Portrait, trait: Trait): Influence[] {
  const winning = traitScore(person, trait) < 0 ? -1 : 1;
  const side = (pull: number): Influence[] =>
    [person.gods.lead, ...person.besides(person.gods.lead)].filter(({ god }) => pullOf(god, trait) === pull);
  const [won, lost] = [side(winning), side(-winning)];
  return [...won.slice(0, 1), ...lost.slice(0, 1), ...won.slice(1), ...lost.slice(1)];
}

export function traitReasons(person: Portrait, trait: Trait): Phrase[] {
  return witnesses(person, trait).map((each) =>
    person.sayOf(each, pullOf(each.god, trait) > 0 ? TEMPERAMENT.traitFor : TEMPERAMENT.traitAgainst, {
      trait: TRAIT_VOICES[trait].name,
    }),
  );
}

/** "Am I stubborn?" gets a yes, a partly or a no. */
export function traitOutline(person: Portrait, trait: Trait): Outline {
  const voice = TRAIT_VOICES[trait];
  const facet = SIGNS[trait][2];
  const stance = traitStance(person, trait);
  const general = temperamentOutline(person, facet);
  const [first, ...rest] = witnesses(person, trait).map((each) => ({
    each,
    line: person.isChild ? childLine(each.voice, facet) : each.voice.facets[facet],
  }));
  return {
    ...general,
    stance,
    verdict: person.say(voice[stance]),
    readings: first
      ? [
          person.say(first.line),
          rest.map(({ each, line }) => person.sayOf(each, TEMPERAMENT.secondVoice, { line })),
        ]
      : general.readings,
    reasons: [...traitReasons(person, trait), ...(general.reasons ?? []).slice(first ? 1 : 0)],
    plain: [person.say(PLAIN[stance], { trait: voice.name }), person.say(TEMPERAMENT.plain)],
    examples: [
      ...onlyIf(stance !== 'no' && !person.isMinor, person.say(voice.scene)),
      ...(general.examples ?? []),
    ],
    practices: stance === 'no' ? [] : general.practices,
    questions: person.ownOrder([
      ...onlyIf(!person.isChild, person.say(voice.question)),
      ...(general.questions ?? []).slice(-1),
    ]),
    balances: undefined,
    followUps: ['why', 'example', 'cultivate', 'strengths'],
  };
}
