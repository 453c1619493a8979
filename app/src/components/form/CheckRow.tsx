import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SIZE, SPACE } from '../../constants/theme';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { Tappable } from '../ui/Tappable';

interface CheckRowProps {
  label: string;
  hint?: string;
  checked: boolean;
  onChange: (checked: boolean) => void;
}

export function CheckRow({ label, hint, checked, onChange }: CheckRowProps): ReactElement {
  return (
    <Tappable role="checkbox" aria-checked={checked} onPress={() => onChange(!checked)} style={styles.row}>
      <Icon name={checked ? 'check-square' : 'square'} tone={checked ? 'primary' : 'muted'} size={24} />
      <View style={styles.texts}>
        <AppText>{label}</AppText>
        {hint ? (
          <AppText size="small" tone="muted">
            {hint}
          </AppText>
        ) : null}
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md, minHeight: SIZE.touch },
  texts: { flex: 1 },
});
