import { EVENT_COUNT } from '@astrology/contract/rectification';
import { observer } from 'mobx-react-lite';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../../components/layouts/Screen';
import { PersonPicker } from '../../../components/people/PersonPicker';
import { ActionButton } from '../../../components/ui/ActionButton';
import { AppText } from '../../../components/ui/AppText';
import { Callout } from '../../../components/ui/Callout';
import { EmptyState } from '../../../components/ui/EmptyState';
import { usePremiumGate } from '../../../navigation/guards/usePremiumGate';
import { useAppNavigation, useRouteParams } from '../../../navigation/routes';
import { preloadZiwei } from '../../../services/charts/loadZiwei';
import { archiveOf } from '../../../store/ArchiveStore';
import { rectificationsOf } from '../../../store/readings/RectificationStore';
import { useAccountStore } from '../../../store/useAccount';
import { FailureNotice } from '../../shell/FailureNotice';
import { useRequest } from '../../shell/useRequest';
import { SavedResults } from '../SavedResults';
import { eventFault } from './eventForm';
import { LifeEvents } from './LifeEvents';

export const Rectification = observer(function Rectification() {
  const { t } = useTranslation(['readings', 'charts', 'people']);
  const navigation = useAppNavigation();
  const { people } = useAccountStore(archiveOf);
  const store = useAccountStore(rectificationsOf);
  const allows = usePremiumGate();
  const request = useRequest();
  const [chosenId, choose] = useState(useRouteParams<'Rectification'>().personId);
  const [wasTried, setTried] = useState(false);
  useEffect(preloadZiwei, []);

  const uncertain = people.filter(({ timeSource }) => timeSource !== 'known');
  const person = uncertain.find(({ id }) => id === chosenId) ?? uncertain[0];
  if (!person) {
    const openArchive = (): void =>
      navigation.popTo('Tabs', { screen: 'HomeTab', params: { screen: 'Archive' } });
    return (
      <Screen title={t('hour.title')}>
        <EmptyState
          icon="clock"
          title={t('hour.nobody')}
          body={t('hour.nobodyBody')}
          action={{ label: t('people:archive.title'), onPress: openArchive }}
        />
      </Screen>
    );
  }

  const events = store.eventsOf(person);
  const result = store.resultFor(person);
  const isCountRight = events.length >= EVENT_COUNT.least && events.length <= EVENT_COUNT.most;
  const [fault] = isCountRight
    ? events.flatMap((event) => eventFault(event, person) ?? [])
    : [t('hour.count', EVENT_COUNT)];
  const openResult = (): void => navigation.navigate('HourCandidates', { personId: person.id });
  const rank = (): void => {
    setTried(true);
    if (!fault && allows('rectification')) request.run(() => store.rank(person).then(openResult));
  };
  return (
    <Screen
      title={t('hour.title')}
      footer={
        <>
          {wasTried && fault !== undefined && <Callout tone="danger" text={fault} />}
          {request.failure && <FailureNotice failure={request.failure} />}
          <ActionButton label={t('hour.submit')} busy={request.isBusy} onPress={rank} />
        </>
      }
    >
      <AppText tone="muted">{t('hour.intro', EVENT_COUNT)}</AppText>
      <PersonPicker
        label={t('charts:form.person')}
        people={people}
        without={people.filter((each) => !uncertain.includes(each)).map(({ id }) => id)}
        personId={person.id}
        onPick={({ id }) => choose(id)}
      />
      <LifeEvents key={person.id} person={person} events={events} />
      <SavedResults
        results={result ? [{ ...result, title: t('hour.candidates') }] : []}
        onOpen={openResult}
      />
    </Screen>
  );
});
