import type { ReactElement, ReactNode, Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { SIZE, SPACE, useAppTheme } from '../../constants/theme';
import { useControlStyles } from './controlStyles';

export interface TextBoxProps extends TextInputProps {
  label: string;
  invalid?: boolean;
  /** An icon or button inside the box's right edge. */
  accessory?: ReactNode;
  ref?: Ref<TextInput>;
}

export function TextBox({ label, invalid, accessory, style, ...input }: TextBoxProps): ReactElement {
  const control = useControlStyles();
  const { palette, dark } = useAppTheme();
  return (
    <View>
      <TextInput
        aria-label={label}
        placeholderTextColor={palette.muted}
        keyboardAppearance={dark ? 'dark' : 'light'}
        {...input}
        style={[
          control.box,
          control.text,
          invalid && control.invalid,
          input.multiline && styles.multiline,
          accessory ? styles.beforeAccessory : null,
          style,
        ]}
      />
      {accessory ? <View style={styles.accessory}>{accessory}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  multiline: { minHeight: 2 * SIZE.input, paddingVertical: SPACE.md, textAlignVertical: 'top' },
  beforeAccessory: { paddingRight: SIZE.input },
  accessory: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    right: 0,
    width: SIZE.input,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
