import type { PremiumFeature } from '@astrology/contract/plans';
import { useCallback } from 'react';
import { useOptionalAccount } from '../../store/useAccount';
import { useAppNavigation } from '../routes';

/** The returned check opens the paywall, over the current screen, whenever it answers false. */
export function usePremiumGate(): (feature: PremiumFeature) => boolean {
  const account = useOptionalAccount();
  const navigation = useAppNavigation();
  return useCallback(
    (feature) => {
      const isAllowed = account?.plan.allows(feature) ?? false;
      if (!isAllowed) navigation.navigate('Paywall', { feature });
      return isAllowed;
    },
    [account, navigation],
  );
}
