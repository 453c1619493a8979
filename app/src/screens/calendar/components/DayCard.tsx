import type { AlmanacDay } from '@astrology/engine/almanac';
import { branchOf, stemOf } from '@astrology/engine/ganzhi';
import { lunarDateName } from '@astrology/guide/terms';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SignGlyph } from '../../../components/charts/SignGlyph';
import { Row } from '../../../components/layouts/Row';
import { AppText } from '../../../components/ui/AppText';
import { Card } from '../../../components/ui/Card';
import { Icon } from '../../../components/ui/Icon';
import { SPACE } from '../../../constants/theme';
import { formatDate } from '../../../helpers/dates';
import { useLanguage } from '../../../helpers/i18n';
import { OCCASION_ICONS, type Occasion } from '../occasions';

export function DayCard({ day, occasions }: { day: AlmanacDay; occasions: Occasion[] }): ReactElement {
  const { t } = useTranslation('calendar');
  const language = useLanguage();
  const pillars = { year: day.yearPillar, month: day.monthPillar, day: day.pillar };
  return (
    <Card>
      <View>
        <AppText size="small" tone="muted" centered>
          {formatDate(day.date, language, 'longDate')}
        </AppText>
        <AppText size="headline" serif centered>
          {t('lunarDate', { date: lunarDateName(day.lunar)[language].toLowerCase() })}
        </AppText>
      </View>
      {occasions.map(({ kind, label }, index) => (
        <Row key={index} style={styles.occasion}>
          <Icon {...OCCASION_ICONS[kind]} size={16} />
          <AppText size="label" style={styles.label}>
            {label}
          </AppText>
        </Row>
      ))}
      <Row>
        {(['year', 'month', 'day'] as const).map((position) => (
          <View key={position} style={styles.pillar}>
            <AppText size="caption" tone="muted" centered>
              {t(`day.pillar.${position}`)}
            </AppText>
            <SignGlyph sign={stemOf(pillars[position])} />
            <SignGlyph sign={branchOf(pillars[position])} />
          </View>
        ))}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  occasion: { justifyContent: 'center' },
  label: { flexShrink: 1 },
  pillar: { flex: 1, gap: SPACE.xs },
});
