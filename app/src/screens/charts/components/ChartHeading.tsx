import type { Chart, ChartFacts } from '@astrology/contract/chart';
import { dateOfEpochDay, epochDayAt } from '@astrology/engine/civil';
import type { SolarStamp } from '@astrology/guide/systems';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { clockOf, solarTimeLine } from '../../../components/charts/solarTimeLine';
import { useChartWords } from '../../../components/charts/useChartWords';
import { AppText } from '../../../components/ui/AppText';
import { formatDate } from '../../../helpers/dates';

export type ShownChart = ChartFacts & SolarStamp & Pick<Chart, 'title' | 'personId'>;

export function ChartHeading({ chart }: { chart: ShownChart }): ReactElement {
  const { t, language } = useChartWords();
  const date = formatDate(dateOfEpochDay(epochDayAt(clockOf(chart))), language);
  const lacksHour = chart.system === 'bazi' && chart.payload.pillars.hour === null;
  return (
    <View>
      <AppText selectable role="heading" size="heading">
        {'method' in chart.payload ? (chart.question ?? chart.title) : chart.title}
      </AppText>
      <AppText size="small" tone="muted">
        {'method' in chart.payload
          ? t(`detail.cast.${chart.payload.method}`, { date })
          : t('detail.born', { date })}
      </AppText>
      <AppText size="small" tone="muted">
        {lacksHour ? t('bazi.threePillars') : solarTimeLine(chart, t)}
      </AppText>
    </View>
  );
}
