import type { ChatOpening } from '@astrology/contract/conversation';
import type { ChartSystem } from '@astrology/contract/chart';
import type { DatePick } from '@astrology/contract/dates';
import type { ReaderTarget } from '@astrology/contract/library';
import type { Person } from '@astrology/contract/person';
import type { PremiumFeature } from '@astrology/contract/plans';
import type { CivilDate } from '@astrology/engine/civil';
import { useNavigation, useRoute, type NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';

/** Screens inside a tab's own stack, with the tab bar showing. */
export type TabScreens = {
  Home: undefined;
  Archive: undefined;
  Conversations: undefined;
  Charts: undefined;
  Calendar: { date?: CivilDate } | undefined;
  Library: undefined;
  Category: { categoryId: string };
};

export type Tabs = Record<
  'HomeTab' | 'GuideTab' | 'ChartsTab' | 'CalendarTab' | 'LibraryTab',
  NavigatorScreenParams<TabScreens> | undefined
>;

/** Screens over the tabs, which any screen can open. */
export type RootScreens = {
  Tabs: NavigatorScreenParams<Tabs> | undefined;
  Settings: undefined;
  Paywall: { feature?: PremiumFeature } | undefined;
  Person: { personId: string };
  /** An id that is not in the archive yet adds a person under that id. */
  PersonEditor: {
    personId?: string;
    prefill?: Partial<Pick<Person, 'name' | 'relationship' | 'gender' | 'aliases'>>;
  };
  Conversation: { conversationId?: string; opening?: ChatOpening };
  Memory: undefined;
  NewChart: { system?: ChartSystem; personId?: string };
  ChartDetail: { chartId: string };
  /** A person's BaZi as it stands now, saved or not. */
  NatalChart: { personId: string };
  FengShui: undefined;
  Day: { date: CivilDate };
  DateSelection: Partial<Omit<DatePick, 'id' | 'results'>>;
  DateResults: { pickId: string } | { query: Omit<DatePick, 'id' | 'results'> };
  MultiReading: { conversationId?: string; question?: string; personId?: string };
  MultiResult: { readingId: string };
  Compatibility: { personId?: string };
  CompatibilityResult: { resultId: string };
  Rectification: { personId?: string };
  HourCandidates: { personId: string };
  Reader: ReaderTarget;
};

export type AppRoutes = TabScreens & RootScreens;
export type ScreenTable = Partial<Record<keyof AppRoutes, ComponentType>>;

export const useAppNavigation = (): NativeStackNavigationProp<AppRoutes> =>
  useNavigation<NativeStackNavigationProp<AppRoutes>>();

export const useRouteParams = <Name extends keyof AppRoutes>(): AppRoutes[Name] =>
  useRoute().params as AppRoutes[Name];
