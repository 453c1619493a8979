import type { Language } from '@astrology/contract/primitives';
import { weekdayName } from '@astrology/guide/terms';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLanguage } from '../../helpers/i18n';
import { AppText } from '../ui/AppText';

/** 0 is Sunday. */
export const FIRST_WEEKDAY: Record<Language, number> = { en: 0, zh: 1 };
/** Seven columns leave little room for large text; each cell's label carries it in full. */
export const CELL_TEXT = { maxFontSizeMultiplier: 1.2, numberOfLines: 1, centered: true };

const COLUMNS = [0, 1, 2, 3, 4, 5, 6];

/** Cells in rows of seven under the names of the weekdays. A null cell is left blank. */
export function WeekGrid({ cells }: { cells: readonly ReactNode[] }): ReactElement {
  const language = useLanguage();
  const weeks = Array.from({ length: Math.ceil(cells.length / 7) }, (_, week) =>
    cells.slice(7 * week, 7 * week + 7),
  );
  const names = COLUMNS.map((column) => (
    <AppText key={column} {...CELL_TEXT} size="caption" tone="muted">
      {weekdayName(FIRST_WEEKDAY[language] + column)[language].slice(0, 3)}
    </AppText>
  ));
  return (
    <View>
      {[names, ...weeks.filter((week) => week.some(Boolean))].map((week, row) => (
        <View key={row} style={styles.week}>
          {COLUMNS.map((column) => (
            <View key={column} style={styles.cell}>
              {week[column]}
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ week: { flexDirection: 'row' }, cell: { flex: 1, padding: 1 } });
