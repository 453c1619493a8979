import type { Bilingual, Language } from '@astrology/contract/primitives';
import { epochDayOf, weekdayOf, yearOf, type CivilDate } from '@astrology/engine/civil';
import type { DateRange } from '@astrology/engine/dates';
import { cyclic } from '@astrology/engine/ganzhi';

const MONTHS = 'January February March April May June July August September October November December'.split(
  ' ',
);
const WEEKDAYS = ['Sunday', 'Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday'];

export function listOf(items: readonly string[], language: Language): string {
  const [comma, and] = language === 'zh' ? ['、', '和'] : [', ', ' and '];
  return items.length > 1 ? `${items.slice(0, -1).join(comma)}${and}${items.at(-1)}` : items.join('');
}

export const weekdayName = (weekday: number): Bilingual => ({
  en: cyclic(WEEKDAYS, weekday),
  zh: `周${'日一二三四五六'.charAt(weekday % 7)}`,
});

export function monthName(date: CivilDate): Bilingual {
  const month = Number(date.slice(5, 7));
  return { en: cyclic(MONTHS, month - 1), zh: `${month}月` };
}

/** The year is left out when it is this one. */
export function dateName(date: CivilDate, today: CivilDate): Bilingual {
  const [day, month, year] = [Number(date.slice(8)), monthName(date), yearOf(date)];
  const name = { en: `${day} ${month.en}`, zh: `${month.zh}${day}日` };
  return year === yearOf(today) ? name : { en: `${name.en} ${year}`, zh: `${year}年${name.zh}` };
}

export function dayName(date: CivilDate, today: CivilDate): Bilingual {
  const [weekday, name] = [weekdayName(weekdayOf(epochDayOf(date))), dateName(date, today)];
  return { en: `${weekday.en} ${name.en}`, zh: `${name.zh}${weekday.zh}` };
}

export function rangeName(range: DateRange, today: CivilDate): Bilingual {
  const [from, to] = [dateName(range.from, today), dateName(range.to, today)];
  return { en: `${from.en} to ${to.en}`, zh: `${from.zh}至${to.zh}` };
}
