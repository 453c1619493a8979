import { lunarDateOf } from '@astrology/engine/calendar';
import { epochDayOf } from '@astrology/engine/civil';
import type { JudgedDay } from '@astrology/engine/dates';
import type { ExplainedReason } from '@astrology/guide/dates';
import { labelOf, lunarDateName, pillarName } from '@astrology/guide/terms';
import { useIsFocused } from '@react-navigation/native';
import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ReasonList } from '../../../components/calendar/ReasonList';
import { TierBadge } from '../../../components/calendar/TierBadge';
import { Row } from '../../../components/layouts/Row';
import { Sheet } from '../../../components/layouts/Sheet';
import { AppText } from '../../../components/ui/AppText';
import { useLanguage } from '../../../helpers/i18n';
import { useAppNavigation } from '../../../navigation/routes';

export function LunarLine({ day }: { day: JudgedDay }): ReactElement {
  const { t } = useTranslation('calendar');
  const language = useLanguage();
  const date = lunarDateName(lunarDateOf(epochDayOf(day.date)))[language].toLowerCase();
  return (
    <AppText size="caption" tone="muted">
      {[t('lunarDate', { date }), labelOf(pillarName(day.pillar), language)].join(' · ')}
    </AppText>
  );
}

interface VerdictSheetProps extends PropsWithChildren {
  title: string;
  day: JudgedDay;
  reasons: ExplainedReason[];
  onClose: () => void;
}

/** A day's verdict in full. It steps aside while a cited passage is open, and is there again on return. */
export function VerdictSheet({
  title,
  day,
  reasons,
  onClose,
  children,
}: VerdictSheetProps): ReactElement | null {
  const navigation = useAppNavigation();
  if (!useIsFocused()) return null;
  return (
    <Sheet title={title} onClose={onClose}>
      <LunarLine day={day} />
      <Row>
        <TierBadge tier={day.tier} score={day.score} />
      </Row>
      <ReasonList reasons={reasons} onCite={(citation) => navigation.navigate('Reader', citation)} />
      {children}
    </Sheet>
  );
}
