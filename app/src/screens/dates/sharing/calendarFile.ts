import type { Language } from '@astrology/contract/primitives';
import { addDays } from '@astrology/engine/civil';
import { getRandomValues, randomUUID } from 'expo-crypto';
import { ICalCalendar, ICalEventStatus, type ICalEventData } from 'ical-generator';
import { i18n } from '../../../helpers/i18n';
import type { DateSearch } from '../../../store/DateSearch';
import { dayLines, headingOf } from './report';

// ical-generator calls the global `crypto.randomUUID`, which Hermes does not have.
globalThis.crypto ??= { getRandomValues, randomUUID } as Crypto;

/** All-day events, so that no calendar's zone can move one to another date. The hours are in the notes. */
export function calendarFileOf(search: DateSearch, language: Language): string {
  const events = search.chosen.map((day): ICalEventData => ({
    // A stable id makes a second import update the event instead of doubling it.
    id: `${search.purpose}-${day.date}-${search.query.personId}`,
    allDay: true,
    start: new Date(day.date),
    end: new Date(addDays(day.date, 1)),
    status: ICalEventStatus.TENTATIVE,
    summary: headingOf(search, language),
    description: dayLines(search, day, language).join('\n'),
    location: search.place?.placeName,
  }));
  const prodId = { company: i18n.t('appName', { lng: 'en' }), product: 'Dates' };
  return new ICalCalendar({ prodId, events }).toString();
}
