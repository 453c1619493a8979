import type { BaziPlace } from '@astrology/contract/chart';
import { describePillar, type PillarColumn } from '@astrology/engine/bazi';
import { elementOf, type Pillar } from '@astrology/engine/ganzhi';
import { BAZI_PLACE_NAMES } from '@astrology/guide/systems';
import { ELEMENT_NAMES, baziTermName } from '@astrology/guide/terms';
import { Fragment, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AskCell } from '../grid/AskCell';
import { BoardBand, BoardCell, BoardGrid, BoardRow, BoardText } from '../grid/BoardGrid';
import { BoardTerm } from '../grid/BoardTerm';
import { SignGlyph } from '../SignGlyph';
import { useChartWords } from '../useChartWords';

interface PillarGridProps {
  /** A null pillar is an unknown hour. */
  placed: { place: BaziPlace; pillar: Pillar | null }[];
  dayPillar: Pillar;
}

type Column = PillarColumn & { place: BaziPlace };

function HiddenStems({ place, pillar, hidden }: Column): ReactElement {
  const { language } = useChartWords();
  return (
    <BoardCell style={styles.stack}>
      {hidden.map(({ stem, god }) => {
        const element = ELEMENT_NAMES[elementOf(stem)];
        return (
          <BoardRow key={stem}>
            <AskCell item={{ kind: 'hiddenStem', place, pillar, stem }} style={styles.unruled}>
              <BoardText size="small" tone={elementOf(stem)}>
                {language === 'zh' ? stem + element.zh : `${element.en} ${stem}`}
              </BoardText>
              <BoardText tone="muted">{baziTermName(god)[language]}</BoardText>
            </AskCell>
          </BoardRow>
        );
      })}
    </BoardCell>
  );
}

export function PillarGrid({ placed, dayPillar }: PillarGridProps): ReactElement {
  const { t, language } = useChartWords();
  const columns = placed.map(
    ({ place, pillar }) => pillar && { ...describePillar(pillar, dayPillar), place },
  );
  const row = (cellOf: (column: Column) => ReactNode, unknown?: ReactNode): ReactElement => (
    <BoardRow>
      {columns.map((column, index) => (
        <Fragment key={index}>{column ? cellOf(column) : <BoardCell>{unknown}</BoardCell>}</Fragment>
      ))}
    </BoardRow>
  );
  return (
    <BoardGrid>
      <BoardRow>
        {placed.map(({ place }, index) => (
          <BoardCell key={place} style={styles.heading}>
            <BoardText size="label">{BAZI_PLACE_NAMES[place][language]}</BoardText>
            {columns[index] && (
              <BoardText tone="muted">
                {place === 'day' ? t('bazi.dayMaster') : baziTermName(columns[index].stemGod)[language]}
              </BoardText>
            )}
          </BoardCell>
        ))}
      </BoardRow>
      {row(
        ({ place, pillar, stem }) => (
          <AskCell item={{ kind: 'stem', place, pillar }} marked={place === 'day'}>
            <SignGlyph sign={stem} />
          </AskCell>
        ),
        <BoardText tone="muted">{t('bazi.hourUnknown')}</BoardText>,
      )}
      {row(({ place, pillar, branch, isVoid }) => (
        <AskCell item={{ kind: 'branch', place, pillar }} style={styles.heading}>
          <SignGlyph sign={branch} />
          {isVoid && <BoardText tone="muted">{t('board.void')}</BoardText>}
        </AskCell>
      ))}
      <BoardBand title={t('bazi.hidden')} />
      {row((column) => (
        <HiddenStems {...column} />
      ))}
      <BoardBand title={t('bazi.stage')} />
      {row(({ stage }) => (
        <BoardCell>
          <BoardTerm name={baziTermName(stage)} />
        </BoardCell>
      ))}
      <BoardBand title={t('bazi.nayin')} />
      {row(({ nayin }) => (
        <BoardCell>
          <BoardTerm name={baziTermName(nayin)} />
        </BoardCell>
      ))}
    </BoardGrid>
  );
}

const styles = StyleSheet.create({
  heading: { justifyContent: 'flex-start' },
  stack: { justifyContent: 'flex-start', alignItems: 'stretch' },
  unruled: { borderRightWidth: 0, borderBottomWidth: 0, paddingHorizontal: 0 },
});
