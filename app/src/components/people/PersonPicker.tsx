import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FieldFrame } from '../form/FieldFrame';
import { PickerBox } from '../form/PickerBox';
import { PeopleSheet, type PeopleChoice } from './PeopleSheet';

interface PersonPickerProps extends PeopleChoice {
  label: string;
  error?: string;
  personId: string | null;
}

export function PersonPicker({ label, error, personId, ...choice }: PersonPickerProps): ReactElement {
  const { t } = useTranslation('people');
  const [isOpen, setOpen] = useState(false);
  const chosen = choice.people.find(({ id }) => id === personId);
  return (
    <FieldFrame label={label} error={error}>
      <PickerBox
        icon="user"
        label={label}
        value={chosen?.name}
        placeholder={t('form.choose')}
        invalid={Boolean(error)}
        onPress={() => setOpen(true)}
      />
      {isOpen && <PeopleSheet {...choice} title={label} onClose={() => setOpen(false)} />}
    </FieldFrame>
  );
}
