import { LAST_YEAR } from '@astrology/engine/calendar';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { TextField } from '../../components/form/TextField';
import { Screen } from '../../components/layouts/Screen';
import { Callout } from '../../components/ui/Callout';
import { i18n } from '../../helpers/i18n';
import { readAmount, readWholeAmount } from '../../helpers/typed/amount';
import { typedSchema } from '../../helpers/typed/schema';
import { FacingCompass } from './components/FacingCompass';
import { HouseChart } from './components/HouseChart';

const FIRST_BUILD_YEAR = 1000;

const houseSchema = z.object({
  degrees: typedSchema(
    (typed) => readAmount(typed, 0, 360),
    () => i18n.t('charts:house.needsDegrees'),
  ),
  year: typedSchema(
    (typed) => readWholeAmount(typed, FIRST_BUILD_YEAR, LAST_YEAR),
    () => i18n.t('charts:house.needsYear', { first: FIRST_BUILD_YEAR, last: LAST_YEAR }),
  ),
});

export function FengShui(): ReactElement {
  const { t } = useTranslation('charts');
  const { control, watch, setValue } = useForm({
    mode: 'onTouched',
    defaultValues: { degrees: '', year: '' },
    resolver: zodResolver(houseSchema),
  });
  const typed = watch();
  const house = houseSchema.safeParse(typed).data;
  return (
    <Screen title={t('house.title')}>
      <FacingCompass
        typedDegrees={houseSchema.shape.degrees.safeParse(typed.degrees).data}
        onTake={(degrees) => setValue('degrees', String(degrees), { shouldValidate: true })}
      />
      <TextField
        control={control}
        name="degrees"
        label={t('house.degrees')}
        hint={t('house.degreesHint')}
        inputMode="decimal"
      />
      <TextField
        control={control}
        name="year"
        label={t('house.year')}
        hint={t('house.yearHint')}
        inputMode="numeric"
      />
      {house ? <HouseChart {...house} /> : <Callout text={t('house.prompt')} />}
    </Screen>
  );
}
