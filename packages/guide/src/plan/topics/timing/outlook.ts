import type { Area } from '@astrology/contract/turn';
import { ageOn, yearOf } from '@astrology/engine/civil';
import { AREA_NAMES, AREA_OUTLOOKS, AREA_THEMES } from '../../../content/timing/areas';
import { OUTLOOKS, TIMING } from '../../../content/timing/periods';
import { chartCaveats, remedyReasons } from '../../grounds';
import { onlyIf, type Outline } from '../../outline';
import { phrase, type Phrase } from '../../phrase';
import { advise } from '../temperament';
import type { Stretch } from './Stretch';
import { bestFirst, decadeOn, partsOf } from './stretches';
import { timelineOf } from './timeline';
import { baziYearOn, yearTurnSlots } from './yearTurn';

/** Advice is given only for a time near enough to act on. */
const YEARS_IN_REACH = 2;
const CHILDHOOD_AREAS: readonly Area[] = ['study', 'family'];

/** Work, love and money are not read for a child, at any age asked about, nor for anyone's childhood. */
export const areaFor = ({ person, isInChildhood }: Stretch, area: Area | null): Area | null =>
  area && (CHILDHOOD_AREAS.includes(area) || !(person.isMinor || isInChildhood)) ? area : null;

/** In January and early February the civil year and the BaZi year differ, and the reply says so. */
export function yearTurnCaveats(stretches: readonly Stretch[]): Phrase[] {
  return stretches.flatMap(({ person: { today }, span }) => {
    const lead = yearOf(span.from) - baziYearOn(today);
    if (span.unit !== 'year' || yearOf(today) === baziYearOn(today) || (lead !== 0 && lead !== 1)) return [];
    return phrase(lead === 1 ? TIMING.yearNotTurned : TIMING.yearNotOver, yearTurnSlots(today));
  });
}

/** The easiest and hardest parts of a year or decade. */
function windowsIn(stretch: Stretch): Phrase[] {
  const parts = bestFirst(partsOf(stretch));
  const [best, worst] = [parts[0], parts.at(-1)];
  const named = (part: Stretch): Record<string, Stretch['name']> =>
    part.span.unit === 'year' ? { range: part.name } : {};
  return [
    ...(best?.tone === 'helpful' ? [best.say(TIMING.bestWindow, named(best))] : []),
    ...(worst?.tone === 'testing' && !worst.isInChildhood
      ? [worst.say(TIMING.hardWindow, named(worst))]
      : []),
  ];
}

function settingOf(stretch: Stretch): Phrase[] {
  const { person, span, middle } = stretch;
  if (span.unit === 'day') return [];
  if (span.unit !== 'decade') return [decadeOn(person, middle)?.say(TIMING.withinDecade) ?? []].flat();
  const next = decadeOn(person, middle, 1)?.say(TIMING.nextDecade);
  return [
    stretch.say(TIMING.decadeDates, { age: ageOn(person.facts.birthDate, span.from) }),
    ...(next ? [next] : []),
  ];
}

function textureOf(stretch: Stretch): Phrase[] {
  const { voice, tone, isInChildhood, person } = stretch;
  if (isInChildhood)
    return onlyIf(
      ageOn(person.facts.birthDate, stretch.middle) > 5,
      stretch.say(AREA_THEMES.study[stretch.role]),
    );
  if (tone === 'mixed')
    return [person.say(voice.period.helpful), person.say(TIMING.however, { line: voice.period.testing })];
  const liesAhead = tone === 'testing' && !stretch.isPast && stretch.span.unit !== 'day';
  return person.sayEach([voice.period[tone], ...onlyIf(liesAhead, person.stem.weathering)]);
}

export function outlookOutline(stretch: Stretch, asked: Area | null): Outline {
  const { person, tone, voice, judgement, span, isPast, isInChildhood } = stretch;
  const area = areaFor(stretch, asked);
  const verdict = area
    ? stretch.say(AREA_OUTLOOKS[tone], { forArea: AREA_NAMES[area] })
    : stretch.say(OUTLOOKS[tone][judgement.closeness === 'clear' ? 'clear' : 'slight']);
  const hasUndertone = stretch.themeOf(judgement.branchGod) !== stretch.themeOf(stretch.god);
  const [setting, ...onward] = settingOf(stretch);
  const isDecade = span.unit === 'decade';
  const [own, contact, ...contacts] = stretch.reasons;
  const isLived = !isPast && !isInChildhood && yearOf(span.from) <= yearOf(person.today) + YEARS_IN_REACH;
  return {
    stance: tone,
    verdict,
    readings: [
      ...(area ? [stretch.say(AREA_THEMES[area][stretch.role])] : []),
      ...(setting && isDecade ? [setting] : []),
      ...textureOf(stretch),
      ...windowsIn(stretch),
      ...onlyIf(hasUndertone, stretch.say(TIMING.undertone, { theme: stretch.themeOf(judgement.branchGod) })),
      ...(setting ? [setting, ...onward] : []),
    ],
    reasons: [
      ...[own, contact].flatMap((each) => each ?? []),
      ...remedyReasons(person).slice(0, 3),
      ...contacts,
    ],
    caveats: [
      ...yearTurnCaveats([stretch]),
      ...onlyIf(span.unit === 'month', stretch.say(TIMING.monthDates)),
      ...onlyIf(area && !isPast, phrase(TIMING.noEvents)),
      ...chartCaveats(person),
    ],
    plain: [stretch.say(OUTLOOKS[tone].plain), ...onlyIf(isLived, advise(person, person.remedy.plain))],
    examples: person.sayEach(isInChildhood ? [voice.child.scene] : [voice.period.scene]),
    doubts: [
      phrase(tone === 'helpful' ? TIMING.rethinkHelpful : TIMING.rethinkTesting),
      phrase(TIMING.noEvents),
    ],
    practices: [
      ...onlyIf(isLived, advise(person, voice.period.advice)),
      ...onlyIf(person.isChild && isInChildhood && !isPast, person.say(voice.child.practice)),
    ],
    questions: [
      ...onlyIf(isPast, stretch.say(TIMING.pastQuestion)),
      ...onlyIf(isLived, person.say(voice.period.question)),
    ],
    timeline: timelineOf([stretch]),
    followUps: [
      'why',
      ...(tone === 'testing' && !isPast ? (['ease', 'meantime'] as const) : []),
      isDecade ? 'nextDecade' : yearOf(span.from) === yearOf(person.today) ? 'nextYear' : 'decade',
      'lesson',
      'bestTime',
    ],
  };
}
