import type { Branch } from '@astrology/engine/ganzhi';
import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../../constants/theme';
import { BoardCell, BoardRow } from './BoardGrid';

/** The twelve branches round a square, with 巳 at the top left and the children in the middle. */
export function BranchRing({
  cellOf,
  children,
}: PropsWithChildren<{ cellOf: (branch: Branch) => ReactElement }>): ReactElement {
  const across = (branches: Branch[]): ReactElement => (
    <BoardRow>
      {branches.map((branch) => (
        <BoardRow key={branch} style={styles.quarter}>
          {cellOf(branch)}
        </BoardRow>
      ))}
    </BoardRow>
  );
  const down = (branches: Branch[]): ReactElement => (
    <View style={styles.quarter}>
      {branches.map((branch) => (
        <BoardRow key={branch} style={styles.side}>
          {cellOf(branch)}
        </BoardRow>
      ))}
    </View>
  );
  return (
    <>
      {across(['巳', '午', '未', '申'])}
      <BoardRow>
        {down(['辰', '卯'])}
        <BoardCell style={styles.middle}>{children}</BoardCell>
        {down(['酉', '戌'])}
      </BoardRow>
      {across(['寅', '丑', '子', '亥'])}
    </>
  );
}

const styles = StyleSheet.create({
  quarter: { width: '25%' },
  side: { flexGrow: 1 },
  middle: { gap: SPACE.md, paddingHorizontal: SPACE.md },
});
