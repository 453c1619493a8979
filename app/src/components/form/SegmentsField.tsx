import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import type { Option } from './choice';
import { FieldFrame, useField, type FieldProps } from './FieldFrame';
import { Segments } from './Segments';

export function SegmentsField<Form extends FieldValues>({
  options,
  ...field
}: FieldProps<Form, string | null> & { options: readonly Option<string>[] }): ReactElement {
  const { value, onChange, error } = useField<Form, string | null>(field);
  return (
    <FieldFrame label={field.label} hint={field.hint} error={error}>
      <Segments label={field.label} options={options} value={value} onChange={onChange} />
    </FieldFrame>
  );
}
