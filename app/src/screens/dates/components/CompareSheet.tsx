import type { Bilingual } from '@astrology/contract/primitives';
import { epochDayOf, weekdayOf } from '@astrology/engine/civil';
import type { JudgedDay } from '@astrology/engine/dates';
import { TIER_NAMES, spiritsAgainst, spiritsFor } from '@astrology/guide/dates';
import { weekdayName } from '@astrology/guide/terms';
import { observer } from 'mobx-react-lite';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { signed } from '../../../components/calendar/ReasonList';
import { TIER_LOOKS } from '../../../components/calendar/TierBadge';
import { Sheet } from '../../../components/layouts/Sheet';
import { AppText } from '../../../components/ui/AppText';
import { RADIUS, SPACE, themedStyles } from '../../../constants/theme';
import { formatDate } from '../../../helpers/dates';
import { useLanguage } from '../../../helpers/i18n';
import type { DateSearch } from '../../../store/DateSearch';

export const CompareSheet = observer(function CompareSheet({
  search,
  onClose,
}: {
  search: DateSearch;
  onClose: () => void;
}) {
  const styles = useStyles();
  const { t } = useTranslation('calendar');
  const language = useLanguage();
  const named = (names: Bilingual[]): string[] => names.map((name) => name[language]);

  const fitOf = (day: JudgedDay, personId: string): string => {
    const own = day.reasons.filter((reason) => 'personId' in reason && reason.personId === personId);
    if (own.some(({ allows }) => allows === 'avoid')) return t('compare.clash');
    return signed(own.reduce((sum, { points }) => sum + points, 0));
  };
  const columns = (cellOf: (day: JudgedDay) => ReactNode): ReactElement => (
    <View style={styles.columns}>
      {search.chosen.map((day) => (
        <View key={day.date} style={styles.column}>
          {cellOf(day)}
        </View>
      ))}
    </View>
  );
  const row = (label: string, linesOf: (day: JudgedDay) => string[], key = label): ReactElement => (
    <View key={key} style={styles.row}>
      <AppText role="heading" size="label" centered style={styles.label}>
        {label}
      </AppText>
      {columns((day) => (
        <AppText size="small" centered>
          {linesOf(day).join('\n') || t('compare.nothing')}
        </AppText>
      ))}
    </View>
  );

  return (
    <Sheet title={t('results.sideBySide')} onClose={onClose}>
      {columns(({ date, score, tier }) => (
        <>
          <AppText size="heading" centered>
            {formatDate(date, language, 'dayAndMonth')}
          </AppText>
          <AppText size="caption" tone="muted" centered>
            {weekdayName(weekdayOf(epochDayOf(date)))[language]}
          </AppText>
          <AppText size="display" tone={TIER_LOOKS[tier].tone} centered>
            {score}
          </AppText>
          <AppText size="caption" tone={TIER_LOOKS[tier].tone} centered>
            {TIER_NAMES[tier][language]}
          </AppText>
        </>
      ))}
      {row(t('compare.for'), (day) => named(spiritsFor(day)))}
      {row(t('compare.against'), (day) => named(spiritsAgainst(day)))}
      {search.people.map(({ id, name }) => row(t('compare.fit', { name }), (day) => [fitOf(day, id)], id))}
      {search.place &&
        row(t('results.bestHours'), (day) => search.hoursOf(day).map(({ from, to }) => `${from}–${to}`))}
    </Sheet>
  );
});

const useStyles = themedStyles((palette) => ({
  row: { gap: SPACE.sm },
  label: { padding: SPACE.xs, borderRadius: RADIUS.control, backgroundColor: palette.fill },
  columns: { flexDirection: 'row', gap: SPACE.sm },
  column: { flex: 1 },
}));
