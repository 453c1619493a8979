import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '../../components/ui/ConfirmDialog';

interface DiscardGuard {
  /** Render this anywhere in the screen. */
  dialog: ReactNode;
  /** Call after a save, before leaving. */
  allowLeaving: () => void;
}

/** Asks before Back, a swipe or Android's back button throws typed text away. */
export function useDiscardGuard(hasChanges: boolean): DiscardGuard {
  const navigation = useNavigation();
  const { t } = useTranslation();
  const isSaved = useRef(false);
  const [held, setHeld] = useState<NavigationAction | null>(null);
  usePreventRemove(hasChanges, ({ data }) =>
    isSaved.current ? navigation.dispatch(data.action) : setHeld(data.action),
  );

  return {
    allowLeaving: () => {
      isSaved.current = true;
    },
    dialog: held && (
      <ConfirmDialog
        title={t('discard.title')}
        body={t('discard.body')}
        confirmLabel={t('discard.confirm')}
        onConfirm={() => {
          setHeld(null);
          navigation.dispatch(held);
        }}
        onCancel={() => setHeld(null)}
      />
    ),
  };
}
