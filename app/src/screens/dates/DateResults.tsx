import type { DateQuery } from '@astrology/contract/dates';
import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/layouts/Screen';
import { EmptyState } from '../../components/ui/EmptyState';
import { useRouteParams } from '../../navigation/routes';
import { useAccount } from '../../store/useAccount';
import { DateResultsView } from './DateResults.view';
import { useDateResults } from './useDateResults';

const OpenSearch = observer(function OpenSearch({ query, pickId }: { query: DateQuery; pickId?: string }) {
  return <DateResultsView {...useDateResults(query, pickId)} />;
});

export const DateResults = observer(function DateResults() {
  const params = useRouteParams<'DateResults'>();
  const picks = useAccount().records.datePicks;
  const { t } = useTranslation('calendar');
  if ('query' in params) return <OpenSearch query={params.query} />;
  const pick = picks.get(params.pickId);
  if (pick) return <OpenSearch query={pick} pickId={pick.id} />;
  return (
    <Screen title={t('saved.title')}>
      {picks.isLoaded && <EmptyState icon="calendar" title={t('results.gone')} />}
    </Screen>
  );
});
