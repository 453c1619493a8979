import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { Button } from 'react-native-paper';
import { RADIUS, SIZE, TYPE, useAppTheme } from '../../constants/theme';
import type { IconName } from './Icon';

const MODES = {
  main: 'contained',
  soft: 'contained-tonal',
  plain: 'text',
  danger: 'contained-tonal',
} as const;

export interface Action {
  label: string;
  onPress: () => void;
}

interface ActionButtonProps extends Action {
  kind?: keyof typeof MODES;
  icon?: IconName;
  busy?: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function ActionButton({
  label,
  onPress,
  kind = 'main',
  icon,
  busy,
  disabled,
  style,
}: ActionButtonProps): ReactElement {
  const { palette } = useAppTheme();
  return (
    <Button
      mode={MODES[kind]}
      icon={icon}
      loading={busy}
      disabled={disabled || busy}
      onPress={() => onPress()}
      {...(kind === 'danger' && { textColor: palette.danger, buttonColor: palette.dangerSoft })}
      style={[styles.button, style]}
      contentStyle={styles.content}
      labelStyle={styles.label}
    >
      {label}
    </Button>
  );
}

const styles = StyleSheet.create({
  button: { borderRadius: RADIUS.control },
  content: { minHeight: SIZE.input },
  label: { ...TYPE.heading, letterSpacing: 0 },
});
