import { PLAN_RULES, PREMIUM_FEATURES, type OfferId } from '@astrology/contract/plans';
import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Segments } from '../../components/form/Segments';
import { Screen } from '../../components/layouts/Screen';
import { ActionButton } from '../../components/ui/ActionButton';
import { AppText } from '../../components/ui/AppText';
import { Card } from '../../components/ui/Card';
import { Icon } from '../../components/ui/Icon';
import { ListRow } from '../../components/ui/ListRow';
import { useRouteParams } from '../../navigation/routes';
import { useAccount } from '../../store/useAccount';
import { RequestStatus } from '../shell/RequestStatus';
import { Hero } from './components/Hero';
import { useCheckout } from './useCheckout';

const LIMITS = {
  messages: PLAN_RULES.free.dailyMessages,
  freeDays: PLAN_RULES.free.dateRangeDays,
  premiumDays: PLAN_RULES.premium.dateRangeDays,
};

export const Paywall = observer(function Paywall() {
  const { t } = useTranslation(['account', 'common']);
  const wanted = useRouteParams<'Paywall'>()?.feature;
  const { plan } = useAccount();
  const { request, purchase, restore } = useCheckout();
  const [offerId, setOfferId] = useState<OfferId>('monthly');
  const offers = plan.offers.map(({ id }) => ({ value: id, label: t(`offers.${id}`) }));

  const footer = (
    <>
      <RequestStatus overlay request={request} />
      <Segments label={t('paywall.plans')} options={offers} value={offerId} onChange={setOfferId} />
      <AppText size="small" tone="muted" centered>
        {t('paywall.noPayment')}
      </AppText>
      <ActionButton label={t('paywall.purchase')} onPress={() => purchase(offerId)} />
      <ActionButton kind="plain" label={t('paywall.restore')} onPress={restore} />
    </>
  );
  return (
    <Screen title={t('common:premium')} footer={footer}>
      <Hero
        title={t('paywall.headline')}
        body={wanted ? t(`features.${wanted}.reason`, LIMITS) : t('paywall.pitch')}
      />
      <Card flush>
        {PREMIUM_FEATURES.map((feature) => (
          <ListRow
            key={feature}
            leading={<Icon name="check-circle" tone="primary" />}
            title={t(`features.${feature}.title`, LIMITS)}
            tone={feature === wanted ? 'primary' : 'text'}
          />
        ))}
      </Card>
    </Screen>
  );
});
