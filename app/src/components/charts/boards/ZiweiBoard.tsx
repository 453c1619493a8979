import { pillarOfYear } from '@astrology/engine/ganzhi';
import {
  BRIGHTNESSES,
  TRANSFORMATIONS,
  isMajorStar,
  isMaleficStar,
  palaceOn,
  transformationOf,
} from '@astrology/engine/ziwei';
import type { ZiweiChart, ZiweiPalace, ZiweiStar } from '@astrology/engine/ziwei';
import { palaceTerm, ziweiTerm } from '@astrology/guide/systems';
import { pillarName } from '@astrology/guide/terms';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE, type Tone } from '../../../constants/theme';
import { useLanguage } from '../../../helpers/i18n';
import { AskCell } from '../grid/AskCell';
import { BoardGrid, BoardText } from '../grid/BoardGrid';
import { BoardKey } from '../grid/BoardKey';
import { BranchRing } from '../grid/BranchRing';
import { useChartWords } from '../useChartWords';

function toneOf(star: ZiweiStar): Tone {
  if (isMajorStar(star)) return 'primary';
  return isMaleficStar(star) ? 'caution' : 'text';
}

function Palace({ palace, lunarYear }: { palace: ZiweiPalace; lunarYear: number }): ReactElement {
  const language = useLanguage();
  const { name, stem, branch, stars, decadeFrom } = palace;
  return (
    <AskCell item={{ kind: 'ziweiPalace', name }} marked={name === '命宫'} style={styles.palace}>
      <View>
        {stars.map((star) => {
          const transformation = transformationOf(star.name, lunarYear);
          return (
            <BoardText
              key={star.name}
              tone={toneOf(star)}
              size={language === 'zh' && isMajorStar(star) ? 'label' : 'caption'}
            >
              {language === 'en' && `${ziweiTerm(star.name).name.en}\n`}
              {star.name}
              {star.brightness && <BoardText tone="muted"> {star.brightness}</BoardText>}
              {transformation && (
                <BoardText tone={transformation === '忌' ? 'danger' : 'good'}> {transformation}</BoardText>
              )}
            </BoardText>
          );
        })}
      </View>
      <View>
        <BoardText size="label">{language === 'zh' ? name : palaceTerm(name).name.en}</BoardText>
        <BoardText tone="muted">{`${stem}${branch}\n${decadeFrom}–${decadeFrom + 9}`}</BoardText>
      </View>
    </AskCell>
  );
}

export function ZiweiBoard({ chart }: { chart: ZiweiChart }): ReactElement {
  const { t, label } = useChartWords();
  const facts = [
    [t('ziwei.year'), label(pillarName(pillarOfYear(chart.lunarYear)))],
    [t('ziwei.bureau'), label(ziweiTerm(chart.bureau).name)],
    [t('ziwei.body'), label(palaceTerm(palaceOn(chart, chart.bodyBranch).name).name)],
  ];
  const brightness = label(...BRIGHTNESSES.map((level) => ziweiTerm(level).name));
  const transformations = label(...TRANSFORMATIONS.map((turn) => ziweiTerm(turn).name));
  return (
    <>
      <BoardGrid>
        <BranchRing
          cellOf={(branch) => <Palace palace={palaceOn(chart, branch)} lunarYear={chart.lunarYear} />}
        >
          {facts.map(([name, value]) => (
            <View key={name}>
              <BoardText tone="muted">{name}</BoardText>
              <BoardText size="small">{value}</BoardText>
            </View>
          ))}
        </BranchRing>
      </BoardGrid>
      <BoardKey text={t('ziwei.key', { brightness, transformations })} />
    </>
  );
}

const styles = StyleSheet.create({
  palace: { minHeight: 120, justifyContent: 'space-between', gap: SPACE.sm },
});
