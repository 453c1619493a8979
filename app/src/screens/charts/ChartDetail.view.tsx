import type { ChartItem } from '@astrology/contract/chart';
import { SYSTEM_NAMES, questionAbout } from '@astrology/guide/systems';
import { useState, type ReactElement, type ReactNode } from 'react';
import { LuckCycles } from '../../components/charts/bazi/LuckCycles';
import { AskContext } from '../../components/charts/grid/AskCell';
import { useChartWords } from '../../components/charts/useChartWords';
import { Screen } from '../../components/layouts/Screen';
import { ActionButton } from '../../components/ui/ActionButton';
import { TextTabs } from '../../components/ui/TextTabs';
import { localToday } from '../../helpers/dates';
import { useAppNavigation } from '../../navigation/routes';
import { BoardPane } from './components/BoardPane';
import { ChartHeading, type ShownChart } from './components/ChartHeading';

const PANES = ['board', 'luck', 'notes'] as const;

interface ChartDetailViewProps {
  chart: ShownChart;
  /** Null for a chart that is not saved. */
  chartId: string | null;
  action: ReactNode;
  notes?: ReactNode;
}

export function ChartDetailView({ chart, chartId, action, notes }: ChartDetailViewProps): ReactElement {
  const { t, language } = useChartWords();
  const navigation = useAppNavigation();
  const [pane, setPane] = useState<(typeof PANES)[number]>('board');
  const { system, personId } = chart;
  const offered = { board: true, luck: system === 'bazi', notes: Boolean(notes) };
  const panes = PANES.filter((each) => offered[each]).map((value) => ({
    value,
    label: t(`detail.${value}`),
  }));
  const ask = (item: ChartItem | null): void =>
    navigation.push('Conversation', {
      opening: {
        draft: questionAbout(item)[language],
        personIds: personId ? [personId] : [],
        focus: { kind: 'chart', chartId, personId, system, item },
      },
    });
  return (
    <Screen
      title={SYSTEM_NAMES[system][language]}
      actions={action}
      footer={
        pane === 'board' && (
          <ActionButton icon="message-circle" label={t('detail.ask')} onPress={() => ask(null)} />
        )
      }
    >
      <ChartHeading chart={chart} />
      <TextTabs label={t('detail.panes')} options={panes} value={pane} onChange={setPane} />
      <AskContext value={ask}>
        {pane === 'board' && <BoardPane chart={chart} />}
        {pane === 'luck' && chart.system === 'bazi' && (
          <LuckCycles chart={chart.payload} today={localToday()} />
        )}
      </AskContext>
      {pane === 'notes' && notes}
    </Screen>
  );
}
