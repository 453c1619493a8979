import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { RADIUS, SPACE, themedStyles } from '../../constants/theme';

export function Bubble({ from, ...view }: ViewProps & { from: 'user' | 'guide' }): ReactElement {
  const styles = useStyles();
  return <View {...view} style={[styles.bubble, styles[from]]} />;
}

const useStyles = themedStyles((palette) => ({
  bubble: {
    gap: SPACE.md,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.md,
    borderRadius: RADIUS.card,
  },
  user: {
    alignSelf: 'flex-end',
    maxWidth: '85%',
    gap: SPACE.xs,
    borderBottomRightRadius: SPACE.xs,
    backgroundColor: palette.userBubble,
  },
  guide: {
    borderTopLeftRadius: SPACE.xs,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: palette.border,
    backgroundColor: palette.guideBubble,
  },
}));
