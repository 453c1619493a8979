import type { ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { RootNavigator } from './src/navigation/RootNavigator';
import { Appearance } from './src/screens/shell/Appearance';
import { NoticeBar } from './src/screens/shell/NoticeBar';
import { AppStoresProvider } from './src/store/AppStoresProvider';

export function App(): ReactElement {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <AppStoresProvider>
          <Appearance>
            <RootNavigator />
            <NoticeBar />
          </Appearance>
        </AppStoresProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
