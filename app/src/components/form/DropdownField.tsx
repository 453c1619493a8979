import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { Dropdown } from 'react-native-element-dropdown';
import { RADIUS, themedStyles, useAppTheme } from '../../constants/theme';
import { Icon } from '../ui/Icon';
import type { Option } from './choice';
import { useControlStyles } from './controlStyles';
import { FieldFrame, useField, type FieldProps } from './FieldFrame';

interface DropdownFieldProps<Form extends FieldValues> extends FieldProps<Form, string | null> {
  options: Option<string>[];
  placeholder?: string;
}

export function DropdownField<Form extends FieldValues>({
  options,
  placeholder,
  ...field
}: DropdownFieldProps<Form>): ReactElement {
  const { value, onChange, error } = useField<Form, string | null>(field);
  const control = useControlStyles();
  const styles = useStyles();
  const { palette } = useAppTheme();
  return (
    <FieldFrame label={field.label} hint={field.hint} error={error}>
      <Dropdown
        testID={`${field.name}-dropdown`}
        accessibilityLabel={field.label}
        data={options}
        labelField="label"
        valueField="value"
        value={value}
        onChange={(option: Option<string>) => onChange(option.value)}
        placeholder={placeholder ?? field.label}
        autoScroll={false}
        activeColor={palette.primarySoft}
        renderRightIcon={() => <Icon name="chevron-down" tone="muted" />}
        style={[control.box, error ? control.invalid : null]}
        placeholderStyle={control.placeholder}
        selectedTextStyle={control.text}
        itemTextStyle={control.text}
        containerStyle={styles.menu}
      />
    </FieldFrame>
  );
}

const useStyles = themedStyles((palette) => ({
  menu: {
    backgroundColor: palette.card,
    borderColor: palette.outline,
    borderRadius: RADIUS.control,
    overflow: 'hidden',
  },
}));
