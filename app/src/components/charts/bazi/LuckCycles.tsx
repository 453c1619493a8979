import type { BaziPlace } from '@astrology/contract/chart';
import { analyseChart, judgePeriod, type PeriodScale, type PeriodVerdict } from '@astrology/engine/analysis';
import {
  findInteractions,
  luckCycleOn,
  placedPillars,
  solarMonthsOf,
  type BaziChart,
  type PlacedPillar,
} from '@astrology/engine/bazi';
import { LAST_YEAR, monthPillarOf, solarYearOf, termOfDay } from '@astrology/engine/calendar';
import { dateOfEpochDay, epochDayOf, yearOf, type CivilDate } from '@astrology/engine/civil';
import { cyclic, pillarOfYear, type Pillar } from '@astrology/engine/ganzhi';
import { useState, type ReactElement } from 'react';
import { formatDate } from '../../../helpers/dates';
import { Section } from '../../layouts/Section';
import { BoardKey } from '../grid/BoardKey';
import { useChartWords } from '../useChartWords';
import { InteractionList } from './InteractionList';
import { PeriodStrip } from './PeriodStrip';
import { PillarGrid } from './PillarGrid';

/** A decade begins and ends in mid-year, so it touches eleven years. */
function yearsFrom(start: CivilDate): number[] {
  const first = solarYearOf(termOfDay(epochDayOf(start)));
  return Array.from({ length: 11 }, (_, index) => first + index).filter((year) => year <= LAST_YEAR);
}

/** Today's places in the three strips, or the first of each before the cycles begin. */
function selectionOn({ luck }: BaziChart, today: CivilDate): Record<'decade' | 'year' | 'month', number> {
  const cycle = luckCycleOn(luck, today);
  if (!cycle) return { decade: 0, year: 0, month: 0 };
  const term = termOfDay(epochDayOf(today));
  return {
    decade: luck.cycles.indexOf(cycle),
    year: yearsFrom(cycle.startDate).indexOf(solarYearOf(term)),
    month: solarMonthsOf(solarYearOf(term)).findIndex(({ pillar }) => pillar === monthPillarOf(term)),
  };
}

/** Decades, the years of the chosen decade and the months of the chosen year. */
export function LuckCycles({ chart, today }: { chart: BaziChart; today: CivilDate }): ReactElement {
  const { t, language } = useChartWords();
  const [selection, select] = useState(() => selectionOn(chart, today));
  const cycles = chart.luck.cycles.filter(({ startDate }) => yearOf(startDate) <= LAST_YEAR);
  const cycle = cyclic(cycles, selection.decade);
  const years = yearsFrom(cycle.startDate);
  const year = cyclic(years, selection.year);
  const months = solarMonthsOf(year);
  const chosen: PlacedPillar<BaziPlace>[] = [
    { place: 'decade', pillar: cycle.pillar },
    { place: 'annual', pillar: pillarOfYear(year) },
    { place: 'monthly', pillar: cyclic(months, selection.month).pillar },
  ];
  const stirred = findInteractions<BaziPlace>([...chosen, ...placedPillars(chart.pillars)]).filter(
    ({ places }) => chosen.some(({ place }) => places.includes(place)),
  );

  const analysis = analyseChart(chart);
  const period = (
    scale: PeriodScale,
    pillar: Pillar,
    ...captions: string[]
  ): { pillar: Pillar; captions: string[]; verdict: PeriodVerdict } => ({
    pillar,
    captions,
    verdict: judgePeriod(analysis, pillar, scale, scale === 'year' ? cycle.pillar : null).verdict,
  });
  return (
    <>
      <BoardKey
        text={t(`bazi.starts.${chart.luck.direction}`, {
          date: formatDate(cyclic(cycles, 0).startDate, language),
        })}
      />
      <PeriodStrip
        title={t('bazi.decades')}
        periods={cycles.map(({ pillar, startDate, startAge }) =>
          period('decade', pillar, String(yearOf(startDate)), t('bazi.age', { age: Math.floor(startAge) })),
        )}
        selected={selection.decade}
        onSelect={(decade) => select({ decade, year: 0, month: 0 })}
      />
      <PeriodStrip
        key={cycle.pillar}
        title={t('bazi.years')}
        periods={years.map((each) => period('year', pillarOfYear(each), String(each)))}
        selected={selection.year}
        onSelect={(index) => select({ ...selection, year: index, month: 0 })}
      />
      <PeriodStrip
        key={year}
        title={t('bazi.months')}
        periods={months.map(({ pillar, opens }) =>
          period('month', pillar, formatDate(dateOfEpochDay(opens.day), language, 'dayAndMonth')),
        )}
        selected={selection.month}
        onSelect={(month) => select({ ...selection, month })}
      />
      <PillarGrid placed={chosen} dayPillar={chart.pillars.day} />
      <Section title={t('bazi.stirred')}>
        <InteractionList interactions={stirred} />
      </Section>
    </>
  );
}
