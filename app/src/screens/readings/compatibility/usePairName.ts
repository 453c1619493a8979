import type { Compatibility } from '@astrology/contract/compatibility';
import { useTranslation } from 'react-i18next';
import { archiveOf } from '../../../store/ArchiveStore';
import { useAccountStore } from '../../../store/useAccount';

export function usePairName(): (result: Compatibility) => string {
  const { t } = useTranslation('readings');
  const archive = useAccountStore(archiveOf);
  return ({ personAId, personBId }) =>
    t('pair.names', { first: archive.get(personAId)?.name, second: archive.get(personBId)?.name });
}
