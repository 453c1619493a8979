import { isNatalSystem, type Chart, type ChartSystem } from '@astrology/contract/chart';
import type { Person, Place } from '@astrology/contract/person';
import { METHODS_OF } from '@astrology/guide/systems';
import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, type ReactNode } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import useLatestCallback from 'use-latest-callback';
import { useDiscardGuard } from '../../navigation/guards/useDiscardGuard';
import { useAppNavigation, useRouteParams } from '../../navigation/routes';
import { drawStalks } from '../../services/charts/drawStalks';
import { preloadZiwei } from '../../services/charts/loadZiwei';
import { hapticSuccess } from '../../services/device/haptics';
import { useAppStores } from '../../store/AppStoresProvider';
import { archiveOf } from '../../store/ArchiveStore';
import { chartsOf } from '../../store/ChartStore';
import { currentPlaceOf } from '../../store/CurrentPlaceStore';
import type { Account } from '../../store/account';
import { useAccount } from '../../store/useAccount';
import { orderSchemaFor, type ChartOrder, type NewChartForm } from './newChartForm';

export interface NewChartState {
  form: UseFormReturn<NewChartForm, unknown, ChartOrder>;
  people: readonly Person[];
  /** The chosen person, when their unknown hour rules Zi Wei out. */
  blocked: Person | undefined;
  discardDialog: ReactNode;
  onSystem: (system: ChartSystem) => void;
  onPlace: (place: Place) => void;
  onAddPerson: () => void;
  onRectify: (person: Person) => void;
  onSubmit: () => void;
}

function fulfil(order: ChartOrder, account: Account): Promise<Chart> {
  const archive = archiveOf(account);
  const person = 'personId' in order ? archive.get(order.personId) : archive.self;
  if (!person) throw new Error('That person is no longer in the archive');
  if ('personId' in order) return chartsOf(account).saveNatal(order.system, person);

  const { method, numbers, ...cast } = order;
  const source = method === 'yarrow' ? drawStalks() : { method, numbers };
  return chartsOf(account).saveCast({ ...cast, source, gender: person.gender });
}

const usualMethod = (system: ChartSystem): NewChartForm['method'] =>
  isNatalSystem(system) ? 'time' : METHODS_OF[system][0];

export function useNewChart(): NewChartState {
  const { t } = useTranslation('charts');
  const navigation = useAppNavigation();
  const { system = 'bazi', personId } = useRouteParams<'NewChart'>();
  const { notices } = useAppStores();
  const account = useAccount();
  const [archive, here] = [archiveOf(account), currentPlaceOf(account)];
  const form = useForm<NewChartForm, unknown, ChartOrder>({
    defaultValues: {
      system,
      personId: personId ?? archive.self?.id ?? null,
      question: '',
      method: usualMethod(system),
      numbers: ['', ''],
      place: here.place,
    },
    resolver: (values, ...rest) => zodResolver(orderSchemaFor(values))(values, ...rest),
  });
  const guard = useDiscardGuard(form.watch('question').trim() !== '');
  const chosen = archive.get(form.watch('personId'));

  useEffect(preloadZiwei, []);
  useEffect(() => {
    if (here.place) form.setValue('place', here.place, { shouldValidate: true });
  }, [form, here.place]);

  const onSystem = useLatestCallback((next: ChartSystem) => {
    form.setValue('system', next);
    form.setValue('method', usualMethod(next));
    form.clearErrors();
  });
  const submit = form.handleSubmit(async (order) => {
    const chart = await fulfil(order, account);
    hapticSuccess();
    guard.allowLeaving();
    navigation.replace('ChartDetail', { chartId: chart.id });
  });
  return {
    form,
    people: archive.people,
    blocked: form.watch('system') === 'ziwei' && chosen?.birthTime === null ? chosen : undefined,
    discardDialog: guard.dialog,
    onSystem,
    onPlace: (place) => notices.watch(here.choose(place)),
    onAddPerson: () => navigation.navigate('PersonEditor', {}),
    onRectify: ({ id }) => navigation.navigate('Rectification', { personId: id }),
    onSubmit: () => notices.watch(submit(), t('form.notSaved')),
  };
}
