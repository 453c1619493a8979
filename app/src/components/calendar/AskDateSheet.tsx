import type { CivilDate } from '@astrology/engine/civil';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { calendarDateSchema } from '../../helpers/typed/calendarDate';
import { DateField } from '../form/DateField';
import { Sheet } from '../layouts/Sheet';
import { ActionButton } from '../ui/ActionButton';

const resolver = zodResolver(z.object({ date: calendarDateSchema }));

interface AskDateSheetProps {
  title: string;
  onPick: (date: CivilDate) => void;
  onClose: () => void;
}

export function AskDateSheet({ title, onPick, onClose }: AskDateSheetProps): ReactElement {
  const { t } = useTranslation('calendar');
  const { control, handleSubmit } = useForm({ resolver, defaultValues: { date: '' } });
  const submit = handleSubmit(({ date }) => {
    onClose();
    onPick(date);
  });
  return (
    <Sheet title={title} onClose={onClose}>
      <DateField control={control} name="date" label={t('date')} />
      <ActionButton label={t('show')} onPress={() => void submit()} />
    </Sheet>
  );
}
