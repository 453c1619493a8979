import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/ui/AppText';
import { RADIUS, SPACE, useAppTheme } from '../../../constants/theme';

export function Hero({ title, body }: { title: string; body: string }): ReactElement {
  const { palette } = useAppTheme();
  return (
    <LinearGradient
      colors={[palette.heroFrom, palette.heroTo]}
      start={[0, 0]}
      end={[1, 1]}
      style={styles.hero}
    >
      <AppText role="heading" size="headline" tone="onHero">
        {title}
      </AppText>
      <AppText tone="onHero">{body}</AppText>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({ hero: { borderRadius: RADIUS.hero, padding: SPACE.xxl, gap: SPACE.sm } });
