import type { Memory } from '@astrology/contract/memory';
import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { Row } from '../../components/layouts/Row';
import { SCREEN_CONTENT, Screen } from '../../components/layouts/Screen';
import { ActionButton } from '../../components/ui/ActionButton';
import { AppText } from '../../components/ui/AppText';
import { Card } from '../../components/ui/Card';
import { ConfirmDialog } from '../../components/ui/ConfirmDialog';
import { EmptyState } from '../../components/ui/EmptyState';
import { IconAction } from '../../components/ui/IconAction';
import { SPACE } from '../../constants/theme';
import { formatRecency } from '../../helpers/dates';
import { useLanguage } from '../../helpers/i18n';
import { useAppStores } from '../../store/AppStoresProvider';
import { useAccount } from '../../store/useAccount';
import { usePullToRefresh } from '../shell/usePullToRefresh';

const MemoryCard = observer(function MemoryCard({
  memory,
  onForget,
}: {
  memory: Memory;
  onForget: () => void;
}) {
  const { t } = useTranslation('chat', { keyPrefix: 'memory' });
  const { people } = useAccount().records;
  const { topic, personIds, question, practice, createdAt } = memory;
  const names = personIds.flatMap((id) => people.get(id)?.name ?? []);
  return (
    <Card flush>
      <Row>
        <View style={styles.words}>
          <AppText size="caption" tone="muted">
            {[t(`topics.${topic}`), ...names, formatRecency(createdAt, useLanguage())].join(' · ')}
          </AppText>
          <AppText>{question}</AppText>
          {practice && (
            <AppText size="small" tone="muted">
              {t('practice', { practice })}
            </AppText>
          )}
        </View>
        <IconAction icon="trash-2" tone="muted" label={t('forget', { question })} onPress={onForget} />
      </Row>
    </Card>
  );
});

export const GuideMemory = observer(function GuideMemory() {
  const { t } = useTranslation('chat', { keyPrefix: 'memory' });
  const { notices } = useAppStores();
  const { memories } = useAccount().records;
  const refresh = usePullToRefresh();
  const [isConfirming, setConfirming] = useState(false);
  const latestFirst = [...memories.list].sort((a, b) => Date.parse(b.createdAt) - Date.parse(a.createdAt));
  const forget = (chosen: readonly Memory[]): void => {
    setConfirming(false);
    notices.watch(Promise.all(chosen.map(({ id }) => memories.remove(id))));
  };

  return (
    <Screen
      title={t('title')}
      scrolls={false}
      footer={
        latestFirst.length > 0 && (
          <ActionButton kind="danger" label={t('forgetAll')} onPress={() => setConfirming(true)} />
        )
      }
    >
      <FlatList
        {...refresh}
        data={latestFirst}
        contentContainerStyle={[SCREEN_CONTENT, styles.close]}
        ListHeaderComponent={
          <AppText size="small" tone="muted">
            {t('about')}
          </AppText>
        }
        renderItem={({ item }) => <MemoryCard memory={item} onForget={() => forget([item])} />}
        ListEmptyComponent={<EmptyState icon="bookmark" title={t('emptyTitle')} body={t('emptyBody')} />}
      />
      {isConfirming && (
        <ConfirmDialog
          title={t('forgetAllTitle')}
          body={t('forgetAllBody')}
          confirmLabel={t('forgetAll')}
          onConfirm={() => forget(latestFirst)}
          onCancel={() => setConfirming(false)}
        />
      )}
    </Screen>
  );
});

const styles = StyleSheet.create({
  close: { gap: SPACE.sm },
  words: { flex: 1, gap: SPACE.xs, paddingVertical: SPACE.md, paddingLeft: SPACE.lg },
});
