import type { Language } from '@astrology/contract/primitives';
import type { CivilDate } from '@astrology/engine/civil';
import dayjs from 'dayjs';
import 'dayjs/locale/zh';
import utc from 'dayjs/plugin/utc';
import type { common } from '../constants/locales/en';
import { i18n } from './i18n';

dayjs.extend(utc);

export type DateStyle = keyof typeof common.format;

export const localToday = (): CivilDate => dayjs().format('YYYY-MM-DD');

/** Read as UTC, so that the device's zone cannot shift the date. */
export const formatDate = (date: CivilDate, language: Language, style: DateStyle = 'date'): string =>
  dayjs
    .utc(date)
    .locale(language)
    .format(i18n.t(`format.${style}`, { lng: language }));

/** A timestamp as a list shows it: the time today, the day this year, otherwise the whole date. */
export function formatRecency(timestamp: string, language: Language): string {
  const moment = dayjs(timestamp);
  if (moment.isSame(dayjs(), 'day')) return moment.format('HH:mm');
  return formatDate(
    moment.format('YYYY-MM-DD'),
    language,
    moment.isSame(dayjs(), 'year') ? 'dayAndMonth' : 'date',
  );
}

export const latestFirst = <Dated extends { createdAt: string }>(records: readonly Dated[]): Dated[] =>
  [...records].sort((a, b) => (a.createdAt < b.createdAt ? 1 : -1));
