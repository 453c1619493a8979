import type { IconName } from '../components/ui/Icon';
import type { common } from '../constants/locales/en';
import type { ScreenTable, Tabs } from './routes';
import { CALENDAR_STACK } from './stacks/calendar';
import { CHARTS_STACK } from './stacks/charts';
import { CHAT_STACK } from './stacks/chat';
import { HOME_STACK } from './stacks/home';
import { LIBRARY_STACK } from './stacks/library';

interface TabEntry {
  name: keyof Tabs;
  label: keyof typeof common.tabs;
  icon: IconName;
  screens: ScreenTable;
}

export const TAB_TABLE: TabEntry[] = [
  { name: 'HomeTab', label: 'home', icon: 'home', screens: HOME_STACK },
  { name: 'GuideTab', label: 'chat', icon: 'message-circle', screens: CHAT_STACK },
  { name: 'ChartsTab', label: 'charts', icon: 'grid', screens: CHARTS_STACK },
  { name: 'CalendarTab', label: 'calendar', icon: 'calendar', screens: CALENDAR_STACK },
  { name: 'LibraryTab', label: 'library', icon: 'book-open', screens: LIBRARY_STACK },
];
