import type { ReactElement } from 'react';
import { View } from 'react-native';
import { RADIUS, SPACE, themedStyles } from '../../constants/theme';
import { Row } from '../layouts/Row';
import { AppText } from './AppText';

/** A named score from 0 to 100, as a number and as a bar. */
export function ScoreBar({ label, score }: { label: string; score: number }): ReactElement {
  const styles = useStyles();
  return (
    <View
      accessible
      role="meter"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={score}
      style={styles.meter}
    >
      <Row>
        <AppText size="heading" style={styles.label}>
          {label}
        </AppText>
        <AppText size="title" tone="primary">
          {score}
        </AppText>
      </Row>
      <View style={styles.track}>
        <View style={[styles.bar, { width: `${score}%` }]} />
      </View>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  meter: { gap: SPACE.xs },
  label: { flex: 1 },
  track: { borderRadius: RADIUS.pill, backgroundColor: palette.fill },
  bar: { height: SPACE.sm, borderRadius: RADIUS.pill, backgroundColor: palette.accent },
}));
