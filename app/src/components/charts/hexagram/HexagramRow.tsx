import type { Figure, Hexagram } from '@astrology/engine/hexagram';
import { hexagramTerm } from '@astrology/guide/systems';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../../constants/theme';
import { AskCell } from '../grid/AskCell';
import { BoardRow, BoardText } from '../grid/BoardGrid';
import { useChartWords } from '../useChartWords';
import { LineBar } from './LineBar';

const ROLES = ['primary', 'mutual', 'changed'] as const;

/** The figure's hexagrams side by side. */
export function HexagramRow({ figure }: { figure: Figure & { mutual?: Hexagram } }): ReactElement {
  const { t, language } = useChartWords();
  return (
    <BoardRow>
      {ROLES.map((role) => {
        const hexagram = figure[role];
        return (
          hexagram && (
            <AskCell key={role} item={{ kind: 'hexagram', role }} style={styles.hexagram}>
              <BoardText tone="muted">{t(`hexagram.roles.${role}`)}</BoardText>
              <View style={styles.lines}>
                {hexagram.lines.map((isYang, index) => (
                  <LineBar
                    key={index}
                    isYang={isYang}
                    isMoving={role !== 'mutual' && figure.moving.includes(index + 1)}
                  />
                ))}
              </View>
              {language === 'en' && <BoardText size="label">{hexagramTerm(hexagram).name.en}</BoardText>}
              <BoardText serif size="body">
                {hexagram.fullName}
              </BoardText>
              <BoardText tone="muted">{t('hexagram.number', { number: hexagram.number })}</BoardText>
            </AskCell>
          )
        );
      })}
    </BoardRow>
  );
}

const styles = StyleSheet.create({
  hexagram: { justifyContent: 'flex-start', paddingVertical: SPACE.md },
  lines: { flexDirection: 'column-reverse', gap: SPACE.xs, marginVertical: SPACE.sm },
});
