import type { ScreenTable } from './routes';
import { ACCOUNT_SCREENS } from './stacks/account';
import { CALENDAR_SCREENS } from './stacks/calendar';
import { CHARTS_SCREENS } from './stacks/charts';
import { CHAT_SCREENS } from './stacks/chat';
import { HOME_SCREENS } from './stacks/home';
import { LIBRARY_SCREENS } from './stacks/library';
import { READINGS_SCREENS } from './stacks/readings';
import { TabNavigator } from './TabNavigator';

export const ROOT_SCREENS: ScreenTable = {
  Tabs: TabNavigator,
  ...ACCOUNT_SCREENS,
  ...HOME_SCREENS,
  ...CHAT_SCREENS,
  ...CHARTS_SCREENS,
  ...CALENDAR_SCREENS,
  ...READINGS_SCREENS,
  ...LIBRARY_SCREENS,
};
