import type { Person } from '@astrology/contract/person';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { hapticSuccess } from '../../../services/device/haptics';
import { useAppStores } from '../../../store/AppStoresProvider';
import { draftOf, type PersonDraft } from './personDraft';
import { resolvePerson } from './resolvePerson';

export type PersonForm = UseFormReturn<PersonDraft, unknown, Person>;

export function usePersonForm(
  before: Partial<Person> & Pick<Person, 'id'>,
  save: (person: Person) => Promise<void>,
): { form: PersonForm; submit: () => void } {
  const { notices } = useAppStores();
  const { t } = useTranslation('people');
  const form = useForm<PersonDraft, unknown, Person>({
    defaultValues: draftOf(before),
    resolver: (draft) => resolvePerson(draft, before),
  });
  const submit = form.handleSubmit(
    (person) => save(person).then(hapticSuccess),
    () => notices.show(t('errors.summary')),
  );
  return { form, submit: () => notices.watch(submit(), t('form.saveFailed')) };
}
