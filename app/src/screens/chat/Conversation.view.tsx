import { CRISIS_HELP } from '@astrology/guide/safety';
import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CrisisHelp } from '../../components/chat/CrisisHelp';
import { Screen } from '../../components/layouts/Screen';
import { Sheet } from '../../components/layouts/Sheet';
import { IconAction } from '../../components/ui/IconAction';
import { useLanguage } from '../../helpers/i18n';
import { useAppNavigation } from '../../navigation/routes';
import type { ThreadStore } from '../../store/chat/ThreadStore';
import { ComposerBar } from './components/ComposerBar';
import { ConversationMenu } from './components/ConversationMenu';
import { ReadingLinks } from './components/ReadingLinks';
import { ThreadList } from './components/ThreadList';
import type { Composer } from './useComposer';

interface ConversationViewProps {
  thread: ThreadStore;
  composer: Composer;
}

export const ConversationView = observer(function ConversationView({
  thread,
  composer,
}: ConversationViewProps) {
  const { t } = useTranslation('chat');
  const language = useLanguage();
  const navigation = useAppNavigation();
  const [hasMenu, showMenu] = useState(false);
  const { conversation } = thread;

  return (
    <Screen
      title={conversation?.title ?? t('list.new')}
      scrolls={false}
      actions={
        <>
          <IconAction icon="life-buoy" label={t('help.open')} onPress={() => composer.showHelp(true)} />
          {conversation && (
            <IconAction icon="more-vertical" label={t('menu.steps.choose')} onPress={() => showMenu(true)} />
          )}
        </>
      }
    >
      <ReadingLinks conversationId={thread.id} />
      <ThreadList thread={thread} onAsk={composer.ask} onRetry={composer.retry} onEdit={composer.edit} />
      <ComposerBar thread={thread} composer={composer} />
      {composer.hasHelp && (
        <Sheet title={CRISIS_HELP[language].title} onClose={() => composer.showHelp(false)}>
          <CrisisHelp language={language} />
        </Sheet>
      )}
      {hasMenu && conversation && (
        <ConversationMenu
          conversation={conversation}
          onClose={() => showMenu(false)}
          onDeleted={() => navigation.goBack()}
        />
      )}
    </Screen>
  );
});
