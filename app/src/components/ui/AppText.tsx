import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import { TYPE, themedStyles, useAppTheme, type Tone, type TypeSize } from '../../constants/theme';

export interface AppTextProps extends TextProps {
  size?: TypeSize;
  tone?: Tone;
  serif?: boolean;
  centered?: boolean;
}

export function AppText({
  size = 'body',
  tone = 'text',
  serif,
  centered,
  style,
  ...text
}: AppTextProps): ReactElement {
  const { serifFamily } = useAppTheme();
  const tones = useTones();
  return (
    <Text
      {...text}
      style={[
        sizes[size],
        tones[tone],
        // The serif face has one weight, and Android drops a face that lacks the weight asked for.
        serif && { fontFamily: serifFamily, fontWeight: '400' },
        centered && styles.centered,
        style,
      ]}
    />
  );
}

const sizes = StyleSheet.create(TYPE);
const styles = StyleSheet.create({ centered: { textAlign: 'center' } });
const useTones = themedStyles((palette) =>
  Object.fromEntries(Object.entries(palette).map(([tone, color]) => [tone, { color }])),
);
