import type { Language } from '@astrology/contract/primitives';
import { lunarDateName, lunarDayName, lunarMonthName } from '@astrology/guide/terms';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CELL_TEXT } from '../../../components/calendar/WeekGrid';
import { AppText } from '../../../components/ui/AppText';
import { Icon } from '../../../components/ui/Icon';
import { Tappable } from '../../../components/ui/Tappable';
import { RADIUS, SPACE, themedStyles } from '../../../constants/theme';
import { formatDate } from '../../../helpers/dates';
import { useLanguage } from '../../../helpers/i18n';
import { OCCASION_ICONS, type MarkedDay } from '../occasions';

const MARK_SIZE = 12;

/** A Chinese festival or term name fits in a cell. In English the list under the grid names it. */
function captionOf({ lunar, occasions }: MarkedDay, language: Language): string {
  if (language === 'en')
    return lunar.day === 1 ? `${lunar.leap ? 'L' : ''}${lunar.month}/1` : String(lunar.day);
  const named = occasions.find(({ kind }) => kind !== 'birthday');
  return named?.label ?? (lunar.day === 1 ? lunarMonthName(lunar) : lunarDayName(lunar.day)).zh;
}

export function DayCell({
  day,
  isToday,
  onPress,
}: {
  day: MarkedDay;
  isToday: boolean;
  onPress: () => void;
}): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation('calendar');
  const language = useLanguage();
  const kinds = [...new Set(day.occasions.map(({ kind }) => kind))];
  const label = [
    formatDate(day.date, language, 'longDate'),
    t('lunarDate', { date: lunarDateName(day.lunar)[language].toLowerCase() }),
    ...day.occasions.map((occasion) => occasion.label),
    ...(isToday ? [t('today')] : []),
  ].join(t('separator'));
  return (
    <Tappable aria-label={label} onPress={onPress} style={[styles.cell, isToday && styles.today]}>
      <AppText {...CELL_TEXT} size="heading" tone={isToday ? 'primary' : 'text'}>
        {Number(day.date.slice(8))}
      </AppText>
      <AppText {...CELL_TEXT} size="caption" tone={day.lunar.day === 1 ? 'primary' : 'muted'}>
        {captionOf(day, language)}
      </AppText>
      <View style={styles.marks}>
        {kinds.map((kind) => (
          <Icon key={kind} {...OCCASION_ICONS[kind]} size={MARK_SIZE} />
        ))}
      </View>
    </Tappable>
  );
}

const useStyles = themedStyles((palette) => ({
  cell: { paddingTop: SPACE.xs, borderRadius: RADIUS.control, borderWidth: 1, borderColor: 'transparent' },
  today: { backgroundColor: palette.primarySoft, borderColor: palette.accent },
  marks: { flexDirection: 'row', justifyContent: 'center', minHeight: MARK_SIZE + 2 },
}));
