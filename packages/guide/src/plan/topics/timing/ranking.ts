import type { Area } from '@astrology/contract/turn';
import { yearOf } from '@astrology/engine/civil';
import type { Matter } from '@astrology/engine/divination';
import { cyclic } from '@astrology/engine/ganzhi';
import { significatorsOf } from '@astrology/engine/judgement';
import { AREA_NAMES } from '../../../content/timing/areas';
import { TIMING } from '../../../content/timing/periods';
import { onlyIf, type Outline } from '../../outline';
import { phrase, verbatim } from '../../phrase';
import type { Portrait } from '../../Portrait';
import { areaFor, outlookOutline, yearTurnCaveats } from './outlook';
import type { Stretch } from './Stretch';
import { bestFirst, partsOf, yearsFrom } from './stretches';
import { timelineOf } from './timeline';

const YEARS_AHEAD = 8;
const MOST_LISTED = 7;
/** Points of a period's score, which runs from about −100 to 100. */
const NOTICEABLE = 15;
const ON_THEME = 25;
const MATTERS: Record<Area, Matter> = {
  work: 'work',
  love: 'love',
  money: 'livelihood',
  study: 'study',
  family: 'parents',
  home: 'home',
};

/** Several periods side by side, with the easiest named. */
export function periodsOutline(stretches: readonly Stretch[], area: Area | null): Outline {
  const ranked = bestFirst(stretches);
  const [best, worst] = [cyclic(ranked, 0), cyclic(ranked, -1)];
  const isEven = best.judgement.score - worst.judgement.score < NOTICEABLE;
  const ofMany = best.tone === worst.tone ? TIMING.allAlike : TIMING.bestOf;
  const ofTwo = isEven ? TIMING.evenOf : TIMING.betterOf;
  const notable = [...ranked.slice(0, MOST_LISTED - 2), ...ranked.slice(-2)];
  const [ofBest, ofWorst] = [outlookOutline(best, area), outlookOutline(worst, area)];
  return {
    ...ofBest,
    stance: stretches.map(({ tone }) => tone).join('/'),
    verdict: best.say(stretches.length === 2 ? ofTwo : ofMany, { best: best.name, worst: worst.name }),
    items: stretches.filter((each) => notable.includes(each)).map((each) => each.say(TIMING.item)),
    readings: [
      ...(ofBest.readings ?? [])
        .flat()
        .slice(0, 1)
        .map((line) => best.say(TIMING.during, { line })),
      ...(ofWorst.readings ?? [])
        .flat()
        .slice(0, 1)
        .map((line) => worst.say(TIMING.during, { line })),
    ],
    reasons: [
      ...[best, worst].flatMap(({ reasons }) => reasons.slice(0, 1)),
      ...(ofBest.reasons ?? []).slice(2),
    ],
    caveats: [...yearTurnCaveats(stretches).slice(0, 1), ...(ofBest.caveats ?? [])],
    plain: [ofBest, ofWorst].flatMap(({ plain = [] }) => plain.slice(0, 1)),
    practices: [],
    timeline: timelineOf(stretches),
  };
}

/** Where "when?" looks: among the periods named, inside the one named, or over the coming years. */
function candidatesFor(person: Portrait, named: readonly Stretch[]): Stretch[] {
  const within = named.length > 1 ? named : named.flatMap(partsOf);
  return within.length > 1 ? [...within] : yearsFrom(person, yearOf(person.today), YEARS_AHEAD);
}

/** For one part of life, a supportive period counts for more when it brings that part's own god. */
export function extremeOutline(
  person: Portrait,
  facet: 'bestTime' | 'hardTime',
  named: readonly Stretch[],
  area: Area | null,
): Outline {
  const roles = area ? significatorsOf({ matter: MATTERS[area], gender: person.gender }).roles : [];
  const worthOf = ({ judgement, role, tone }: Stretch): number =>
    facet === 'hardTime'
      ? -judgement.score
      : judgement.score + (tone === 'helpful' && roles.includes(role) ? ON_THEME : 0);
  const ranked = candidatesFor(person, named).sort((a, b) => worthOf(b) - worthOf(a));
  const [first, second] = [cyclic(ranked, 0), cyclic(ranked, 1)];
  const outline = outlookOutline(first, area);
  const forArea = area && areaFor(first, area) ? AREA_NAMES[area] : verbatim('');
  const isFaint = first.tone !== (facet === 'bestTime' ? 'helpful' : 'testing');
  return {
    ...outline,
    stance: `${first.span.pillar} ${first.tone}`,
    verdict: first.say(TIMING[facet], { forArea }),
    readings: [
      ...onlyIf(isFaint, first.say(TIMING.onlyRelative)),
      ...(outline.readings ?? []).slice(0, 1),
      second.say(TIMING.runnerUp),
    ],
    caveats: [...(outline.caveats ?? []), phrase(TIMING.noEvents)],
    timeline: timelineOf([first, second]),
    followUps: ['why', 'meantime', 'outlook', 'decade'],
  };
}
