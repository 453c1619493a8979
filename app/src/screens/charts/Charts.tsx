import { CHART_SYSTEMS, type ChartSystem } from '@astrology/contract/chart';
import type { Listed } from '@astrology/contract/records';
import { SYSTEM_NAMES } from '@astrology/guide/systems';
import { searchKey } from '@astrology/guide/text';
import { observer } from 'mobx-react-lite';
import { memo, useEffect, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { ChartRow } from '../../components/charts/ChartRow';
import { useChartWords } from '../../components/charts/useChartWords';
import { SearchBox } from '../../components/form/SearchBox';
import { CARD_LIST, Screen } from '../../components/layouts/Screen';
import { Card } from '../../components/ui/Card';
import { EmptyState } from '../../components/ui/EmptyState';
import { IconAction } from '../../components/ui/IconAction';
import { TextTabs } from '../../components/ui/TextTabs';
import { SPACE } from '../../constants/theme';
import { useAppNavigation } from '../../navigation/routes';
import { preloadZiwei } from '../../services/charts/loadZiwei';
import { chartsOf } from '../../store/ChartStore';
import { useAccountStore } from '../../store/useAccount';
import { usePullToRefresh } from '../shell/usePullToRefresh';
import { SyncMark } from '../sync/SyncMark';
import { ChartTools } from './components/ChartTools';

function matches({ title, question, system }: Listed<'charts'>, sought: string): boolean {
  const { en, zh } = SYSTEM_NAMES[system];
  return !sought || searchKey([title, question, en, zh].join(' ')).includes(sought);
}

const ChartCard = memo(function ChartCard({ chart }: { chart: Listed<'charts'> }) {
  const navigation = useAppNavigation();
  return (
    <View>
      <Card flush>
        <ChartRow chart={chart} onPress={() => navigation.navigate('ChartDetail', { chartId: chart.id })} />
      </Card>
      <SyncMark collection="charts" id={chart.id} />
    </View>
  );
});

export const Charts = observer(function Charts() {
  const { t, language } = useChartWords();
  const navigation = useAppNavigation();
  const charts = useAccountStore(chartsOf);
  const [filter, setFilter] = useState<ChartSystem | 'all'>('all');
  const [query, setQuery] = useState('');
  useEffect(preloadZiwei, []);

  const sought = searchKey(query);
  const shown = charts.latestFirst.filter(
    (chart) => (filter === 'all' || chart.system === filter) && matches(chart, sought),
  );
  const systems = CHART_SYSTEMS.map((value) => ({ value, label: SYSTEM_NAMES[value][language] }));
  const create = (): void => navigation.navigate('NewChart', filter === 'all' ? {} : { system: filter });
  const empty = sought ? (
    <EmptyState icon="search" title={t('list.noMatch')} body={t('list.noMatchBody')} />
  ) : (
    <EmptyState
      icon="grid"
      title={t('list.emptyTitle')}
      body={t('list.emptyBody')}
      action={{ label: t('list.create'), onPress: create }}
    />
  );
  return (
    <Screen
      top
      scrolls={false}
      title={t('list.title')}
      actions={<IconAction filled icon="plus" label={t('form.title')} onPress={create} />}
    >
      <FlatList
        {...usePullToRefresh()}
        data={shown}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={CARD_LIST}
        ListHeaderComponent={
          <View style={styles.tight}>
            <SearchBox label={t('list.search')} value={query} onChange={setQuery} />
            <ChartTools />
            <TextTabs
              label={t('list.filter')}
              options={[{ value: 'all', label: t('list.all') }, ...systems]}
              value={filter}
              onChange={setFilter}
            />
          </View>
        }
        ListEmptyComponent={charts.isLoaded ? empty : null}
        renderItem={({ item }) => <ChartCard chart={item} />}
      />
    </Screen>
  );
});

const styles = StyleSheet.create({ tight: { gap: SPACE.sm } });
