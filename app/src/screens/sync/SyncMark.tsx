import type { CollectionName } from '@astrology/contract/records';
import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/ui/AppText';
import { Icon } from '../../components/ui/Icon';
import { Tappable } from '../../components/ui/Tappable';
import { SIZE, SPACE } from '../../constants/theme';
import { useAccount } from '../../store/useAccount';
import { useSyncRetry } from './useSyncRetry';

interface SyncMarkProps {
  collection: Exclude<CollectionName, 'messages'>;
  id: string;
}

/** Marks a record whose write failed. It is a button, so place it beside a tappable row and not inside one. */
export const SyncMark = observer(function SyncMark({ collection, id }: SyncMarkProps) {
  const { records, sync } = useAccount();
  const { t } = useTranslation('sync');
  const { isRetrying, retry } = useSyncRetry();
  if (records[collection].statusOf(id) !== 'failed') return null;
  return (
    <Tappable disabled={isRetrying} onPress={() => retry(sync)} style={styles.mark}>
      <Icon name="refresh-cw" tone="caution" size={16} />
      <AppText size="small" tone="caution">
        {t('notSynced')}
      </AppText>
    </Tappable>
  );
});

const styles = StyleSheet.create({
  mark: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: SPACE.sm,
    minHeight: SIZE.touch,
  },
});
