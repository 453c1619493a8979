import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { AfterFirstFrame } from '../components/layouts/AfterFirstFrame';
import { useAppTheme } from '../constants/theme';
import type { ScreenTable } from './routes';

const Stack = createNativeStackNavigator();

/** These open the app, or begin by loading. Any other screen starts to slide in while it is being drawn. */
const DRAWN_AT_ONCE: readonly string[] = [
  'Tabs',
  'Home',
  'ChartDetail',
  'Reader',
] satisfies (keyof ScreenTable)[];

/** A stack that opens on the table's first screen. Each screen draws its own header. */
export function ScreenStack({ screens }: { screens: ScreenTable }): ReactElement {
  const { palette } = useAppTheme();
  return (
    <Stack.Navigator
      screenOptions={{ headerShown: false, contentStyle: { backgroundColor: palette.ground } }}
      screenLayout={({ route, children }) =>
        DRAWN_AT_ONCE.includes(route.name) ? children : <AfterFirstFrame>{children}</AfterFirstFrame>
      }
    >
      {Object.entries(screens).map(([name, component]) => (
        <Stack.Screen key={name} name={name} component={component} />
      ))}
    </Stack.Navigator>
  );
}
