import { PILLAR_POSITIONS, type FourPillars } from '@astrology/engine/ganzhi';
import { POSITION_NAMES, pillarName } from '@astrology/guide/terms';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useLanguage } from '../../../helpers/i18n';
import { AskCell } from '../grid/AskCell';
import { BoardGrid, BoardRow, BoardText } from '../grid/BoardGrid';

/** The moment of a cast. */
export function CastPillars({ pillars }: { pillars: FourPillars }): ReactElement {
  const language = useLanguage();
  return (
    <BoardGrid>
      <BoardRow>
        {PILLAR_POSITIONS.map((position) => (
          <AskCell key={position} item={{ kind: 'castPillar', position }} style={styles.pillar}>
            <BoardText tone="muted">{POSITION_NAMES[position][language]}</BoardText>
            <BoardText serif size="title">
              {pillars[position]}
            </BoardText>
            {language === 'en' && <BoardText>{pillarName(pillars[position]).en}</BoardText>}
          </AskCell>
        ))}
      </BoardRow>
    </BoardGrid>
  );
}

const styles = StyleSheet.create({ pillar: { justifyContent: 'flex-start' } });
