import Feather from '@expo/vector-icons/Feather';
import type { ReactElement } from 'react';
import type { ProviderProps } from 'react-native-paper';
import { SIZE, useAppTheme, type Tone } from '../../constants/theme';

export type IconName = keyof typeof Feather.glyphMap;

interface IconProps {
  name: IconName;
  tone?: Tone;
  size?: number;
}

export function Icon({ name, tone = 'text', size = SIZE.icon }: IconProps): ReactElement {
  return <Feather name={name} size={size} color={useAppTheme().palette[tone]} aria-hidden />;
}

/** Makes Paper's `icon` props take Feather names. */
export const PAPER_ICONS: ProviderProps['settings'] = {
  icon: ({ name, color, size }) => <Feather name={name as IconName} color={color} size={size} aria-hidden />,
};
