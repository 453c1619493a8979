import { observer } from 'mobx-react-lite';
import { useOptionalAccount } from '../../store/useAccount';
import { SavedPicks } from '../dates/components/SavedPicks';
import { CalendarView } from './Calendar.view';
import { useCalendar } from './useCalendar';

export const Calendar = observer(function Calendar() {
  const account = useOptionalAccount();
  return <CalendarView {...useCalendar()}>{account && <SavedPicks />}</CalendarView>;
});
