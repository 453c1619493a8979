import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { CheckRow } from './CheckRow';
import { useField, type FieldProps } from './FieldFrame';

export function CheckField<Form extends FieldValues>(field: FieldProps<Form, boolean>): ReactElement {
  const { value, onChange } = useField<Form, boolean>(field);
  return <CheckRow label={field.label} hint={field.hint} checked={value} onChange={onChange} />;
}
