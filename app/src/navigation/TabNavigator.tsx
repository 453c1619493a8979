import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useMemo, type ReactElement } from 'react';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import type { ScreenTable, Tabs } from './routes';
import { ScreenStack } from './ScreenStack';
import { TabBar } from './TabBar';
import { TAB_TABLE } from './tabs';

const Tab = createBottomTabNavigator<Tabs>();

/** The tab bar already clears the home bar, so the screens above it have no bottom inset. */
function TabStack({ screens }: { screens: ScreenTable }): ReactElement {
  const insets = useSafeAreaInsets();
  const aboveTabBar = useMemo(() => ({ ...insets, bottom: 0 }), [insets]);
  return (
    <SafeAreaInsetsContext value={aboveTabBar}>
      <ScreenStack screens={screens} />
    </SafeAreaInsetsContext>
  );
}

export function TabNavigator(): ReactElement {
  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      {TAB_TABLE.map(({ name, screens }) => (
        <Tab.Screen key={name} name={name}>
          {() => <TabStack screens={screens} />}
        </Tab.Screen>
      ))}
    </Tab.Navigator>
  );
}
