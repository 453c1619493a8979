import dayjs from 'dayjs';
import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/ui/Card';
import { Icon } from '../../../components/ui/Icon';
import { ListRow } from '../../../components/ui/ListRow';
import { formatDate } from '../../../helpers/dates';
import { useLanguage } from '../../../helpers/i18n';
import { useAppNavigation } from '../../../navigation/routes';
import { useAccount } from '../../../store/useAccount';
import { CancelPlanDialog } from './CancelPlanDialog';
import { SignOutDialog } from './SignOutDialog';

export const AccountCard = observer(function AccountCard() {
  const { t } = useTranslation('account');
  const language = useLanguage();
  const navigation = useAppNavigation();
  const { user, messagesLeft } = useAccount().plan;
  const [dialog, setDialog] = useState<'cancelPlan' | 'signOut' | null>(null);
  const dateOf = (timestamp: string): string => formatDate(dayjs(timestamp).format('YYYY-MM-DD'), language);

  const subscription =
    user.offerId && user.planRenewsAt
      ? {
          title: t('subscription.premium', { offer: t(`offers.${user.offerId}`) }),
          detail: t('subscription.renews', { date: dateOf(user.planRenewsAt) }),
          onPress: () => setDialog('cancelPlan'),
        }
      : {
          title: t('subscription.free'),
          detail: t('subscription.left', { left: messagesLeft }),
          onPress: () => navigation.navigate('Paywall'),
        };

  return (
    <Card flush>
      <ListRow
        leading={<Icon name="user" />}
        title={user.email}
        detail={t('settings.since', { date: dateOf(user.createdAt) })}
      />
      <ListRow leading={<Icon name="star" />} {...subscription} />
      <ListRow
        leading={<Icon name="log-out" />}
        title={t('signOut.title')}
        onPress={() => setDialog('signOut')}
      />
      {dialog === 'cancelPlan' && <CancelPlanDialog onClose={() => setDialog(null)} />}
      {dialog === 'signOut' && <SignOutDialog onClose={() => setDialog(null)} />}
    </Card>
  );
});
