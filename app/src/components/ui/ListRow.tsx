import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SIZE, SPACE, type Tone } from '../../constants/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Tappable } from './Tappable';

interface ListRowProps {
  title: string;
  detail?: string;
  tone?: Tone;
  leading?: ReactNode;
  /** Replaces the chevron. It must not be a button if the row is one. */
  trailing?: ReactNode;
  onPress?: () => void;
}

export function ListRow({ title, detail, tone, leading, trailing, onPress }: ListRowProps): ReactElement {
  const content = (
    <>
      {leading}
      <View style={styles.texts}>
        <AppText tone={tone} numberOfLines={2}>
          {title}
        </AppText>
        {detail ? (
          <AppText size="small" tone="muted">
            {detail}
          </AppText>
        ) : null}
      </View>
      {trailing ?? (onPress && <Icon name="chevron-right" tone="muted" />)}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Tappable onPress={() => onPress()} style={styles.row}>
      {content}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    minHeight: SIZE.touch + SPACE.md,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.md,
  },
  texts: { flex: 1 },
});
