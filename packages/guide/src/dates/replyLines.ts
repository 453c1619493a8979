import { isLongRange, type SearchFacts } from '@astrology/contract/dates';
import { PLAN_RULES } from '@astrology/contract/plans';
import type { Bilingual } from '@astrology/contract/primitives';
import { FIRST_YEAR, LAST_YEAR } from '@astrology/engine/calendar';
import { addDays, yearOf, type CivilDate } from '@astrology/engine/civil';
import {
  MAX_RANGE_DAYS,
  daysIn,
  rangeFrom,
  type DateRange,
  type RangeProblem,
} from '@astrology/engine/dates';
import { dateName, monthName, rangeName } from '../terms';

export type FollowUps = [Bilingual, Bilingual, Bilingual];

export const ASK_PURPOSE: Bilingual = {
  en: 'What is the day for? A day that suits one thing can be wrong for another, so I won’t guess. I can choose for a wedding, a move, a business opening, a journey or signing a contract.',
  zh: '这个日子是用来办什么事的？同一天宜此忌彼，我不能替你猜。嫁娶、搬家、开业、出行、签约，这五类我都可以帮你挑。',
};

export const PURPOSE_FOLLOW_UPS: FollowUps = [
  { en: 'Pick a day for a wedding', zh: '挑个结婚的日子' },
  { en: 'Pick a day to move house', zh: '挑个搬家的日子' },
  { en: 'Pick a day to open a business', zh: '挑个开业的日子' },
];

export const RANGE_FOLLOW_UPS: FollowUps = [
  { en: 'What about this week?', zh: '这周呢？' },
  { en: 'What about next week?', zh: '下周呢？' },
  { en: 'What about next month?', zh: '下个月呢？' },
];

export const ALMANACS_DIFFER: Bilingual = {
  en: 'Almanacs often disagree, and a printed one knows nobody’s birth. I follow the Qing court’s manual, and here is my working so that you can check it.',
  zh: '各家黄历常有出入，而且都不看个人生辰。我依据的是《协纪辨方书》，理由列在下面，你可以逐条核对。',
};

export function problemLine(problem: RangeProblem, range: DateRange, today: CivilDate): Bilingual {
  const name = rangeName(range, today);
  return {
    outside: {
      en: `My calendar covers ${FIRST_YEAR} to ${LAST_YEAR}, and that falls outside it. Which dates shall I look at instead?`,
      zh: `我的历表只涵盖${FIRST_YEAR}年至${LAST_YEAR}年，这个日期超出了范围。要换一段时间看看吗？`,
    },
    reversed: {
      en: `${name.en} ends before it starts. Which dates did you mean?`,
      zh: `${name.zh}，结束日期早于开始日期。你想看的是哪一段？`,
    },
    tooLong: {
      en: `${name.en} is ${daysIn(range)} days, and I search at most ${MAX_RANGE_DAYS} at a time. Which month shall I start with?`,
      zh: `${name.zh}共${daysIn(range)}天，我一次最多查${MAX_RANGE_DAYS}天。先从哪个月看起？`,
    },
  }[problem];
}

/** A short search is followed by another short one, so that a suggestion never leads to the paywall. */
function lookFurther(range: DateRange, today: CivilDate): Bilingual {
  const next = addDays(range.to, 1);
  const month = monthName(next);
  const year = yearOf(next);
  const whole = year === yearOf(today) ? month : { en: `${month.en} ${year}`, zh: `${year}年${month.zh}` };
  const span = isLongRange(range) ? whole : rangeName(rangeFrom(next, PLAN_RULES.free.dateRangeDays), today);
  return { en: `What about ${span.en}?`, zh: `${span.zh}呢？` };
}

export function searchFollowUps(
  facts: SearchFacts,
  explained: readonly CivilDate[],
  today: CivilDate,
): FollowUps {
  const good = facts.best.find(({ date }) => !explained.includes(date));
  const day = dateName(
    good?.date ?? addDays(explained.at(-1) ?? facts.from, explained.length > 0 ? 1 : 0),
    today,
  );
  return [
    good
      ? { en: `Why ${day.en}?`, zh: `为什么是${day.zh}？` }
      : { en: `Why not ${day.en}?`, zh: `${day.zh}行不行？` },
    facts.weekdays
      ? { en: 'Any day of the week', zh: '星期几都可以' }
      : { en: 'Only weekends', zh: '只看周末' },
    lookFurther(facts, today),
  ];
}
