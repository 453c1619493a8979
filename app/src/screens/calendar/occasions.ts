import type { Person } from '@astrology/contract/person';
import type { Language } from '@astrology/contract/primitives';
import { birthdaysOn, festivalsOn } from '@astrology/engine/almanac';
import type { CalendarDay } from '@astrology/engine/calendar';
import { festivalName } from '@astrology/guide/dates';
import { labelOf, solarTermName } from '@astrology/guide/terms';
import { i18n } from '../../helpers/i18n';

export const OCCASION_ICONS = {
  festival: { name: 'star', tone: 'fire' },
  term: { name: 'sun', tone: 'good' },
  birthday: { name: 'gift', tone: 'primary' },
} as const;

export interface Occasion {
  kind: keyof typeof OCCASION_ICONS;
  label: string;
}

export interface MarkedDay extends CalendarDay {
  occasions: Occasion[];
}

/** A day's festivals, solar term and family birthdays, in that order. */
export function occasionsOn(day: CalendarDay, people: readonly Person[], language: Language): Occasion[] {
  const t = i18n.getFixedT(language, 'calendar');
  const festivals = festivalsOn(day).map((festival) => labelOf(festivalName(festival), language));
  // 清明 and 冬至 are festival and term under one Chinese name.
  const terms = day.term
    ? [labelOf(solarTermName(day.term), language)].filter((term) => !festivals.includes(term))
    : [];
  const birthdays = people.flatMap(({ name, birthDate }) =>
    birthdaysOn(day, birthDate).map(({ calendar, age }) => t(`birthday.${calendar}`, { name, age })),
  );
  const as = (kind: Occasion['kind'], labels: string[]): Occasion[] =>
    labels.map((label) => ({ kind, label }));
  return [...as('festival', festivals), ...as('term', terms), ...as('birthday', birthdays)];
}
