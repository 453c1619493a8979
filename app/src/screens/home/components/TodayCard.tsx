import {
  dayPillarOf,
  lunarDateOf,
  monthPillarOf,
  solarTerm,
  termOfDay,
  yearPillarOf,
} from '@astrology/engine/calendar';
import { epochDayOf, type CivilDate } from '@astrology/engine/civil';
import { labelOf, lunarDateName, pillarName, solarTermName } from '@astrology/guide/terms';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/ui/AppText';
import { HeroCard } from '../../../components/ui/HeroCard';
import { SPACE } from '../../../constants/theme';
import { formatDate } from '../../../helpers/dates';
import { useLanguage } from '../../../helpers/i18n';

export function TodayCard({ today }: { today: CivilDate }): ReactElement {
  const { t } = useTranslation('home');
  const language = useLanguage();
  const day = epochDayOf(today);
  const term = termOfDay(day);
  const nextTerm = solarTerm(term.year, term.index + 1);
  const pillars = [
    ['year', yearPillarOf(term)],
    ['month', monthPillarOf(term)],
    ['day', dayPillarOf(day)],
  ] as const;
  return (
    <HeroCard>
      <AppText size="small" tone="onHero">
        {formatDate(today, language, 'longDate')}
      </AppText>
      <AppText size="headline" serif tone="onHero">
        {t('lunarDate', { date: lunarDateName(lunarDateOf(day))[language].toLowerCase() })}
      </AppText>
      <AppText size="small" tone="onHero">
        {t('term', {
          now: labelOf(solarTermName(term.name), language),
          next: labelOf(solarTermName(nextTerm.name), language),
          count: nextTerm.day - day,
        })}
      </AppText>
      <View style={styles.pillars}>
        {pillars.map(([position, pillar]) => (
          <View key={position} style={styles.pillar}>
            <AppText size="caption" tone="onHero">
              {t(`pillar.${position}`, { name: pillarName(pillar).en })}
            </AppText>
            <AppText size="title" serif tone="onHero">
              {pillar}
            </AppText>
          </View>
        ))}
      </View>
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  pillars: { flexDirection: 'row', gap: SPACE.sm, paddingTop: SPACE.md },
  pillar: { flex: 1, justifyContent: 'space-between' },
});
