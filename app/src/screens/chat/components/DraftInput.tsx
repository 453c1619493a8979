import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput } from 'react-native';
import { SIZE, SPACE, TYPE, themedStyles, useAppTheme } from '../../../constants/theme';
import { growingInput } from '../../../services/device/growingInput';

const MOST_LINES = 6;

interface DraftInputProps {
  value: string;
  placeholder: string;
  onChange: (text: string) => void;
  onSend: () => void;
}

export function DraftInput({ value, placeholder, onChange, onSend }: DraftInputProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation('chat');
  const { palette, dark } = useAppTheme();
  const growing = growingInput(onSend);
  return (
    <TextInput
      {...growing}
      aria-label={t('composer.label')}
      value={value}
      onChangeText={onChange}
      placeholder={placeholder}
      placeholderTextColor={palette.muted}
      keyboardAppearance={dark ? 'dark' : 'light'}
      style={[styles.input, growing.style]}
    />
  );
}

const useStyles = themedStyles((palette) => ({
  input: {
    minHeight: SIZE.touch,
    maxHeight: MOST_LINES * TYPE.body.lineHeight,
    padding: SPACE.md,
    fontSize: TYPE.body.fontSize,
    color: palette.text,
    textAlignVertical: 'top',
  },
}));
