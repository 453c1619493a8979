import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { Screen } from '../../../components/layouts/Screen';
import { EmptyState } from '../../../components/ui/EmptyState';

export function NoChart({ reason }: { reason: 'loading' | 'gone' | 'unreadable' }): ReactElement {
  const { t } = useTranslation(['charts', 'common']);
  return (
    <Screen title={t('detail.board')}>
      {reason === 'loading' ? (
        <ActivityIndicator aria-label={t('common:loading')} />
      ) : (
        <EmptyState
          icon="grid"
          title={t(`detail.${reason}`)}
          body={reason === 'gone' ? t('detail.goneBody') : t('common:failed')}
        />
      )}
    </Screen>
  );
}
