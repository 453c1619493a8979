import type { DatePick } from '@astrology/contract/dates';
import type { Language } from '@astrology/contract/primitives';
import type { DateRange, JudgedDay, Purpose } from '@astrology/engine/dates';
import {
  PURPOSE_NAMES,
  TIER_NAMES,
  explainDay,
  hoursText,
  mainReasons,
  withSource,
} from '@astrology/guide/dates';
import type { ExplainedReason } from '@astrology/guide/dates';
import { formatDate } from '../../../helpers/dates';
import { i18n } from '../../../helpers/i18n';
import type { DateSearch } from '../../../store/DateSearch';

export const reasonsFor = (
  { purpose, people }: DateSearch,
  day: JudgedDay,
  language: Language,
): ExplainedReason[] => explainDay(day, { purpose, people, language });

export function headingOf(
  { purpose, people }: { purpose: Purpose; people: readonly { name: string }[] },
  language: Language,
): string {
  const t = i18n.getFixedT(language, 'calendar');
  const names = people.map(({ name }) => name).join(t('separator'));
  return t('results.heading', { purpose: PURPOSE_NAMES[purpose][language], names });
}

export const spanOf = ({ from, to }: DateRange, language: Language): string =>
  i18n.getFixedT(language, 'calendar')('range.span', {
    from: formatDate(from, language),
    to: formatDate(to, language),
  });

/** A day's score, hours and main reasons as lines of plain text. */
export function dayLines(search: DateSearch, day: JudgedDay, language: Language): string[] {
  const t = i18n.getFixedT(language, 'calendar');
  const hours = hoursText(search.hoursOf(day), language);
  return [
    t('results.score', { tier: TIER_NAMES[day.tier][language], score: day.score }),
    ...(hours ? [t('results.line', { label: t('results.bestHours'), value: hours })] : []),
    ...mainReasons(reasonsFor(search, day, language)).map((reason) => `• ${withSource(reason, language)}`),
  ];
}

export function reportText(search: DateSearch, language: Language): string {
  const t = i18n.getFixedT(language, 'calendar');
  const days = search.chosen.map((day) =>
    [formatDate(day.date, language, 'longDate'), ...dayLines(search, day, language)].join('\n'),
  );
  const where = search.place ? [t('results.hoursAt', { place: search.place.placeName })] : [];
  return [headingOf(search, language), ...days, ...where].join('\n\n');
}

export const pickOf = (search: DateSearch, id: string, language: Language): DatePick => ({
  ...search.query,
  id,
  results: search.chosen.map((day) => ({
    date: day.date,
    score: day.score,
    reasons: mainReasons(reasonsFor(search, day, language)).map((reason) => withSource(reason, language)),
  })),
});
