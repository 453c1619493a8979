import { FIRST_DATE, FIRST_YEAR, epochDayOfLunar, lunarMonthsOfYear } from '@astrology/engine/calendar';
import { dateOfEpochDay, yearOf, type CivilDate } from '@astrology/engine/civil';
import { foldText } from '@astrology/guide/text';
import { i18n } from '../../../helpers/i18n';
import { readDateParts, readTypedDate, type DateParts, type DateProblem } from '../../../helpers/typed/date';
import type { PersonDraft } from './personDraft';

type TypedBirthDate = Pick<PersonDraft, 'calendar' | 'date' | 'leapMonth'>;
type Reading = { date: CivilDate; error?: never } | { date?: never; error: string };

const LUNAR_WORDS = /农历|阴历|闰|初|廿|[正冬腊]月/;

const lunarParts = (typed: string): DateParts | DateProblem =>
  readDateParts(foldText(typed).replace('正月', '1月').replace('冬月', '11月').replace('腊月', '12月'));

/** Whether the typed lunar month came twice that year. */
export function hasLeapTwin(typed: string): boolean {
  const parts = lunarParts(typed);
  return (
    typeof parts !== 'string' &&
    lunarMonthsOfYear(parts.year).some(({ month, leap }) => leap && month === parts.month)
  );
}

function readLunar({ date, leapMonth }: TypedBirthDate, today: CivilDate): Reading {
  const parts = lunarParts(date);
  if (typeof parts === 'string') return { error: i18n.t(`typedDate.${parts}`) };
  if (parts.year < FIRST_YEAR - 1) return { error: i18n.t('people:errors.tooEarly') };
  if (parts.year > yearOf(today)) return { error: i18n.t('people:errors.future') };

  const leap = /闰|leap/.test(foldText(date)) || (leapMonth && hasLeapTwin(date));
  if (leap && !hasLeapTwin(date)) return { error: i18n.t('people:errors.noLeapMonth', { ...parts }) };
  const day = epochDayOfLunar({ ...parts, leap });
  if (day !== null) return { date: dateOfEpochDay(day) };
  return {
    error: i18n.t(
      parts.day === 30 && parts.month <= 12 ? 'people:errors.shortMonth' : 'typedDate.impossible',
    ),
  };
}

function readSolar({ date: typed }: TypedBirthDate): Reading {
  if (LUNAR_WORDS.test(foldText(typed))) return { error: i18n.t('people:errors.looksLunar') };
  const { date, problem } = readTypedDate(typed);
  return problem ? { error: i18n.t(`typedDate.${problem}`) } : { date };
}

/** The solar date of a birth typed in either calendar, or a message that names what is wrong. */
export function readBirthDate(typed: TypedBirthDate, today: CivilDate): Reading {
  const reading = typed.calendar === 'lunar' ? readLunar(typed, today) : readSolar(typed);
  if (reading.date && reading.date < FIRST_DATE) return { error: i18n.t('people:errors.tooEarly') };
  if (reading.date && reading.date > today) return { error: i18n.t('people:errors.future') };
  return reading;
}
