import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { FieldFrame, useField, type FieldProps } from './FieldFrame';
import { TextBox, type TextBoxProps } from './TextBox';

export function TextField<Form extends FieldValues>({
  control,
  name,
  label,
  hint,
  ...box
}: FieldProps<Form, string> & TextBoxProps): ReactElement {
  const { value, onChange, onBlur, ref, error } = useField<Form, string>({ control, name, label });
  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <TextBox
        {...box}
        ref={ref}
        label={label}
        value={value}
        onChangeText={onChange}
        onBlur={onBlur}
        invalid={Boolean(error)}
      />
    </FieldFrame>
  );
}
