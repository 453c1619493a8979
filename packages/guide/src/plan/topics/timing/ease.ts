import type { Area } from '@astrology/contract/turn';
import { addDays } from '@astrology/engine/civil';
import type { DateRange } from '@astrology/engine/dates';
import { cyclic } from '@astrology/engine/ganzhi';
import { BONDS } from '../../../content/bonds';
import { TIMING } from '../../../content/timing/periods';
import { dateName, rangeName } from '../../../terms';
import { chartCaveats } from '../../grounds';
import { together } from '../../names';
import { onlyIf, type Outline } from '../../outline';
import { phrase, type Phrase } from '../../phrase';
import type { Portrait } from '../../Portrait';
import { advise } from '../temperament';
import { outlookOutline } from './outlook';
import type { Stretch } from './Stretch';
import { bestFirst, monthsFrom, yearsFrom } from './stretches';
import { timelineOf } from './timeline';
import { baziYearOn } from './yearTurn';

const MONTHS_AHEAD = 18;
const YEARS_AHEAD = 12;

/** The first run of supportive months. With none in sight, the least demanding month. */
function firstLetUp(months: readonly Stretch[]): Stretch[] {
  const start = months.findIndex(({ tone }) => tone === 'helpful');
  if (start < 0) return bestFirst(months).slice(0, 1);
  const end = months.findIndex(({ tone }, index) => index > start && tone !== 'helpful');
  return months.slice(start, end < 0 ? undefined : end);
}

const datesOf = (run: readonly Stretch[]): DateRange => ({
  from: cyclic(run, 0).span.from,
  to: cyclic(run, -1).span.to,
});

/** The month of the coming year in which two charts together have most to spare. */
function sharedOpening(people: readonly Portrait[], from: string): Stretch[] {
  const [own = [], ...others] = people.map((person) => monthsFrom(person, from, 12));
  const totals = own.map((_, index) =>
    [own, ...others].reduce((sum, each) => sum + (each[index]?.judgement.score ?? 0), 0),
  );
  return [cyclic(own, totals.indexOf(Math.max(...totals)))];
}

/** "When does it ease?" gets dates: the next supportive months, and the next supportive year. */
export function easeOutline(people: readonly Portrait[], inHand: Stretch, area: Area | null): Outline {
  const { person } = inHand;
  const { today } = person;
  const from = baziYearOn(inHand.span.from) > baziYearOn(today) + 1 ? inHand.span.from : today;
  const run =
    people.length > 1 ? sharedOpening(people, from) : firstLetUp(monthsFrom(person, from, MONTHS_AHEAD));
  const first = cyclic(run, 0);
  const dates = datesOf(run);
  const [present, ...later] = yearsFrom(person, baziYearOn(from), YEARS_AHEAD);
  const goodYear = later.find(({ tone }) => tone === 'helpful');
  const outline = outlookOutline(first, area);

  const alone = dates.from <= today ? TIMING.easeNow : TIMING.ease;
  const slots = { range: rangeName(dates, today), to: dateName(dates.to, today), both: together(people) };
  const next =
    dates.from <= today ? firstLetUp(monthsFrom(person, addDays(dates.to, 1), MONTHS_AHEAD)) : null;
  const onward: Phrase[] = [
    ...(next ? [first.say(TIMING.easeAgain, { range: rangeName(datesOf(next), today) })] : []),
    ...(goodYear ? [goodYear.say(TIMING.easeYear)] : []),
    ...(present?.tone === 'helpful' ? [present.say(TIMING.notHard)] : []),
  ];
  return {
    ...outline,
    stance: dates.from,
    verdict: first.say(people.length > 1 ? BONDS.ease : alone, slots),
    readings: [
      ...onlyIf(first.tone !== 'helpful', first.say(TIMING.onlyRelative)),
      ...onward,
      ...onlyIf(!person.isMinor, person.say(person.stem.weathering)),
    ],
    caveats: [...chartCaveats(person), phrase(TIMING.noEvents)],
    plain: [first.say(TIMING.plainEase, slots)],
    practices: onlyIf(
      !person.isMinor,
      ...person.ownOrder(person.remedy.practices).map((line) => advise(person, line)),
    ),
    timeline: timelineOf(run),
    followUps: ['meantime', 'why', 'lesson'],
  };
}
