import { lunarDateOf, lunarMonthOf, type CalendarDay } from '../calendar';
import { addDays, epochDayOf, yearOf, type CivilDate } from '../civil';

export interface Birthday {
  calendar: 'solar' | 'lunar';
  age: number;
}

/** In a common year, 29 February is kept on the 28th. */
function isSolarBirthday(birthDate: CivilDate, date: CivilDate): boolean {
  return birthDate.endsWith('02-29') ? addDays(date, 1).endsWith('03-01') : date.endsWith(birthDate.slice(5));
}

/** A birth in a leap month is kept in the ordinary month, and a 30th on the 29th when the month is short. */
export function birthdaysOn({ date, lunar }: CalendarDay, birthDate: CivilDate): Birthday[] {
  const born = lunarDateOf(epochDayOf(birthDate));
  const inBirthMonth = !lunar.leap && lunar.month === born.month;
  const birthdays: Birthday[] = [];
  if (isSolarBirthday(birthDate, date))
    birthdays.push({ calendar: 'solar', age: yearOf(date) - yearOf(birthDate) });
  if (inBirthMonth && lunar.day === Math.min(born.day, lunarMonthOf(epochDayOf(date)).days))
    birthdays.push({ calendar: 'lunar', age: lunar.year - born.year });
  return birthdays.filter(({ age }) => age > 0);
}
