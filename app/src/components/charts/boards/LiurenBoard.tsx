import type { CastMoment } from '@astrology/engine/divination';
import { castLiuren } from '@astrology/engine/liuren';
import { generalTerm, itemName, liurenTerm, relativeTerm } from '@astrology/guide/systems';
import { signName, solarTermName } from '@astrology/guide/terms';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { FactList } from '../FactList';
import { AskCell } from '../grid/AskCell';
import { BoardBand, BoardGrid, BoardRow, BoardText } from '../grid/BoardGrid';
import { BoardTerm } from '../grid/BoardTerm';
import { BranchRing } from '../grid/BranchRing';
import { SignGlyph } from '../SignGlyph';
import { useChartWords } from '../useChartWords';

export function LiurenBoard({ cast }: { cast: CastMoment }): ReactElement {
  const { t, language, label } = useChartWords();
  const { transmissions, lessons, seats, method, monthGeneral, voids } = castLiuren(cast);
  return (
    <>
      <BoardGrid>
        <BoardBand title={t('liuren.transmissions')} />
        <BoardRow>
          {transmissions.map(({ stage, branch, stem, general, relative }, index) => (
            <AskCell key={stage} item={{ kind: 'transmission', number: index + 1 }}>
              <BoardText tone="muted">{t(`liuren.stages.${stage}`)}</BoardText>
              <BoardTerm name={generalTerm(general).name} />
              <SignGlyph sign={branch} />
              <BoardText>{label(relativeTerm(relative).name)}</BoardText>
              <BoardText tone="muted">{stem ? label(signName(stem)) : t('board.void')}</BoardText>
            </AskCell>
          ))}
        </BoardRow>
        <BoardBand title={t('liuren.lessons')} />
        <BoardRow style={styles.fromRight}>
          {lessons.map(({ upper, lower, general }, index) => {
            const item = { kind: 'lesson', number: index + 1 } as const;
            return (
              <AskCell key={index} item={item} style={styles.lesson}>
                <BoardText tone="muted">{itemName(item)[language]}</BoardText>
                <BoardTerm name={generalTerm(general).name} />
                <SignGlyph sign={upper} size="title" />
                <SignGlyph sign={lower} size="title" />
              </AskCell>
            );
          })}
        </BoardRow>
      </BoardGrid>
      <BoardGrid>
        <BranchRing
          cellOf={(branch) => (
            <AskCell item={{ kind: 'seat', branch }} marked={seats[branch].heaven === monthGeneral}>
              <BoardTerm name={generalTerm(seats[branch].general).name} />
              <BoardText serif size="title">
                {seats[branch].heaven}
              </BoardText>
              <BoardText tone="muted">{label(signName(branch))}</BoardText>
            </AskCell>
          )}
        >
          <BoardText size="label">{t('liuren.plates')}</BoardText>
          <BoardText tone="muted">{t('liuren.key')}</BoardText>
        </BranchRing>
      </BoardGrid>
      <FactList
        facts={[
          [t('board.term'), label(solarTermName(cast.term))],
          [t('board.monthGeneral'), label(signName(monthGeneral))],
          [t('liuren.method'), label(liurenTerm(method).name)],
          [t('board.voidBranches'), label(...voids.map(signName))],
        ]}
      />
    </>
  );
}

const styles = StyleSheet.create({
  fromRight: { flexDirection: 'row-reverse' },
  lesson: { justifyContent: 'flex-start' },
});
