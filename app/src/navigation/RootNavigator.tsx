import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useAppTheme } from '../constants/theme';
import { ROOT_SCREENS } from './rootScreens';
import { ScreenStack } from './ScreenStack';

export function RootNavigator(): ReactElement {
  const { dark } = useAppTheme();
  return (
    <NavigationContainer theme={dark ? DarkTheme : DefaultTheme} documentTitle={{ enabled: false }}>
      <ScreenStack screens={ROOT_SCREENS} />
    </NavigationContainer>
  );
}
