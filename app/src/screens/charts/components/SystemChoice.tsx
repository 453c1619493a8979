import { CHART_SYSTEMS, type ChartSystem } from '@astrology/contract/chart';
import { SYSTEM_NAMES } from '@astrology/guide/systems';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { SystemBadge } from '../../../components/charts/SystemBadge';
import { useChartWords } from '../../../components/charts/useChartWords';
import { FieldFrame } from '../../../components/form/FieldFrame';
import { AppText } from '../../../components/ui/AppText';
import { Tappable } from '../../../components/ui/Tappable';
import { RADIUS, SPACE, themedStyles } from '../../../constants/theme';

export const SystemChoice = memo(function SystemChoice({
  value,
  onChange,
}: {
  value: ChartSystem;
  onChange: (system: ChartSystem) => void;
}): ReactElement {
  const styles = useStyles();
  const { t, language } = useChartWords();
  return (
    <FieldFrame label={t('form.system')} hint={t(`about.${value}`)}>
      <View role="radiogroup" aria-label={t('form.system')} style={styles.systems}>
        {CHART_SYSTEMS.map((system) => (
          <Tappable
            key={system}
            role="radio"
            aria-checked={system === value}
            onPress={() => onChange(system)}
            style={[styles.system, system === value && styles.chosen]}
          >
            <SystemBadge system={system} />
            <AppText size="label" tone={system === value ? 'onPrimary' : 'text'} style={styles.name}>
              {SYSTEM_NAMES[system][language]}
            </AppText>
          </Tappable>
        ))}
      </View>
    </FieldFrame>
  );
});

const useStyles = themedStyles((palette) => ({
  systems: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
  system: {
    flexDirection: 'row',
    alignItems: 'center',
    flexBasis: '45%',
    flexGrow: 1,
    gap: SPACE.sm,
    padding: SPACE.xs,
    borderRadius: RADIUS.control + SPACE.xs,
    backgroundColor: palette.card,
  },
  chosen: { backgroundColor: palette.primary },
  name: { flex: 1 },
}));
