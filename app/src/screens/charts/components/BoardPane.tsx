import { isNatalSystem, type ChartFacts } from '@astrology/contract/chart';
import { REFERRAL_LINES } from '@astrology/guide/safety';
import { SCHOOLS, readChart } from '@astrology/guide/systems';
import type { ReactElement } from 'react';
import { CastPillars } from '../../../components/charts/boards/CastPillars';
import { ChartBoard } from '../../../components/charts/ChartBoard';
import { BoardKey } from '../../../components/charts/grid/BoardKey';
import { ReadingSummary } from '../../../components/charts/ReadingSummary';
import { useChartWords } from '../../../components/charts/useChartWords';
import { CrisisHelp } from '../../../components/chat/CrisisHelp';
import { AfterFirstFrame } from '../../../components/layouts/AfterFirstFrame';
import { Section } from '../../../components/layouts/Section';
import { AppText } from '../../../components/ui/AppText';
import { Callout } from '../../../components/ui/Callout';
import { Card } from '../../../components/ui/Card';
import { localToday } from '../../../helpers/dates';

export function BoardPane({ chart }: { chart: ChartFacts }): ReactElement {
  const { t, language } = useChartWords();
  const reading = readChart(chart, localToday());
  return (
    <>
      {'referral' in reading &&
        (reading.referral === 'crisis' ? (
          <CrisisHelp language={language} />
        ) : (
          <Callout tone="caution" text={REFERRAL_LINES[reading.referral][language]} />
        ))}
      <BoardKey text={t('detail.tapHint')} />
      {'method' in chart.payload && <CastPillars pillars={chart.payload.pillars} />}
      <ChartBoard chart={chart} />
      <AfterFirstFrame>
        {'verdict' in reading && (
          <Section title={t(isNatalSystem(chart.system) ? 'detail.yearReading' : 'detail.reading')}>
            <Card>
              <ReadingSummary reading={reading} />
            </Card>
            <BoardKey text={t('detail.forReflection')} />
          </Section>
        )}
        <Section title={t('detail.school')}>
          <AppText size="small" tone="muted">
            {SCHOOLS[chart.system][language]}
          </AppText>
        </Section>
      </AfterFirstFrame>
    </>
  );
}
