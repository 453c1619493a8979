import type { PayloadOf } from '@astrology/contract/chart';
import { JINKOU_POSITIONS, castJinkou, type JinkouPosition } from '@astrology/engine/jinkou';
import { figureTerm, generalTerm, jinkouTerm } from '@astrology/guide/systems';
import { signName, solarTermName } from '@astrology/guide/terms';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../../constants/theme';
import { FactList } from '../FactList';
import { AskCell } from '../grid/AskCell';
import { BoardGrid, BoardRow, BoardText } from '../grid/BoardGrid';
import { BoardTerm } from '../grid/BoardTerm';
import { SignGlyph } from '../SignGlyph';
import { useChartWords } from '../useChartWords';

export function JinkouBoard({ cast }: { cast: PayloadOf<'jinkou'> }): ReactElement {
  const { t, label } = useChartWords();
  const { signs, general, spirit, use, movements, monthGeneral } = castJinkou(cast, cast.ground);
  const occupants: Partial<Record<JinkouPosition, string>> = {
    贵神: `${label(generalTerm(general.name).name)}\n${general.pillar}`,
    将神: `${label(jinkouTerm(spirit.name).name)}\n${spirit.pillar}`,
  };
  return (
    <>
      <BoardGrid>
        {JINKOU_POSITIONS.map((name) => (
          <BoardRow key={name}>
            <AskCell item={{ kind: 'position', name }} marked={name === use} style={styles.position}>
              <View style={styles.third}>
                <BoardTerm name={jinkouTerm(name).name} />
                {name === use && (
                  <BoardText size="label" tone="primary">
                    {label(figureTerm('用').name)}
                  </BoardText>
                )}
              </View>
              <View style={styles.third}>
                <SignGlyph sign={signs[name]} />
              </View>
              <BoardText size="small" style={styles.third}>
                {occupants[name]}
              </BoardText>
            </AskCell>
          </BoardRow>
        ))}
      </BoardGrid>
      <FactList
        facts={[
          [t('board.term'), label(solarTermName(cast.term))],
          [t('board.monthGeneral'), label(signName(monthGeneral))],
          [t('jinkou.movements'), label(...movements.map((movement) => jinkouTerm(movement).name))],
        ]}
      />
    </>
  );
}

const styles = StyleSheet.create({
  position: { flexDirection: 'row', paddingVertical: SPACE.sm },
  third: { flex: 1 },
});
