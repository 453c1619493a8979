import type { PersonFacts } from '@astrology/contract/bazi';
import { DATE_LIMITS, type DateFacts, type DayFacts } from '@astrology/contract/dates';
import { PLAN_RULES, type Plan } from '@astrology/contract/plans';
import type { DateSlots } from '@astrology/contract/turn';
import { almanacDay } from '@astrology/engine/almanac';
import { epochDayOf, type CivilDate } from '@astrology/engine/civil';
import {
  NO_FILTER,
  bestHours,
  isInCalendar,
  judgeDay,
  judgeRange,
  participantOf,
} from '@astrology/engine/dates';
import { rangeFrom, rangeProblem, rankDays, type DateRange, type JudgedDay } from '@astrology/engine/dates';
import type { Locality } from '@astrology/engine/time';

export const USUAL_RANGE_DAYS = 30;

/** The range searched when none is named: a month, or as much as the plan allows. */
export const usualRange = (from: CivilDate, plan: Plan): DateRange =>
  rangeFrom(from, Math.min(USUAL_RANGE_DAYS, PLAN_RULES[plan].dateRangeDays));

interface Asker {
  /** Those whom the date has to suit. */
  people: readonly Pick<PersonFacts, 'id' | 'chart'>[];
  today: CivilDate;
  plan: Plan;
  /** Without a place no hours are offered. */
  place: Locality | null;
}

/** "This month" means what is left of it. */
function rangeOf({ range, days }: DateSlots, { today, plan }: Asker): DateRange {
  if (!range) return usualRange(days[0] ?? today, plan);
  return range.from < today && range.to >= today ? { from: today, to: range.to } : range;
}

/** Runs date selection for a question in chat. */
export function dateFactsFor(slots: DateSlots, asker: Asker): DateFacts {
  const { purpose, weekdays } = slots;
  if (!purpose) return { outcome: 'needsPurpose' };
  const range = rangeOf(slots, asker);
  const problem = slots.days.every(isInCalendar) ? rangeProblem(range) : 'outside';
  if (problem) return { outcome: problem, purpose, ...range };

  const people = asker.people.map(({ id, chart }) => participantOf(id, chart));
  const withHours = (day: JudgedDay): DayFacts => ({
    ...day,
    hours: bestHours(day, purpose, people, asker.place),
  });
  const ranked = rankDays(judgeRange(range, purpose, people), { ...NO_FILTER, weekdays });
  const named = slots.days.length === 0 && range.from === range.to ? [range.from] : slots.days;
  return {
    outcome: 'searched',
    purpose,
    ...range,
    personIds: people.map(({ id }) => id),
    weekdays,
    recommendedCount: ranked.length,
    best: ranked.slice(0, DATE_LIMITS.comparedDays).map(withHours),
    asked: named
      .slice(0, DATE_LIMITS.comparedDays)
      .map((date) => withHours(judgeDay(almanacDay(epochDayOf(date)), purpose, people))),
  };
}
