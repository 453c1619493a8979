import type { Facet, Trouble } from '@astrology/contract/turn';
import { ELEMENTS } from '@astrology/engine/ganzhi';
import { FACET_VOICES } from '../../content/facets';
import type { FollowUpKey } from '../../content/followUps';
import type { Sphere } from '../../content/gods/voice';
import { GROWTH } from '../../content/growth';
import type { Line } from '../../content/line';
import { BLENDS, PATTERNS, SCARCE } from '../../content/patterns';
import { CHIPS } from '../../content/reasons';
import { TEMPERAMENT } from '../../content/temperament';
import { TROUBLE_VOICES } from '../../content/troubles';
import { chartCaveats, godReason, natureReasons, strengthReason } from '../grounds';
import { onlyIf, type Outline } from '../outline';
import type { Phrase } from '../phrase';
import type { Influence, Portrait, Source } from '../Portrait';
import { childOutline } from './child';

type Nature = Facet<'temperament'>;

/** Where each facet is read from, where it shows, and what is usually asked next. */
// prettier-ignore
const ANGLES: Record<Nature, readonly [Source, Sphere, ...FollowUpKey[]]> = {
  core: ['lead', 'daily', 'strengths', 'blindSpots'],
  outer: ['outer', 'daily', 'inner', 'strengths'],
  inner: ['inner', 'close', 'stress', 'outer'],
  strengths: ['lead', 'work', 'blindSpots', 'careerFit'],
  blindSpots: ['lead', 'strain', 'cultivate', 'stress'],
  stress: ['lead', 'strain', 'cultivate', 'ease'],
  atWork: ['work', 'work', 'careerFit', 'stress'],
  inLove: ['inner', 'close', 'idealPartner', 'blindSpots'],
  asParent: ['lead', 'close', 'stress', 'cultivate'],
  asChild: ['inner', 'close', 'inner', 'lesson'],
  asFriend: ['outer', 'daily', 'outer', 'inner'],
  withMoney: ['lead', 'daily', 'careerFit', 'blindSpots'],
  values: ['work', 'work', 'strengths', 'careerFit'],
  learning: ['lead', 'daily', 'strengths', 'cultivate'],
};
const FOR_ADULTS: readonly Nature[] = ['inLove', 'asParent', 'atWork', 'withMoney'];
/** Percent: half an even share. */
const SCARCE_BELOW = 10;

export const influenceOn = (person: Portrait, facet: Nature): Influence => person.gods[ANGLES[facet][0]];

/** Advice is written to the person it is for, so for anyone but the reader it is passed on. */
export const advise = (person: Portrait, line: Line): Phrase =>
  person.isReader ? person.say(line) : person.say(GROWTH.suggest, { line });

/** Said outright where a bold god meets a quiet stem, or the reverse, so that it does not read as a slip. */
function stemLine(person: Portrait, { god }: Influence, facet: Nature): Phrase {
  const { dayMaster } = person.analysis;
  const pullsApart =
    (['劫财', '伤官', '偏财'].includes(god) && '丁己癸'.includes(dayMaster)) ||
    (['正印', '偏印', '正官'].includes(god) && '丙庚壬'.includes(dayMaster));
  const line = person.stem.facets[facet];
  const chip = person.say(CHIPS.dayMaster);
  return pullsApart && ['outer', 'stress', 'asFriend'].includes(facet)
    ? person.say(TEMPERAMENT.otherSide, { line }, chip)
    : person.say(line, {}, chip);
}

export function wholeChartReadings(person: Portrait): Phrase[] {
  const { analysis, stem, gods, vigour } = person;
  const scarcest = ELEMENTS.reduce((a, b) => (analysis.balance[b] < analysis.balance[a] ? b : a));
  return [
    person.say(stem.seasons[analysis.season.name], {}, person.say(CHIPS.dayMaster)),
    ...person.sayEach([
      stem.vigour[vigour],
      BLENDS[gods.lead.role][gods.second.role],
      ...analysis.patterns.map(({ key }) => PATTERNS[key]),
      ...onlyIf(analysis.balance[scarcest] < SCARCE_BELOW, SCARCE[scarcest]),
    ]),
  ];
}

export function temperamentOutline(person: Portrait, facet: Nature, trouble: Trouble | null = null): Outline {
  if (person.isMinor && FOR_ADULTS.includes(facet)) {
    const { verdict, readings = [], ...rest } = temperamentOutline(person, 'core');
    return { ...rest, verdict: person.say(TEMPERAMENT.childTooYoung), readings: [verdict, ...readings] };
  }
  if (person.isChild) return childOutline(person, facet);

  const [, sphere, ...next] = ANGLES[facet];
  const { matter, [person.vigour]: byStrength } = FACET_VOICES[facet];
  const main = influenceOn(person, facet);
  const others = person.besides(main);
  const answer = person.sayOf(main, main.voice.facets[facet]);
  const own = [stemLine(person, main, facet), person.say(byStrength.reading)];
  const voiced = (leadIn: Line): Phrase[] =>
    others.map((other) => person.sayOf(other, leadIn, { line: other.voice.facets[facet] }));
  return {
    stance: main.god,
    verdict: trouble ? person.say(TROUBLE_VOICES[trouble].answers[main.role]) : answer,
    readings: [
      answer,
      ...onlyIf(facet === 'core', ...wholeChartReadings(person)),
      ...own,
      voiced(TEMPERAMENT.secondVoice),
    ],
    reasons: [
      godReason(person, main, matter),
      strengthReason(person),
      ...natureReasons(person),
      ...others.map((other) => godReason(person, other, matter)),
    ],
    caveats: [...onlyIf(person.isMinor, person.say(TEMPERAMENT.childCaveat)), ...chartCaveats(person)],
    plain: [
      person.sayOf(main, facet === 'core' ? TEMPERAMENT.plain : TEMPERAMENT.plainFacet, { matter }),
      person.say(TEMPERAMENT.plainImage),
      advise(person, person.remedy.plain),
    ],
    examples: [main, ...others].map(({ voice }) =>
      person.say(voice.scenes[person.isMinor ? 'daily' : sphere]),
    ),
    doubts: voiced(TEMPERAMENT.otherReading),
    practices: onlyIf(
      sphere === 'strain',
      ...[main, ...others].map(({ voice }) => advise(person, voice.practice)),
    ),
    questions: person.sayEach([
      ...person.ownOrder([byStrength.question, ...onlyIf(facet === 'core', main.voice.question)]),
      main.voice.question,
    ]),
    balances: facet === 'core' ? [person.balance] : undefined,
    followUps: ['why', ...next, 'example', 'elaborate'],
  };
}
