import type { PremiumFeature } from '@astrology/contract/plans';
import { useTranslation } from 'react-i18next';
import { usePremiumGate } from '../../navigation/guards/usePremiumGate';
import { useAppNavigation } from '../../navigation/routes';
import { useAccount } from '../../store/useAccount';
import type { QuickAction } from './components/QuickActions';

export function useQuickActions(): QuickAction[] {
  const { t } = useTranslation('home', { keyPrefix: 'actions' });
  const navigation = useAppNavigation();
  const { plan } = useAccount();
  const allows = usePremiumGate();
  const premium = (feature: PremiumFeature, route: 'MultiReading' | 'Compatibility') => ({
    locked: !plan.allows(feature),
    onPress: () => {
      if (allows(feature)) navigation.navigate(route, {});
    },
  });
  return [
    { label: t('chat'), icon: 'message-circle', onPress: () => navigation.navigate('Conversation', {}) },
    { label: t('newChart'), icon: 'grid', onPress: () => navigation.navigate('NewChart', {}) },
    { label: t('pickDate'), icon: 'calendar', onPress: () => navigation.navigate('DateSelection', {}) },
    { label: t('multiSystem'), icon: 'layers', ...premium('multiSystem', 'MultiReading') },
    { label: t('compatibility'), icon: 'heart', ...premium('compatibility', 'Compatibility') },
    {
      label: t('library'),
      icon: 'book-open',
      onPress: () => navigation.navigate('Tabs', { screen: 'LibraryTab' }),
    },
  ];
}
