import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';
import { Section } from '../../../components/layouts/Section';
import { ActionButton } from '../../../components/ui/ActionButton';
import { AppText } from '../../../components/ui/AppText';
import { Card } from '../../../components/ui/Card';
import { useAppNavigation } from '../../../navigation/routes';
import { conversationsOf } from '../../../store/chat/ConversationsStore';
import { useAccountStore } from '../../../store/useAccount';
import { ConversationCard } from '../../chat/components/ConversationCard';

const SHOWN = 4;

export const RecentConversations = observer(function RecentConversations() {
  const { t } = useTranslation('home');
  const navigation = useAppNavigation();
  const { recent } = useAccountStore(conversationsOf);
  return (
    <Section title={t('recent')}>
      {recent.length > 0 ? (
        <ConversationCard conversations={recent.slice(0, SHOWN)} />
      ) : (
        <Card>
          <AppText tone="muted">{t('noConversations')}</AppText>
          <ActionButton label={t('firstQuestion')} onPress={() => navigation.navigate('Conversation', {})} />
        </Card>
      )}
    </Section>
  );
});
