import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { readTypedTime } from '../../helpers/typed/time';
import { useField, type FieldProps } from './FieldFrame';
import { MomentPicker } from './MomentPicker';
import { TextField } from './TextField';

export function TimeField<Form extends FieldValues>(field: FieldProps<Form, string>): ReactElement {
  const { value, onChange } = useField<Form, string>(field);
  const picker = (
    <MomentPicker
      mode="time"
      label={useTranslation().t('pickTime')}
      value={readTypedTime(value)}
      onPick={onChange}
    />
  );
  return (
    <TextField {...field} placeholder="HH:mm" keyboardType="numbers-and-punctuation" accessory={picker} />
  );
}
