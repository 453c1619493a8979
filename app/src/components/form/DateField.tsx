import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { readTypedDate } from '../../helpers/typed/date';
import { useField, type FieldProps } from './FieldFrame';
import { MomentPicker } from './MomentPicker';
import { TextField } from './TextField';

/** A date that is typed or picked. The form holds the text; `typedDateSchema` reads it. */
export function DateField<Form extends FieldValues>(field: FieldProps<Form, string>): ReactElement {
  const { value, onChange } = useField<Form, string>(field);
  const { t } = useTranslation();
  return (
    <TextField
      {...field}
      placeholder="YYYY-MM-DD"
      keyboardType="numbers-and-punctuation"
      accessory={
        <MomentPicker mode="date" label={t('pickDate')} value={readTypedDate(value).date} onPick={onChange} />
      }
    />
  );
}
