import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { SPACE } from '../../constants/theme';
import type { Action } from '../ui/ActionButton';
import { AppText } from '../ui/AppText';
import { Icon, type IconName } from '../ui/Icon';
import { Tappable } from '../ui/Tappable';
import { useControlStyles } from './controlStyles';

interface PickerBoxProps extends Action {
  icon: IconName;
  value: string | undefined;
  placeholder: string;
  invalid: boolean;
}

/** Looks like an input, and opens a sheet in which its value is chosen. */
export function PickerBox({
  icon,
  label,
  value,
  placeholder,
  invalid,
  onPress,
}: PickerBoxProps): ReactElement {
  const control = useControlStyles();
  return (
    <Tappable
      aria-label={`${label}: ${value ?? placeholder}`}
      onPress={() => onPress()}
      style={[control.box, invalid && control.invalid, styles.box]}
    >
      <AppText tone={value ? 'text' : 'muted'} style={styles.value}>
        {value ?? placeholder}
      </AppText>
      <Icon name={icon} tone="primary" />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  box: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm, paddingVertical: SPACE.sm },
  value: { flex: 1 },
});
