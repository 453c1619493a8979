import type { Place } from '@astrology/contract/person';
import { CRISIS_HELP, REFERRAL_LINES, referralFor } from '@astrology/guide/safety';
import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, type ReactNode } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { z } from 'zod';
import { currentLanguage } from '../../../helpers/i18n';
import { useDiscardGuard } from '../../../navigation/guards/useDiscardGuard';
import { usePremiumGate } from '../../../navigation/guards/usePremiumGate';
import { useAppNavigation, useRouteParams } from '../../../navigation/routes';
import { useAppStores } from '../../../store/AppStoresProvider';
import { archiveOf } from '../../../store/ArchiveStore';
import { currentPlaceOf } from '../../../store/CurrentPlaceStore';
import { multiReadingsOf } from '../../../store/readings/MultiReadingStore';
import { useAccount } from '../../../store/useAccount';
import { castFields } from '../../charts/newChartForm';
import { useRequest, type TrackedRequest } from '../../shell/useRequest';

interface Fields<Where> {
  question: string;
  personId: string | null;
  place: Where;
}

interface MultiReadingState {
  form: UseFormReturn<Fields<Place | null>, unknown, Fields<Place>>;
  request: TrackedRequest;
  needsHelp: boolean;
  discardDialog: ReactNode;
  onPlace: (place: Place) => void;
  onSubmit: () => void;
}

/** A question for a doctor, lawyer, adviser or helpline is never cast. */
function formSchema(): z.ZodType<Fields<Place>, Fields<Place | null>> {
  const { question, place } = castFields();
  return z.object({
    place,
    personId: z.string().nullable(),
    question: question.superRefine((text, context) => {
      const [referral, language] = [referralFor(text), currentLanguage()];
      if (referral)
        context.addIssue(
          referral === 'crisis' ? CRISIS_HELP[language].title : REFERRAL_LINES[referral][language],
        );
    }),
  });
}

export function useMultiReading(): MultiReadingState {
  const navigation = useAppNavigation();
  const { question = '', personId, conversationId } = useRouteParams<'MultiReading'>();
  const { notices } = useAppStores();
  const account = useAccount();
  const [archive, here] = [archiveOf(account), currentPlaceOf(account)];
  const allows = usePremiumGate();
  const request = useRequest();
  const form = useForm<Fields<Place | null>, unknown, Fields<Place>>({
    defaultValues: { question, personId: personId ?? archive.self?.id ?? null, place: here.place },
    resolver: (...values) => zodResolver(formSchema())(...values),
  });
  const guard = useDiscardGuard(form.watch('question').trim() !== '');

  useEffect(() => {
    if (here.place) form.setValue('place', here.place, { shouldValidate: true });
  }, [form, here.place]);

  const submit = form.handleSubmit((order) => {
    const person = archive.get(order.personId) ?? archive.self;
    if (!person || !allows('multiSystem')) return;
    request.run(async () => {
      const { id } = await multiReadingsOf(account).cast({ ...order, person, conversationId });
      guard.allowLeaving();
      navigation.replace('MultiResult', { readingId: id });
    });
  });
  return {
    form,
    request,
    needsHelp: form.formState.isSubmitted && referralFor(form.watch('question')) === 'crisis',
    discardDialog: guard.dialog,
    onPlace: (place) => notices.watch(here.choose(place)),
    onSubmit: () => notices.watch(submit()),
  };
}
