import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Callout } from '../../components/ui/Callout';
import type { Failure } from '../../helpers/http/failure';
import { failureText } from '../../helpers/http/failureText';

interface FailureNoticeProps {
  failure: Failure;
  onRetry?: () => void;
}

export function FailureNotice({ failure, onRetry }: FailureNoticeProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Callout
      tone="danger"
      icon={failure.kind === 'offline' ? 'wifi-off' : undefined}
      text={failureText(failure)}
      action={onRetry && { label: t('retry'), onPress: onRetry }}
    />
  );
}
