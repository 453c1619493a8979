import { PILLAR_POSITIONS, branchOf, stemOf, type NatalPillars } from '@astrology/engine/ganzhi';
import { POSITION_NAMES } from '@astrology/guide/terms';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SignGlyph } from '../../../components/charts/SignGlyph';
import { AppText } from '../../../components/ui/AppText';
import { Card } from '../../../components/ui/Card';
import { SPACE } from '../../../constants/theme';
import { useLanguage } from '../../../helpers/i18n';

export function PillarsCard({ pillars }: { pillars: NatalPillars }): ReactElement {
  const { t } = useTranslation('people');
  const language = useLanguage();
  return (
    <Card style={styles.columns}>
      {PILLAR_POSITIONS.map((position) => {
        const pillar = pillars[position];
        return (
          <View key={position} style={styles.column}>
            <AppText centered size="caption" tone="muted">
              {POSITION_NAMES[position][language]}
            </AppText>
            {pillar ? (
              [stemOf(pillar), branchOf(pillar)].map((sign) => <SignGlyph key={sign} sign={sign} />)
            ) : (
              <AppText centered size="small" tone="muted">
                {t('person.time.unknown')}
              </AppText>
            )}
          </View>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', gap: 0, paddingHorizontal: SPACE.sm },
  column: { flex: 1, gap: SPACE.sm },
});
