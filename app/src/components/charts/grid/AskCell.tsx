import type { ChartItem } from '@astrology/contract/chart';
import { itemName } from '@astrology/guide/systems';
import { createContext, use, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet, Text, type StyleProp, type ViewStyle } from 'react-native';
import { useLanguage } from '../../../helpers/i18n';
import { Tappable } from '../../ui/Tappable';
import { useGridStyles } from './BoardGrid';

export const AskContext = createContext<((item: ChartItem) => void) | null>(null);

interface AskCellProps extends PropsWithChildren {
  item: ChartItem;
  marked?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** A cell that opens Ask AI. Its name is unseen text, since a label would hide its contents from a screen reader. */
export function AskCell({ item, marked, style, children }: AskCellProps): ReactElement {
  const grid = useGridStyles();
  const ask = use(AskContext);
  return (
    <Tappable onPress={() => ask?.(item)} style={[grid.cell, marked && grid.marked, style]}>
      <Text style={styles.unseen}>{itemName(item)[useLanguage()]}</Text>
      {children}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  unseen: { position: 'absolute', width: 1, height: 1, overflow: 'hidden', color: 'transparent' },
});
