import { FIRST_YEAR, LAST_YEAR } from '@astrology/engine/calendar';
import { isInCalendar } from '@astrology/engine/dates';
import { i18n } from '../i18n';
import { typedDateSchema } from './date';

/** A typed date that the calendar's tables cover. */
export const calendarDateSchema = typedDateSchema.refine(isInCalendar, {
  error: () => i18n.t('range.outside', { ns: 'calendar', first: FIRST_YEAR, last: LAST_YEAR }),
  abort: true,
});
