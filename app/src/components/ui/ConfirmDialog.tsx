import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Sheet } from '../layouts/Sheet';
import { ActionButton } from './ActionButton';
import { AppText } from './AppText';

interface ConfirmDialogProps extends PropsWithChildren {
  title: string;
  body: string;
  confirmLabel: string;
  disabled?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
}

/** Asks before something is lost. Render it only while it is open. */
export function ConfirmDialog({
  title,
  body,
  confirmLabel,
  disabled,
  onConfirm,
  onCancel,
  children,
}: ConfirmDialogProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet title={title} onClose={onCancel}>
      <AppText tone="muted">{body}</AppText>
      {children}
      <ActionButton kind="danger" label={confirmLabel} disabled={disabled} onPress={onConfirm} />
      <ActionButton kind="soft" label={t('cancel')} onPress={onCancel} />
    </Sheet>
  );
}
