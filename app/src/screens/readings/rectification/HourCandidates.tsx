import type { Person } from '@astrology/contract/person';
import type { Rectification } from '@astrology/contract/rectification';
import { clockTimesOfHours, frontRunners } from '@astrology/engine/rectification';
import { hourName, listOf } from '@astrology/guide/terms';
import { observer } from 'mobx-react-lite';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../../components/layouts/Screen';
import { ActionButton } from '../../../components/ui/ActionButton';
import { AppText } from '../../../components/ui/AppText';
import { Callout } from '../../../components/ui/Callout';
import { EmptyState } from '../../../components/ui/EmptyState';
import { useLanguage } from '../../../helpers/i18n';
import { useRouteParams } from '../../../navigation/routes';
import { hapticSuccess } from '../../../services/device/haptics';
import { useAppStores } from '../../../store/AppStoresProvider';
import { archiveOf } from '../../../store/ArchiveStore';
import { rectificationsOf } from '../../../store/readings/RectificationStore';
import { useAccountStore } from '../../../store/useAccount';
import { CandidateCard } from './CandidateCard';

function Ranking({ person, result }: { person: Person; result: Rectification }): ReactElement {
  const { t } = useTranslation('readings', { keyPrefix: 'hour' });
  const language = useLanguage();
  const { notices } = useAppStores();
  const store = useAccountStore(rectificationsOf);
  const clocks = useMemo(() => clockTimesOfHours(person), [person]);
  const apply = (birthTime: string | null): void =>
    notices.watch(store.apply(person, birthTime).then(hapticSuccess));
  const leaders = frontRunners(result.candidates).map(({ hour }) => hourName(hour, language));
  return (
    <Screen
      title={t('candidates')}
      footer={
        person.timeSource === 'rectified' && (
          <Callout
            tone="good"
            text={t('applied', { name: person.name, time: person.birthTime })}
            action={{ label: t('undo'), onPress: () => apply(null) }}
          />
        )
      }
    >
      <AppText tone="muted">{t('estimate', { name: person.name, events: result.events.length })}</AppText>
      {leaders.length > 1 && (
        <Callout tone="caution" text={t('tooClose', { hours: listOf(leaders, language) })} />
      )}
      {result.candidates.map((candidate, rank) => {
        const time = clocks.find(({ hour }) => hour === candidate.hour)?.birthTime;
        return (
          <CandidateCard
            key={candidate.hour}
            name={`${rank + 1}. ${hourName(candidate.hour, language)}`}
            candidate={candidate}
          >
            {time !== undefined && (
              <ActionButton
                kind={rank === 0 ? 'main' : 'soft'}
                label={t('apply', { time })}
                disabled={time === person.birthTime}
                onPress={() => apply(time)}
              />
            )}
          </CandidateCard>
        );
      })}
    </Screen>
  );
}

export const HourCandidates = observer(function HourCandidates() {
  const { t } = useTranslation('readings');
  const store = useAccountStore(rectificationsOf);
  const person = useAccountStore(archiveOf).get(useRouteParams<'HourCandidates'>().personId);
  // A recorded time, entered meanwhile on another device, must not be overwritten by an estimate.
  const result = person && person.timeSource !== 'known' ? store.resultFor(person) : undefined;
  if (person && result) return <Ranking person={person} result={result} />;
  return (
    <Screen title={t('hour.candidates')}>
      <EmptyState icon="clock" title={t('gone')} />
    </Screen>
  );
});
