import { Calendar } from '../../screens/calendar/Calendar';
import { Day } from '../../screens/calendar/Day';
import { DateResults } from '../../screens/dates/DateResults';
import { DateSelection } from '../../screens/dates/DateSelection';
import { requireAccount } from '../guards/requireAccount';
import type { ScreenTable } from '../routes';

export const CALENDAR_STACK: ScreenTable = { Calendar };

export const CALENDAR_SCREENS: ScreenTable = {
  Day,
  DateSelection: requireAccount(DateSelection),
  DateResults: requireAccount(DateResults),
};
