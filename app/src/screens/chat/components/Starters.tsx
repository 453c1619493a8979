import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { SCREEN_CONTENT } from '../../../components/layouts/Screen';
import { AppText } from '../../../components/ui/AppText';
import { EmptyState } from '../../../components/ui/EmptyState';
import { useRouteParams } from '../../../navigation/routes';
import { archiveOf } from '../../../store/ArchiveStore';
import { useAccountStore } from '../../../store/useAccount';
import { Suggestions } from './Suggestions';

/** An empty conversation, with questions that fit what it was opened on. */
export const Starters = observer(function Starters({ onAsk }: { onAsk: (text: string) => void }) {
  const { t } = useTranslation('chat', { keyPrefix: 'starters' });
  const { opening } = useRouteParams<'Conversation'>();
  const person = useAccountStore(archiveOf).get(opening?.personIds?.[0]);
  const questions = t(person && !person.isSelf ? 'other' : 'self', {
    returnObjects: true,
    name: person?.name,
  });

  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={SCREEN_CONTENT}>
      <EmptyState icon="compass" title={t('title')} body={t('body')} />
      {!opening?.focus && !opening?.draft && <Suggestions questions={questions} onAsk={onAsk} />}
      <AppText size="caption" tone="muted" centered>
        {t('disclaimer')}
      </AppText>
    </ScrollView>
  );
});
