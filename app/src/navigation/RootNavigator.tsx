import { DarkTheme, DefaultTheme, NavigationContainer, type InitialState } from '@react-navigation/native';
import { maybeCompleteAuthSession } from 'expo-web-browser';
import { observer } from 'mobx-react-lite';
import { useRef } from 'react';
import { Screen } from '../components/layouts/Screen';
import { useAppTheme } from '../constants/theme';
import { FirstPull } from '../screens/account/FirstPull';
import { Welcome } from '../screens/account/Welcome';
import { Onboarding } from '../screens/people/Onboarding';
import { useAppStores } from '../store/AppStoresProvider';
import { AccountContext, useOptionalAccount } from '../store/useAccount';
import { ROOT_SCREENS } from './rootScreens';
import { ScreenStack } from './ScreenStack';

// On the web, sign-in returns to this app in a pop-up, which hands the code to its opener here.
maybeCompleteAuthSession();

const GUEST_START: InitialState = {
  routes: [{ name: 'Tabs', state: { routes: [{ name: 'CalendarTab' }] } }],
};

const Inside = observer(function Inside() {
  const { dark } = useAppTheme();
  const account = useOptionalAccount();
  // Outlives the first pull and Onboarding, so that a guest who signs in lands where they were going.
  const place = useRef(account ? undefined : GUEST_START);

  if (account && !account.records.people.list.some((person) => person.isSelf)) {
    return account.sync.hasPulled ? <Onboarding /> : <FirstPull />;
  }
  return (
    <NavigationContainer
      theme={dark ? DarkTheme : DefaultTheme}
      documentTitle={{ enabled: false }}
      initialState={place.current}
      onStateChange={(state) => (place.current = state)}
    >
      <ScreenStack screens={ROOT_SCREENS} />
    </NavigationContainer>
  );
});

export const RootNavigator = observer(function RootNavigator() {
  const { state, account } = useAppStores().session;
  if (state.stage === 'changing') return <Screen scrolls={false} />;
  if (state.stage === 'signedOut') return <Welcome reason={state.reason} />;
  return (
    <AccountContext value={account}>
      <Inside />
    </AccountContext>
  );
});
