import {
  calendarDay,
  lunarMonthOf,
  monthPillarOf,
  termOfDay,
  yearPillarOf,
  type CalendarDay,
} from '../calendar';
import type { EpochDay } from '../civil';
import { branchOf, type Pillar } from '../ganzhi';
import { mansionOf, officerOf, pathGodOf, type Mansion, type Officer, type PathGod } from './cycles';
import { spiritsOfMonth, spiritsOfMoon, spiritsOfTerm, spiritsOfYear, type Spirit } from './spirits';

export interface AlmanacDay extends CalendarDay {
  yearPillar: Pillar;
  monthPillar: Pillar;
  officer: Officer;
  pathGod: PathGod;
  mansion: Mansion;
  spirits: Spirit[];
}

/** Unlike a birth chart, the almanac gives the whole date of a 节 to the new month. */
export function almanacDay(day: EpochDay): AlmanacDay {
  const { date, lunar, pillar, term } = calendarDay(day);
  const termInForce = termOfDay(day);
  const yearPillar = yearPillarOf(termInForce);
  const monthPillar = monthPillarOf(termInForce);
  const month = branchOf(monthPillar);
  return {
    date,
    lunar,
    pillar,
    term,
    yearPillar,
    monthPillar,
    officer: officerOf(month, branchOf(pillar)),
    pathGod: pathGodOf(month, branchOf(pillar)),
    mansion: mansionOf(day),
    spirits: [
      ...spiritsOfMonth(month, pillar),
      ...spiritsOfYear(yearPillar, pillar),
      ...spiritsOfTerm(termInForce, day),
      ...spiritsOfMoon(lunarMonthOf(day), lunar.day),
    ],
  };
}
