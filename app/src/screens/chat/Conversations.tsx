import type { Conversation } from '@astrology/contract/conversation';
import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { SearchBox } from '../../components/form/SearchBox';
import { SCREEN_CONTENT, Screen } from '../../components/layouts/Screen';
import { EmptyState } from '../../components/ui/EmptyState';
import { IconAction } from '../../components/ui/IconAction';
import { SPACE } from '../../constants/theme';
import { useAppNavigation } from '../../navigation/routes';
import { conversationsOf } from '../../store/chat/ConversationsStore';
import { useAccountStore } from '../../store/useAccount';
import { usePullToRefresh } from '../shell/usePullToRefresh';
import { SyncBanner } from '../sync/SyncBanner';
import { ConversationMenu, type MenuStep } from './components/ConversationMenu';
import { SwipeRow } from './components/SwipeRow';

export const Conversations = observer(function Conversations() {
  const { t } = useTranslation('chat');
  const navigation = useAppNavigation();
  const conversations = useAccountStore(conversationsOf);
  const refresh = usePullToRefresh();
  const [query, setQuery] = useState('');
  const [menu, setMenu] = useState<{ conversation: Conversation; firstStep: MenuStep } | null>(null);
  const begin = (): void => navigation.navigate('Conversation', {});
  const hasAny = conversations.recent.length > 0;

  return (
    <Screen
      top
      title={t('list.title')}
      scrolls={false}
      actions={
        <>
          <IconAction
            icon="bookmark"
            label={t('memory.title')}
            onPress={() => navigation.navigate('Memory')}
          />
          <IconAction filled icon="plus" label={t('list.new')} onPress={begin} />
        </>
      }
    >
      <FlatList
        {...refresh}
        data={conversations.search(query)}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[SCREEN_CONTENT, styles.close]}
        ListHeaderComponent={
          <View style={styles.close}>
            {hasAny && <SearchBox label={t('list.search')} value={query} onChange={setQuery} />}
            <SyncBanner />
          </View>
        }
        renderItem={({ item: conversation }) => (
          <SwipeRow
            conversation={conversation}
            onOpen={() => navigation.navigate('Conversation', { conversationId: conversation.id })}
            onMenu={(firstStep) => setMenu({ conversation, firstStep })}
          />
        )}
        ListEmptyComponent={
          hasAny ? (
            <EmptyState icon="search" title={t('list.noMatch')} body={t('list.noMatchBody')} />
          ) : (
            <EmptyState
              icon="message-circle"
              title={t('list.emptyTitle')}
              body={t('list.emptyBody')}
              action={{ label: t('list.askFirst'), onPress: begin }}
            />
          )
        }
      />
      {menu && <ConversationMenu {...menu} onClose={() => setMenu(null)} />}
    </Screen>
  );
});

const styles = StyleSheet.create({ close: { gap: SPACE.sm } });
