import { START_OF_SPRING, solarTerm, solarYearOf, termOfDay } from '@astrology/engine/calendar';
import { dateOfEpochDay, epochDayOf, type CivilDate } from '@astrology/engine/civil';
import { pillarOfYear } from '@astrology/engine/ganzhi';
import { dateName, pillarName } from '../../../terms';
import { labelled } from '../../names';
import type { Slots } from '../../phrase';

export const springOf = (year: number): CivilDate => dateOfEpochDay(solarTerm(year, START_OF_SPRING).day);
export const baziYearOn = (date: CivilDate): number => solarYearOf(termOfDay(epochDayOf(date)));

/** The BaZi year that a day is in, and the day on which the next opens. */
export function yearTurnSlots(today: CivilDate): Slots {
  const year = baziYearOn(today);
  return { current: labelled(pillarName(pillarOfYear(year))), turn: dateName(springOf(year + 1), today) };
}
