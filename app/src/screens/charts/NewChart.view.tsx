import { isNatalSystem, type CastSystem } from '@astrology/contract/chart';
import { METHODS_OF } from '@astrology/guide/systems';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SegmentsField } from '../../components/form/SegmentsField';
import { TextField } from '../../components/form/TextField';
import { Screen } from '../../components/layouts/Screen';
import { PersonPicker } from '../../components/people/PersonPicker';
import { PlacePicker } from '../../components/people/PlacePicker';
import { ActionButton } from '../../components/ui/ActionButton';
import { AppText } from '../../components/ui/AppText';
import { Callout } from '../../components/ui/Callout';
import { SystemChoice } from './components/SystemChoice';
import { numberFieldsOf } from './newChartForm';
import type { NewChartState } from './useNewChart';

function BirthFields({ form, people, blocked, onAddPerson, onRectify }: NewChartState): ReactElement {
  const { t } = useTranslation('charts');
  return (
    <>
      <PersonPicker
        label={t('form.person')}
        people={people}
        personId={form.watch('personId')}
        error={form.formState.errors.personId?.message}
        onPick={({ id }) => form.setValue('personId', id, { shouldValidate: true })}
        onAdd={onAddPerson}
      />
      {blocked && (
        <Callout
          tone="caution"
          text={t('form.needsHour', { name: blocked.name })}
          action={{ label: t('form.rectify'), onPress: () => onRectify(blocked) }}
        />
      )}
    </>
  );
}

function CastFields({ form, onPlace, system }: NewChartState & { system: CastSystem }): ReactElement {
  const { t } = useTranslation('charts');
  const { control } = form;
  const method = form.watch('method');
  const methods = METHODS_OF[system].map((value) => ({ value, label: t(`methods.${value}`) }));
  return (
    <>
      <TextField
        multiline
        control={control}
        name="question"
        label={t('form.question')}
        placeholder={t('form.questionExample')}
      />
      {methods.length > 1 && (
        <SegmentsField control={control} name="method" label={t('form.method')} options={methods} />
      )}
      <AppText size="small" tone="muted">
        {t(`methodHints.${method}`)}
      </AppText>
      {numberFieldsOf({ system, method }).map((field, index) => (
        <TextField
          key={index}
          control={control}
          name={`numbers.${index}`}
          label={t(`form.${field}`)}
          inputMode="numeric"
        />
      ))}
      <PlacePicker
        label={t('form.place')}
        hint={t('form.placeHint')}
        value={form.watch('place')}
        error={form.formState.errors.place?.message}
        onChange={onPlace}
      />
    </>
  );
}

export function NewChartView(state: NewChartState): ReactElement {
  const { t } = useTranslation('charts');
  const { form, blocked, discardDialog, onSystem, onSubmit } = state;
  const system = form.watch('system');
  return (
    <Screen
      title={t('form.title')}
      footer={
        <ActionButton
          label={t('form.submit')}
          busy={form.formState.isSubmitting}
          disabled={Boolean(blocked)}
          onPress={onSubmit}
        />
      }
    >
      <SystemChoice value={system} onChange={onSystem} />
      {isNatalSystem(system) ? <BirthFields {...state} /> : <CastFields {...state} system={system} />}
      {discardDialog}
    </Screen>
  );
}
