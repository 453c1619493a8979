import type { Chart } from '@astrology/contract/chart';
import { observer } from 'mobx-react-lite';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '../../components/ui/ConfirmDialog';
import { IconAction } from '../../components/ui/IconAction';
import { useAppNavigation, useRouteParams } from '../../navigation/routes';
import { useAppStores } from '../../store/AppStoresProvider';
import { chartsOf } from '../../store/ChartStore';
import { useAccountStore } from '../../store/useAccount';
import { ChartDetailView } from './ChartDetail.view';
import { NoChart } from './components/NoChart';
import { NotesPane } from './notes/NotesPane';

export const ChartDetail = observer(function ChartDetail() {
  const { t } = useTranslation(['charts', 'common']);
  const navigation = useAppNavigation();
  const { chartId } = useRouteParams<'ChartDetail'>();
  const { notices } = useAppStores();
  const charts = useAccountStore(chartsOf);
  const [chart, setChart] = useState<Chart | 'loading' | 'unreadable'>('loading');
  const [isDeleting, setDeleting] = useState(false);
  const exists = charts.has(chartId);

  useEffect(() => {
    if (exists)
      charts.read(chartId).then(
        (read) => setChart(read ?? 'unreadable'),
        () => setChart('unreadable'),
      );
  }, [charts, chartId, exists]);

  if (charts.isLoaded && !exists) return <NoChart reason="gone" />;
  if (typeof chart === 'string') return <NoChart reason={chart} />;

  const remove = (): void => {
    setDeleting(false);
    navigation.goBack();
    notices.watch(charts.remove(chartId));
  };
  return (
    <>
      <ChartDetailView
        key={chart.id}
        chart={chart}
        chartId={chart.id}
        action={<IconAction icon="trash-2" label={t('detail.delete')} onPress={() => setDeleting(true)} />}
        notes={<NotesPane chartId={chart.id} />}
      />
      {isDeleting && (
        <ConfirmDialog
          title={t('detail.deleteTitle')}
          body={t('detail.deleteBody')}
          confirmLabel={t('common:delete')}
          onConfirm={remove}
          onCancel={() => setDeleting(false)}
        />
      )}
    </>
  );
});
