import { yearOf } from '@astrology/engine/civil';
import type { LuoshuNumber } from '@astrology/engine/divination';
import {
  castFlyingStar,
  mountainNear,
  palaceOfMountain,
  type FlyingStarChart,
} from '@astrology/engine/fengshui';
import { cyclic } from '@astrology/engine/ganzhi';
import {
  DIRECTION_NAMES,
  housePatternTerm,
  mountainName,
  readHousePalace,
  readHousePattern,
} from '@astrology/guide/systems';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { FactList } from '../../../components/charts/FactList';
import { BoardCell, BoardRow, BoardText, useGridStyles } from '../../../components/charts/grid/BoardGrid';
import { BoardKey } from '../../../components/charts/grid/BoardKey';
import { LuoshuGrid } from '../../../components/charts/grid/LuoshuGrid';
import { useChartWords } from '../../../components/charts/useChartWords';
import { Section } from '../../../components/layouts/Section';
import { AppText } from '../../../components/ui/AppText';
import { Callout } from '../../../components/ui/Callout';
import { Card } from '../../../components/ui/Card';
import { SPACE } from '../../../constants/theme';
import { localToday } from '../../../helpers/dates';

const SIDES = ['facing', 'sitting'] as const;

function Palace({ chart, number }: { chart: FlyingStarChart; number: LuoshuNumber }): ReactElement {
  const { t, language } = useChartWords();
  const grid = useGridStyles();
  const { mountain, water, base } = cyclic(chart.palaces, number - 1);
  const side = SIDES.find((each) => palaceOfMountain(chart[each]) === number);
  return (
    <BoardCell style={[styles.palace, side && grid.marked]}>
      <BoardText tone="muted">{DIRECTION_NAMES[number][language]}</BoardText>
      <BoardRow style={styles.stars}>
        {[mountain, water].map((star, index) => (
          <BoardText key={index} size="title" tone={star === chart.period ? 'primary' : 'text'}>
            {star}
          </BoardText>
        ))}
      </BoardRow>
      <BoardText size="small" tone="muted">
        {base}
      </BoardText>
      {side && <BoardText tone="primary">{t(`house.${side}`)}</BoardText>}
    </BoardCell>
  );
}

export function HouseChart({ degrees, year }: { degrees: number; year: number }): ReactElement {
  const { t, language, label } = useChartWords();
  const chart = castFlyingStar(year, degrees);
  const neighbour = mountainNear(degrees);
  const thisYear = yearOf(localToday());
  return (
    <>
      {neighbour && (
        <Callout tone="caution" text={t('house.nearEdge', { mountain: label(mountainName(neighbour)) })} />
      )}
      <Section title={t('house.chart')}>
        <LuoshuGrid cellOf={(number) => <Palace chart={chart} number={number} />} />
        <BoardKey text={t('house.key')} />
      </Section>
      <FactList
        facts={[
          [t('house.period'), String(chart.period)],
          [t('house.facing'), label(mountainName(chart.facing))],
          [t('house.sitting'), label(mountainName(chart.sitting))],
        ]}
      />
      <Section title={label(housePatternTerm(chart.pattern).name)}>
        <AppText size="small">{readHousePattern(chart.pattern)[language]}</AppText>
      </Section>
      <Section title={t('house.palaces')}>
        <Card>
          {chart.palaces.map((palace) => (
            <View key={palace.number}>
              <AppText size="label">{DIRECTION_NAMES[palace.number][language]}</AppText>
              <AppText size="small" tone="muted">
                {readHousePalace(palace, thisYear)[language]}
              </AppText>
            </View>
          ))}
        </Card>
      </Section>
    </>
  );
}

const styles = StyleSheet.create({
  palace: { minHeight: 100, justifyContent: 'flex-start', paddingVertical: SPACE.sm },
  stars: { gap: SPACE.xxl },
});
