import { lunarDateOf, type CalendarDay } from '../calendar';
import { epochDayOf } from '../civil';

// prettier-ignore
const LUNAR_FESTIVALS = [
  ['春节', 1, 1], ['元宵', 1, 15], ['龙抬头', 2, 2], ['上巳', 3, 3], ['端午', 5, 5], ['七夕', 7, 7], ['中元', 7, 15],
  ['中秋', 8, 15], ['重阳', 9, 9], ['寒衣', 10, 1], ['下元', 10, 15], ['腊八', 12, 8], ['北小年', 12, 23], ['南小年', 12, 24],
] as const;

export type Festival = (typeof LUNAR_FESTIVALS)[number][0] | '除夕' | '清明' | '冬至';

/** A leap month repeats no festival. New Year's Eve is the year's last day, whether the 29th or the 30th. */
export function festivalsOn({ date, lunar, term }: CalendarDay): Festival[] {
  const festivals: Festival[] = LUNAR_FESTIVALS.filter(
    ([, month, day]) => !lunar.leap && month === lunar.month && day === lunar.day,
  ).map(([name]) => name);
  if (lunar.month === 12 && lunarDateOf(epochDayOf(date) + 1).year > lunar.year) festivals.push('除夕');
  if (term === '清明' || term === '冬至') festivals.push(term);
  return festivals;
}
