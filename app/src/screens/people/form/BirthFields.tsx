import { lunarDateOf } from '@astrology/engine/calendar';
import { epochDayOf } from '@astrology/engine/civil';
import { lunarDateName } from '@astrology/guide/terms';
import { useEffect, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { CheckField } from '../../../components/form/CheckField';
import { CheckRow } from '../../../components/form/CheckRow';
import { DateField } from '../../../components/form/DateField';
import { SegmentsField } from '../../../components/form/SegmentsField';
import { TextField } from '../../../components/form/TextField';
import { TimeField } from '../../../components/form/TimeField';
import { PlacePicker } from '../../../components/people/PlacePicker';
import { Card } from '../../../components/ui/Card';
import { formatDate, localToday } from '../../../helpers/dates';
import { useLanguage } from '../../../helpers/i18n';
import { clockQuestionOf } from './birthClock';
import { hasLeapTwin, readBirthDate } from './birthDate';
import type { PersonForm } from './usePersonForm';

const CALENDARS = ['solar', 'lunar'] as const;
const CLOCK_ANSWERS = ['before', 'after'] as const;

function DateFields({ form: { control, watch, trigger, formState } }: { form: PersonForm }): ReactElement {
  const { t } = useTranslation('people');
  const language = useLanguage();
  const draft = watch();
  const { date } = readBirthDate(draft, localToday());
  const field = { control, name: 'date', label: t('form.date') } as const;

  useEffect(() => {
    if (formState.isSubmitted) void trigger('date');
  }, [draft.calendar, draft.leapMonth, formState.isSubmitted, trigger]);

  return (
    <>
      <SegmentsField
        control={control}
        name="calendar"
        label={t('form.calendar')}
        options={CALENDARS.map((value) => ({ value, label: t(`form.${value}`) }))}
      />
      {draft.calendar === 'solar' ? (
        <DateField
          {...field}
          hint={date && t('form.asLunar', { date: lunarDateName(lunarDateOf(epochDayOf(date)))[language] })}
        />
      ) : (
        <>
          <TextField
            {...field}
            placeholder="YYYY-MM-DD"
            hint={date && t('form.asSolar', { date: formatDate(date, language) })}
          />
          {hasLeapTwin(draft.date) && (
            <CheckField control={control} name="leapMonth" label={t('form.leapMonth')} />
          )}
        </>
      )}
    </>
  );
}

function ClockFields({ form: { control, watch, setValue } }: { form: PersonForm }): ReactElement | null {
  const { t } = useTranslation('people');
  const draft = watch();
  const question = clockQuestionOf(draft, localToday());
  if (!question) return null;
  if (question.kind === 'summer') {
    return (
      <CheckRow
        label={t('form.standardTime')}
        hint={t('form.standardTimeHint', question)}
        checked={draft.clockRule === 'standard'}
        onChange={(checked) => setValue('clockRule', checked ? 'standard' : 'zone', { shouldDirty: true })}
      />
    );
  }
  const options = CLOCK_ANSWERS.map((value) => ({ value, label: t(`form.clock.${value}`) }));
  return (
    <SegmentsField
      control={control}
      name="clockRule"
      label={t(`form.clock.${question.kind}`, question)}
      options={options}
    />
  );
}

export function BirthFields({ form }: { form: PersonForm }): ReactElement {
  const { t } = useTranslation('people');
  const { control } = form;
  const place = useController({ control, name: 'place' });
  return (
    <Card>
      <DateFields form={form} />
      {!form.watch('timeUnknown') && (
        <TimeField control={control} name="time" label={t('form.time')} hint={t('form.timeHint')} />
      )}
      <CheckField control={control} name="timeUnknown" label={t('form.timeUnknown')} />
      <PlacePicker
        label={t('form.place')}
        value={place.field.value}
        onChange={place.field.onChange}
        error={place.fieldState.error?.message}
      />
      <ClockFields form={form} />
    </Card>
  );
}
