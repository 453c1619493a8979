import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { SIZE, SPACE, themedStyles } from '../../../constants/theme';
import { AppText, type AppTextProps } from '../../ui/AppText';
import { Card } from '../../ui/Card';

/** A board's columns cannot widen, so its text grows only this far with the system's setting. */
const LARGEST_TEXT = 1.3;

export function BoardGrid({ children }: PropsWithChildren): ReactElement {
  return (
    <Card flush>
      <View style={useGridStyles().grid}>{children}</View>
    </Card>
  );
}

export function BoardRow({ style, ...view }: ViewProps): ReactElement {
  return <View {...view} style={[useGridStyles().row, style]} />;
}

export function BoardCell({ style, ...view }: ViewProps): ReactElement {
  return <View {...view} style={[useGridStyles().cell, style]} />;
}

export function BoardText(text: AppTextProps): ReactElement {
  return <AppText size="caption" centered maxFontSizeMultiplier={LARGEST_TEXT} {...text} />;
}

/** Names the rows under it. */
export function BoardBand({ title }: { title: string }): ReactElement {
  return (
    <BoardText tone="muted" style={useGridStyles().band}>
      {title}
    </BoardText>
  );
}

export const useGridStyles = themedStyles((palette) => ({
  // Tucks the outer cells' rules under the card's own border.
  grid: { marginRight: -StyleSheet.hairlineWidth, marginBottom: -StyleSheet.hairlineWidth },
  row: { flexDirection: 'row' },
  cell: {
    flex: 1,
    minHeight: SIZE.touch,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 2,
    paddingVertical: SPACE.xs,
    borderRightWidth: StyleSheet.hairlineWidth,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderColor: palette.border,
  },
  marked: { backgroundColor: palette.primarySoft },
  band: { paddingVertical: 2, backgroundColor: palette.fill },
}));
