import type { ReactElement } from 'react';
import { View } from 'react-native';
import { SPACE, themedStyles } from '../../../constants/theme';

/** One solid or broken line. It is drawn, because the bundled font has no hexagram signs. */
export function LineBar({ isYang, isMoving }: { isYang: boolean; isMoving?: boolean }): ReactElement {
  const styles = useStyles();
  const stroke = [styles.stroke, isMoving && styles.moving];
  return (
    <View style={styles.line}>
      <View style={stroke} />
      {!isYang && <View style={stroke} />}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  line: { flexDirection: 'row', width: 56, height: SPACE.sm, gap: SPACE.sm },
  stroke: { flex: 1, borderRadius: 1, backgroundColor: palette.ink },
  moving: { backgroundColor: palette.accent },
}));
