import { isLongRange } from '@astrology/contract/dates';
import type { Person, Place } from '@astrology/contract/person';
import { rangeFrom } from '@astrology/engine/dates';
import { usualRange } from '@astrology/guide/dates';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type Control } from 'react-hook-form';
import { localToday } from '../../helpers/dates';
import { readTypedDate } from '../../helpers/typed/date';
import { usePremiumGate } from '../../navigation/guards/usePremiumGate';
import { useAppNavigation, useRouteParams } from '../../navigation/routes';
import { archiveOf } from '../../store/ArchiveStore';
import { currentPlaceOf } from '../../store/CurrentPlaceStore';
import { useAccount } from '../../store/useAccount';
import { dateFormSchema, type DateForm } from './dateForm';

export interface DateSelectionState {
  control: Control<DateForm, unknown, unknown>;
  values: DateForm;
  people: readonly Person[];
  isPremium: boolean;
  setPerson: (person: Person) => void;
  setOthers: (ids: string[]) => void;
  setPlace: (place: Place) => void;
  setLength: (days: number) => void;
  addPerson: () => void;
  submit: () => void;
}

export function useDateSelection(): DateSelectionState {
  const params = useRouteParams<'DateSelection'>();
  const navigation = useAppNavigation();
  const allows = usePremiumGate();
  const account = useAccount();
  const archive = archiveOf(account);
  const currentPlace = currentPlaceOf(account).place;
  const usual = usualRange(params.from ?? localToday(), account.plan.plan);
  const { control, handleSubmit, setValue, watch, formState } = useForm({
    resolver: zodResolver(dateFormSchema),
    defaultValues: {
      purpose: params.purpose ?? null,
      personId: (archive.get(params.personId) ?? archive.self)?.id,
      otherPersonIds: params.otherPersonIds?.filter((id) => archive.get(id)) ?? [],
      from: usual.from,
      to: params.to ?? usual.to,
      place: params.place ?? null,
    },
  });
  const values = watch();

  const submit = handleSubmit(({ place, ...query }) => {
    if (isLongRange(query) && !allows('longDateRange')) return;
    navigation.navigate('DateResults', {
      query: { ...query, place: place ?? currentPlace ?? undefined, filter: params.filter },
    });
  });

  return {
    control,
    values: { ...values, place: values.place ?? currentPlace },
    people: archive.people,
    isPremium: account.plan.isPremium,
    setPerson: ({ id }) => {
      setValue('personId', id);
      setValue(
        'otherPersonIds',
        values.otherPersonIds.filter((other) => other !== id),
      );
    },
    setOthers: (ids) => setValue('otherPersonIds', ids),
    setPlace: (place) => setValue('place', place),
    setLength: (days) => {
      const { to } = rangeFrom(readTypedDate(values.from).date ?? usual.from, days);
      setValue('to', to, { shouldValidate: formState.isSubmitted });
    },
    addPerson: () => navigation.navigate('PersonEditor', {}),
    submit: () => void submit(),
  };
}
