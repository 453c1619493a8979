import type { Person } from '@astrology/contract/person';
import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';
import { ChartRow } from '../../../components/charts/ChartRow';
import { Row } from '../../../components/layouts/Row';
import { Section } from '../../../components/layouts/Section';
import { AppText } from '../../../components/ui/AppText';
import { Card } from '../../../components/ui/Card';
import { Pill } from '../../../components/ui/Pill';
import { useAppNavigation } from '../../../navigation/routes';
import { chartsOf } from '../../../store/ChartStore';
import { conversationsOf } from '../../../store/chat/ConversationsStore';
import { useAccountStore } from '../../../store/useAccount';
import { ConversationCard } from '../../chat/components/ConversationCard';

/** The tabs' own lists hold the rest, and can search them by name. */
const SHOWN = 10;

/** The readings that can be made for a person, and their latest charts and conversations. */
export const PersonLinks = observer(function PersonLinks({ person }: { person: Person }) {
  const { t } = useTranslation('people', { keyPrefix: 'person' });
  const navigation = useAppNavigation();
  const personId = person.id;
  const charts = useAccountStore(chartsOf).ofPerson(personId).slice(0, SHOWN);
  const conversations = useAccountStore(conversationsOf).about(personId).slice(0, SHOWN);
  return (
    <>
      <Row wraps>
        <Pill
          icon="heart"
          label={t('compatibility')}
          onPress={() => navigation.navigate('Compatibility', { personId })}
        />
        {person.timeSource !== 'known' && (
          <Pill
            icon="clock"
            label={t('rectify')}
            onPress={() => navigation.navigate('Rectification', { personId })}
          />
        )}
      </Row>
      <Section
        title={t('charts')}
        action={{ label: t('newChart'), onPress: () => navigation.navigate('NewChart', { personId }) }}
      >
        {charts.length > 0 ? (
          <Card flush>
            {charts.map((chart) => (
              <ChartRow
                key={chart.id}
                chart={chart}
                onPress={() => navigation.navigate('ChartDetail', { chartId: chart.id })}
              />
            ))}
          </Card>
        ) : (
          <AppText tone="muted">{t('noCharts')}</AppText>
        )}
      </Section>
      <Section title={t('conversations')}>
        {conversations.length > 0 ? (
          <ConversationCard conversations={conversations} />
        ) : (
          <AppText tone="muted">{t('noConversations')}</AppText>
        )}
      </Section>
    </>
  );
});
