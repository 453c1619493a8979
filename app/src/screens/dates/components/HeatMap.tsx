import { epochDayOf, weekdayOf, type CivilDate } from '@astrology/engine/civil';
import { TIERS, passesFilter, type JudgedDay } from '@astrology/engine/dates';
import { mod } from '@astrology/engine/ganzhi';
import { TIER_NAMES } from '@astrology/guide/dates';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { TIER_LOOKS, TierBadge } from '../../../components/calendar/TierBadge';
import { CELL_TEXT, FIRST_WEEKDAY, WeekGrid } from '../../../components/calendar/WeekGrid';
import { AfterFirstFrame } from '../../../components/layouts/AfterFirstFrame';
import { Row } from '../../../components/layouts/Row';
import { AppText } from '../../../components/ui/AppText';
import { Card } from '../../../components/ui/Card';
import { Icon } from '../../../components/ui/Icon';
import { Tappable } from '../../../components/ui/Tappable';
import { RADIUS, SPACE, useAppTheme } from '../../../constants/theme';
import { formatDate } from '../../../helpers/dates';
import { useLanguage } from '../../../helpers/i18n';
import type { DateSearch } from '../../../store/DateSearch';

/** From this score a cell is filled solid, so the best days stand out in grey as well. */
const OUTSTANDING = 80;
const OUTSTANDING_LOOK = { icon: 'check', tone: 'card', fill: 'good' } as const;
const HIDDEN_LOOK = { icon: 'slash', tone: 'muted', fill: 'card' } as const;

function HeatCell({
  day,
  isHidden,
  onPress,
}: {
  day: JudgedDay;
  isHidden: boolean;
  onPress: () => void;
}): ReactElement {
  const { t } = useTranslation('calendar');
  const { palette } = useAppTheme();
  const language = useLanguage();
  const look = day.score >= OUTSTANDING ? OUTSTANDING_LOOK : TIER_LOOKS[day.tier];
  const { icon, tone, fill } = isHidden ? HIDDEN_LOOK : look;
  const label = [
    formatDate(day.date, language, 'longDate'),
    t('results.score', { tier: TIER_NAMES[day.tier][language], score: day.score }),
    ...(isHidden ? [t('results.hidden')] : []),
  ].join(t('separator'));
  const colours = { backgroundColor: palette[fill], borderColor: palette[icon === 'check' ? 'good' : fill] };
  return (
    <Tappable aria-label={label} onPress={onPress} style={[styles.cell, colours]}>
      <AppText {...CELL_TEXT} size="label" tone={tone} style={isHidden && styles.struck}>
        {Number(day.date.slice(8))}
      </AppText>
      <View style={styles.score}>
        <Icon name={icon} tone={tone} size={12} />
        <AppText {...CELL_TEXT} size="caption" tone={tone}>
          {day.score}
        </AppText>
      </View>
    </Tappable>
  );
}

export const HeatMap = observer(function HeatMap({
  search,
  onOpen,
}: {
  search: DateSearch;
  onOpen: (date: CivilDate) => void;
}) {
  const { t } = useTranslation('calendar');
  const language = useLanguage();
  const { days, filter } = search;
  const monthStarts = days.filter(({ date }, index) => index === 0 || date.endsWith('-01'));
  const cellsFrom = (start: CivilDate): (ReactElement | null)[] => [
    ...Array.from({ length: mod(weekdayOf(epochDayOf(start)) - FIRST_WEEKDAY[language], 7) }, () => null),
    ...days
      .filter(({ date }) => date.startsWith(start.slice(0, 7)))
      .map((day) => (
        <HeatCell day={day} isHidden={!passesFilter(day, filter)} onPress={() => onOpen(day.date)} />
      )),
  ];
  return (
    <View style={styles.map}>
      <Row wraps>
        {TIERS.map((tier) => (
          <TierBadge key={tier} tier={tier} />
        ))}
      </Row>
      {monthStarts.map(({ date }) => (
        <Card key={date} flush style={styles.month}>
          <AppText role="heading" size="heading" centered>
            {formatDate(date, language, 'month')}
          </AppText>
          <AfterFirstFrame>
            <WeekGrid cells={cellsFrom(date)} />
          </AfterFirstFrame>
        </Card>
      ))}
      <AppText size="small" tone="muted">
        {t('results.mapHint')}
      </AppText>
    </View>
  );
});

const styles = StyleSheet.create({
  map: { gap: SPACE.md },
  month: { padding: SPACE.xs, paddingVertical: SPACE.sm, gap: SPACE.xs },
  cell: { paddingVertical: SPACE.xs, borderRadius: RADIUS.control, borderWidth: 1 },
  score: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 2 },
  struck: { textDecorationLine: 'line-through' },
});
