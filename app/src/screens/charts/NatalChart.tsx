import { birthMoment, castBazi } from '@astrology/engine/bazi';
import { solarStampOf } from '@astrology/guide/systems';
import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconAction } from '../../components/ui/IconAction';
import { useAppNavigation, useRouteParams } from '../../navigation/routes';
import { useAppStores } from '../../store/AppStoresProvider';
import { archiveOf } from '../../store/ArchiveStore';
import { chartsOf } from '../../store/ChartStore';
import { useAccountStore } from '../../store/useAccount';
import { ChartDetailView } from './ChartDetail.view';
import { NoChart } from './components/NoChart';

/** A person's BaZi as their profile stands now. Saving it makes a chart that can take notes. */
export const NatalChart = observer(function NatalChart() {
  const { t } = useTranslation('charts');
  const navigation = useAppNavigation();
  const { notices } = useAppStores();
  const charts = useAccountStore(chartsOf);
  const person = useAccountStore(archiveOf).get(useRouteParams<'NatalChart'>().personId);
  const [isSaving, setSaving] = useState(false);
  if (!person) return <NoChart reason="gone" />;

  const save = (): void => {
    setSaving(true);
    const saving = charts
      .saveNatal('bazi', person)
      .then(({ id }) => navigation.replace('ChartDetail', { chartId: id }));
    notices.watch(
      saving.finally(() => setSaving(false)),
      t('form.notSaved'),
    );
  };
  return (
    <ChartDetailView
      key={person.id}
      chart={{
        system: 'bazi',
        question: null,
        payload: castBazi(person),
        title: person.name,
        personId: person.id,
        ...solarStampOf(birthMoment(person)),
      }}
      chartId={null}
      action={<IconAction icon="bookmark" label={t('detail.keep')} disabled={isSaving} onPress={save} />}
    />
  );
});
