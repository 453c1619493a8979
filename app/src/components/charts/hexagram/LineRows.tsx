import type { LineValue } from '@astrology/engine/hexagram';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../../constants/theme';
import { AskCell } from '../grid/AskCell';
import { BoardRow, BoardText } from '../grid/BoardGrid';
import { LineBar } from './LineBar';

const MOVING_MARKS: Partial<Record<LineValue, string>> = { 6: '× 6', 9: '○ 9' };

interface LineRowsProps {
  lines: readonly LineValue[];
  /** What is written round a line, given its number. */
  notesOf: (number: number, value: LineValue) => { before: ReactNode; below?: ReactNode; after: ReactNode };
  marked?: number;
}

/** The six lines from the top down, each a row that can be asked about. */
export function LineRows({ lines, notesOf, marked }: LineRowsProps): ReactElement {
  const rows = lines.map((value, index) => {
    const number = index + 1;
    const { before, below, after } = notesOf(number, value);
    return (
      <BoardRow key={number}>
        <AskCell item={{ kind: 'line', number }} marked={number === marked} style={styles.line}>
          <View style={styles.note}>{before}</View>
          <View style={styles.middle}>
            {value in MOVING_MARKS && <BoardText tone="primary">{MOVING_MARKS[value]}</BoardText>}
            <LineBar isYang={value % 2 === 1} isMoving={value in MOVING_MARKS} />
            {below}
          </View>
          <View style={styles.note}>{after}</View>
        </AskCell>
      </BoardRow>
    );
  });
  return <>{rows.reverse()}</>;
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', gap: SPACE.xs },
  note: { flex: 1 },
  middle: { alignItems: 'center', gap: 2 },
});
