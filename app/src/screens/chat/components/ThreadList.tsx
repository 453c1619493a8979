import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { IconAction } from '../../../components/ui/IconAction';
import { SPACE } from '../../../constants/theme';
import type { ThreadEntry, ThreadStore } from '../../../store/chat/ThreadStore';
import { useThreadScroll } from '../useThreadScroll';
import { EntryRow, type EntryActions } from './EntryRow';
import { Starters } from './Starters';

export const ThreadList = observer(function ThreadList({
  thread,
  ...actions
}: EntryActions & { thread: ThreadStore }) {
  const { t } = useTranslation(['chat', 'common']);
  const scroll = useThreadScroll<ThreadEntry>(thread.attempt?.questionId);
  const { entries } = thread;

  if (entries.length === 0) {
    if (thread.conversation && !thread.isLoaded)
      return <ActivityIndicator aria-label={t('common:loading')} style={styles.fill} />;
    return <Starters onAsk={actions.onAsk} />;
  }
  return (
    <View style={styles.fill}>
      <FlatList
        {...scroll.listProps}
        inverted
        testID="thread"
        data={entries}
        keyExtractor={({ question }) => question.id}
        // An entry is about a screen tall, so the defaults would draw ten screens at once.
        initialNumToRender={1}
        maxToRenderPerBatch={2}
        windowSize={7}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
        renderItem={({ item, index }) => (
          <EntryRow
            {...actions}
            {...item}
            thread={thread}
            isLatest={index === 0}
            onHeight={scroll.onEntryHeight}
          />
        )}
      />
      {scroll.isFar && (
        <View style={styles.jump}>
          <IconAction filled icon="arrow-down" label={t('thread.toLatest')} onPress={scroll.toLatest} />
        </View>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { flexGrow: 1, justifyContent: 'flex-end' },
  jump: { position: 'absolute', right: SPACE.lg, bottom: SPACE.md },
});
