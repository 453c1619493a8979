import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import type { ScreenTable } from './routes';

const Stack = createNativeStackNavigator();

/** A stack that opens on the table's first screen. Each screen draws its own header. */
export function ScreenStack({ screens }: { screens: ScreenTable }): ReactElement {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      {Object.entries(screens).map(([name, component]) => (
        <Stack.Screen key={name} name={name} component={component} />
      ))}
    </Stack.Navigator>
  );
}
