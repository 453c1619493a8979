import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { RADIUS, SPACE, themedStyles } from '../../constants/theme';

interface CardProps extends ViewProps {
  /** For rows that bring their own padding. */
  flush?: boolean;
}

export function Card({ flush, style, ...view }: CardProps): ReactElement {
  const styles = useStyles();
  return <View {...view} style={[styles.card, !flush && styles.padded, style]} />;
}

const useStyles = themedStyles((palette) => ({
  card: {
    backgroundColor: palette.card,
    borderRadius: RADIUS.card,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: palette.border,
    overflow: 'hidden',
  },
  padded: { padding: SPACE.lg, gap: SPACE.md },
}));
