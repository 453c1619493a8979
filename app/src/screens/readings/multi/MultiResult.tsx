import { QUORUM, type MultiReading } from '@astrology/contract/readings';
import { observer } from 'mobx-react-lite';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import useLatestCallback from 'use-latest-callback';
import { GuideText } from '../../../components/chat/GuideText';
import { Screen } from '../../../components/layouts/Screen';
import { Section } from '../../../components/layouts/Section';
import { ActionButton } from '../../../components/ui/ActionButton';
import { AppText } from '../../../components/ui/AppText';
import { Callout } from '../../../components/ui/Callout';
import { Card } from '../../../components/ui/Card';
import { EmptyState } from '../../../components/ui/EmptyState';
import { useAppNavigation, useRouteParams } from '../../../navigation/routes';
import { multiReadingsOf } from '../../../store/readings/MultiReadingStore';
import { useAccountStore } from '../../../store/useAccount';
import { FailureNotice } from '../../shell/FailureNotice';
import { useRequest } from '../../shell/useRequest';
import { SystemProgress } from './SystemProgress';

const OpenReading = observer(function OpenReading({ reading }: { reading: MultiReading }) {
  const { t } = useTranslation(['readings', 'common']);
  const navigation = useAppNavigation();
  const readings = useAccountStore(multiReadingsOf);
  const request = useRequest();
  const { id, conversationId, question, systems, synthesis } = reading;

  const send = useLatestCallback(() => request.run(() => readings.send(reading)));
  const isUnsent = systems.every(({ status }) => status === 'pending');
  useEffect(() => void (isUnsent && send()), [isUnsent, send]);

  const isSettled = !isUnsent && !request.isBusy && !request.failure;
  const canRetry = isSettled && systems.some(({ status, chartId }) => status !== 'done' && chartId);
  const followUp = (): void =>
    navigation.popTo('Conversation', {
      conversationId,
      opening: { focus: { kind: 'reading', readingId: id } },
    });
  return (
    <Screen
      title={t('multi.title')}
      footer={
        synthesis && <ActionButton icon="message-circle" label={t('multi.followUp')} onPress={followUp} />
      }
    >
      <AppText size="title">{question}</AppText>
      {request.failure && <FailureNotice failure={request.failure} onRetry={send} />}
      {canRetry && (
        <Callout
          tone={synthesis ? 'caution' : 'danger'}
          text={t(synthesis ? 'multi.partial' : 'multi.failed', { quorum: QUORUM })}
          action={{ label: t('common:retry'), onPress: send }}
        />
      )}
      <Section title={t('multi.systems')}>
        {systems.map((card) => {
          const { chartId } = card;
          const open = chartId ? () => navigation.navigate('ChartDetail', { chartId }) : undefined;
          return <SystemProgress key={card.system} card={card} onOpen={open} />;
        })}
      </Section>
      {synthesis !== null && (
        <Section title={t('multi.synthesis')}>
          <Card role="article">
            <GuideText text={synthesis} />
          </Card>
        </Section>
      )}
    </Screen>
  );
});

export const MultiResult = observer(function MultiResult() {
  const { t } = useTranslation('readings');
  const reading = useAccountStore(multiReadingsOf).get(useRouteParams<'MultiResult'>().readingId);
  if (reading) return <OpenReading key={reading.id} reading={reading} />;
  return (
    <Screen title={t('multi.title')}>
      <EmptyState icon="layers" title={t('gone')} />
    </Screen>
  );
});
