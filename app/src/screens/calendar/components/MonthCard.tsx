import { lunarMonthName } from '@astrology/guide/terms';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { WeekGrid } from '../../../components/calendar/WeekGrid';
import { Row } from '../../../components/layouts/Row';
import { AppText } from '../../../components/ui/AppText';
import { Card } from '../../../components/ui/Card';
import { IconAction } from '../../../components/ui/IconAction';
import { SPACE } from '../../../constants/theme';
import { formatDate } from '../../../helpers/dates';
import { useLanguage } from '../../../helpers/i18n';
import type { CalendarState } from '../useCalendar';
import { DayCell } from './DayCell';

export function MonthCard({
  today,
  month,
  cells,
  showMonthOf,
  openDay,
  ...neighbours
}: CalendarState): ReactElement {
  const { t } = useTranslation('calendar');
  const language = useLanguage();
  const lunarMonths = new Set(cells.flatMap((day) => (day ? lunarMonthName(day.lunar)[language] : [])));
  const stepTo = (side: 'previousMonth' | 'nextMonth'): ReactElement => (
    <IconAction
      icon={side === 'nextMonth' ? 'chevron-right' : 'chevron-left'}
      label={t(side)}
      disabled={!neighbours[side]}
      onPress={() => showMonthOf(neighbours[side] ?? month)}
    />
  );
  return (
    <Card flush style={styles.card}>
      <Row>
        {stepTo('previousMonth')}
        <View style={styles.titles}>
          <AppText role="heading" size="title" centered>
            {formatDate(month, language, 'month')}
          </AppText>
          <AppText size="caption" tone="muted" centered>
            {t('lunarSpan', { months: [...lunarMonths].join(' – ') })}
          </AppText>
        </View>
        {stepTo('nextMonth')}
      </Row>
      <WeekGrid
        cells={cells.map(
          (day) =>
            day && <DayCell day={day} isToday={day.date === today} onPress={() => openDay(day.date)} />,
        )}
      />
      <AppText size="caption" tone="muted" centered style={styles.hint}>
        {t('lunarHint')}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: SPACE.xs, paddingVertical: SPACE.md, gap: SPACE.sm },
  titles: { flex: 1 },
  hint: { paddingHorizontal: SPACE.md },
});
