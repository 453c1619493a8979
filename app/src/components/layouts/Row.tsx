import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { SPACE } from '../../constants/theme';

export function Row({ wraps, style, ...view }: ViewProps & { wraps?: boolean }): ReactElement {
  return <View {...view} style={[styles.row, wraps && styles.wraps, style]} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', columnGap: SPACE.sm },
  wraps: { flexWrap: 'wrap' },
});
