import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../../components/layouts/Screen';
import { PersonPicker } from '../../../components/people/PersonPicker';
import { ActionButton } from '../../../components/ui/ActionButton';
import { AppText } from '../../../components/ui/AppText';
import { usePremiumGate } from '../../../navigation/guards/usePremiumGate';
import { useAppNavigation, useRouteParams } from '../../../navigation/routes';
import { archiveOf } from '../../../store/ArchiveStore';
import { compatibilityOf } from '../../../store/readings/CompatibilityStore';
import { useAccountStore } from '../../../store/useAccount';
import { FailureNotice } from '../../shell/FailureNotice';
import { useRequest } from '../../shell/useRequest';
import { SavedResults } from '../SavedResults';
import { usePairName } from './usePairName';

export const Compatibility = observer(function Compatibility() {
  const { t } = useTranslation(['readings', 'charts']);
  const navigation = useAppNavigation();
  const archive = useAccountStore(archiveOf);
  const results = useAccountStore(compatibilityOf);
  const pairName = usePairName();
  const allows = usePremiumGate();
  const request = useRequest();
  const { personId = null } = useRouteParams<'Compatibility'>();
  const selfId = archive.self?.id ?? null;
  const [chosen, choose] = useState({ first: selfId, second: personId === selfId ? null : personId });
  const [wasTried, setTried] = useState(false);

  const compare = (): void => {
    const [a, b] = [archive.get(chosen.first), archive.get(chosen.second)];
    setTried(true);
    if (!a || !b || !allows('compatibility')) return;
    request.run(async () =>
      navigation.navigate('CompatibilityResult', { resultId: (await results.compare(a, b)).id }),
    );
  };
  return (
    <Screen
      title={t('pair.title')}
      footer={
        <>
          {request.failure && <FailureNotice failure={request.failure} />}
          <ActionButton label={t('pair.submit')} busy={request.isBusy} onPress={compare} />
        </>
      }
    >
      <AppText tone="muted">{t('pair.intro')}</AppText>
      {(['first', 'second'] as const).map((side) => (
        <PersonPicker
          key={side}
          label={t(`pair.${side}`)}
          people={archive.people}
          without={[chosen[side === 'first' ? 'second' : 'first']]}
          personId={chosen[side]}
          error={wasTried && !archive.get(chosen[side]) ? t('charts:form.needsPerson') : undefined}
          onPick={({ id }) => choose({ ...chosen, [side]: id })}
          onAdd={() => navigation.navigate('PersonEditor', {})}
        />
      ))}
      <SavedResults
        results={results.saved.map((result) => ({
          ...result,
          title: `${pairName(result)} · ${result.overall}`,
        }))}
        onOpen={(resultId) => navigation.navigate('CompatibilityResult', { resultId })}
      />
    </Screen>
  );
});
