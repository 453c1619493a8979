import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import { TYPE, useAppTheme, type Tone, type TypeSize } from '../../constants/theme';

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
  const { palette, serifFamily } = useAppTheme();
  return (
    <Text
      {...text}
      style={[
        sizes[size],
        { color: palette[tone] },
        // The serif face has one weight, and Android drops a face that lacks the weight asked for.
        serif && { fontFamily: serifFamily, fontWeight: '400' },
        centered && { textAlign: 'center' },
        style,
      ]}
    />
  );
}

const sizes = StyleSheet.create(TYPE);
