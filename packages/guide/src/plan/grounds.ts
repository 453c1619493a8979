import { readingsByHour } from '@astrology/engine/analysis';
import type { Line } from '../content/line';
import { CHIPS, FAULTS, GOD_REASONS, REASONS, SEASONS, SEASON_REASONS } from '../content/reasons';
import { signName } from '../terms';
import { labelled, listed, seatName } from './names';
import { onlyIf } from './outline';
import type { Phrase } from './phrase';
import type { Influence, Portrait } from './Portrait';

/** Why a god was read: in full the first time, and after that by its bearing on the matter. */
export const godReason = (person: Portrait, influence: Influence, matter: Line): Phrase[] => [
  person.sayOf(influence, GOD_REASONS[influence.source]),
  person.sayOf(influence, REASONS.godAgain, { matter }),
];

export const dayMasterReason = (person: Portrait): Phrase =>
  person.say(REASONS.dayMaster, {}, person.say(CHIPS.dayMaster));

export function seasonReason(person: Portrait): Phrase {
  const { month, name, role } = person.analysis.season;
  const slots = { month: labelled(signName(month)), season: SEASONS[name] };
  return person.say(SEASON_REASONS[role], slots, person.say(CHIPS.season, slots));
}

export function rootReason(person: Portrait): Phrase {
  const seats = person.analysis.roots.map(({ place, branch }) => seatName({ place, sign: branch }));
  return person.say(seats.length > 0 ? REASONS.rooted : REASONS.rootless, { seats: listed(seats) });
}

export function strengthReason(person: Portrait): Phrase {
  const { verdict, support } = person.analysis.strength;
  return person.say(REASONS[verdict], { support }, person.say(CHIPS[verdict]));
}

export const usefulReason = (person: Portrait): Phrase =>
  person.say(REASONS.useful, {}, person.say(CHIPS.useful));

export const faultReason = (person: Portrait): Phrase =>
  person.say(FAULTS[person.analysis.useful.fault], {}, person.say(CHIPS.useful));

/** The order of a reading: the day master, its season, its roots and its strength. */
export const natureReasons = (person: Portrait): Phrase[] =>
  [dayMasterReason, seasonReason, rootReason, strengthReason].map((reason) => reason(person));

/** From the remedy back to what calls for it. */
export const remedyReasons = (person: Portrait): Phrase[] =>
  [faultReason, usefulReason, strengthReason, seasonReason, rootReason].map((reason) => reason(person));

function hourCaveat(person: Portrait): Phrase {
  const { element } = person.analysis.useful;
  const count = readingsByHour(person.facts.chart).filter(({ useful }) => useful !== element).length;
  return person.say(count > 0 ? REASONS.hourMatters : REASONS.noHour, { count });
}

export const chartCaveats = (person: Portrait): Phrase[] => [
  ...(person.analysis.pillars.hour ? [] : [hourCaveat(person)]),
  ...onlyIf(
    person.analysis.pillars.hour && person.facts.chart.boundaries.length,
    person.say(REASONS.boundary),
  ),
  ...onlyIf(person.analysis.strength.closeness === 'close', person.say(REASONS.close)),
];
