import { LinearGradient } from 'expo-linear-gradient';
import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { RADIUS, SPACE, useAppTheme } from '../../constants/theme';

/** The gradient card that leads a screen. Its text takes the `onHero` tone. */
export function HeroCard({ children }: PropsWithChildren): ReactElement {
  const { palette } = useAppTheme();
  return (
    <LinearGradient
      colors={[palette.heroFrom, palette.heroTo]}
      start={[0, 0]}
      end={[1, 1]}
      style={styles.card}
    >
      {children}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({ card: { borderRadius: RADIUS.hero, padding: SPACE.xl, gap: SPACE.xs } });
