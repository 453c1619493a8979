import type { OfferId } from '@astrology/contract/plans';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../navigation/routes';
import { hapticSuccess } from '../../services/device/haptics';
import { useAppStores } from '../../store/AppStoresProvider';
import { useAccount } from '../../store/useAccount';
import { useRequest, type TrackedRequest } from '../shell/useRequest';

interface Checkout {
  request: TrackedRequest;
  purchase: (offerId: OfferId) => void;
  restore: () => void;
}

export function useCheckout(): Checkout {
  const { t } = useTranslation('account');
  const navigation = useAppNavigation();
  const { notices } = useAppStores();
  const { plan } = useAccount();
  const request = useRequest();

  function finish(): void {
    notices.show(t(plan.isPremium ? 'paywall.active' : 'paywall.nothingToRestore'));
    if (!plan.isPremium) return;
    hapticSuccess();
    // The screen underneath stayed mounted, so its draft is still there.
    if (navigation.isFocused()) navigation.goBack();
  }

  return {
    request,
    purchase: (offerId) => request.run(() => plan.purchase(offerId).then(finish)),
    restore: () => request.run(() => plan.restore().then(finish)),
  };
}
