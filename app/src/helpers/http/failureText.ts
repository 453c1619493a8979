import { i18n } from '../i18n';
import type { Failure } from './failure';

export function failureText({ kind, code }: Failure): string {
  if (kind === 'offline') return i18n.t('needsConnection');
  const isExplained = code === 'rateLimited' || code === 'tooLarge' || code === 'accountFull';
  return i18n.t(`failure.${isExplained ? code : kind}`, { ns: 'account' });
}
