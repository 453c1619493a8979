import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import Spinner from 'react-native-loading-spinner-overlay';
import { useAppTheme } from '../../constants/theme';
import { FailureNotice } from './FailureNotice';
import type { TrackedRequest } from './useRequest';

interface RequestStatusProps {
  request: TrackedRequest;
  /** Covers the screen while waiting. */
  overlay?: boolean;
}

/** A spinner while a request runs, then what went wrong and a retry. */
export function RequestStatus({ request, overlay }: RequestStatusProps): ReactNode {
  const { palette } = useAppTheme();
  const { t } = useTranslation();
  if (request.failure) return <FailureNotice failure={request.failure} onRetry={request.retry} />;
  if (!request.isBusy) return null;

  const indicator = (
    <ActivityIndicator
      size="large"
      color={overlay ? palette.onHero : palette.primary}
      aria-label={t('loading')}
    />
  );
  return overlay ? <Spinner visible overlayColor={palette.scrim} customIndicator={indicator} /> : indicator;
}
