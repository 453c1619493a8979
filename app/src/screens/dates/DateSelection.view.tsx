import { PLAN_RULES } from '@astrology/contract/plans';
import { MAX_RANGE_DAYS, PURPOSES } from '@astrology/engine/dates';
import { PURPOSE_NAMES, USUAL_RANGE_DAYS } from '@astrology/guide/dates';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { DateField } from '../../components/form/DateField';
import { DropdownField } from '../../components/form/DropdownField';
import { Row } from '../../components/layouts/Row';
import { Screen } from '../../components/layouts/Screen';
import { PersonPicker } from '../../components/people/PersonPicker';
import { PlacePicker } from '../../components/people/PlacePicker';
import { ActionButton } from '../../components/ui/ActionButton';
import { Pill } from '../../components/ui/Pill';
import { useLanguage } from '../../helpers/i18n';
import { OtherPeople } from './components/OtherPeople';
import type { DateSelectionState } from './useDateSelection';

const LIMITS = { free: PLAN_RULES.free.dateRangeDays, max: MAX_RANGE_DAYS };

export function DateSelectionView(form: DateSelectionState): ReactElement {
  const { control, values, people, isPremium } = form;
  const { t } = useTranslation('calendar');
  const language = useLanguage();
  return (
    <Screen title={t('form.title')} footer={<ActionButton label={t('form.submit')} onPress={form.submit} />}>
      <DropdownField
        control={control}
        name="purpose"
        label={t('form.purpose')}
        placeholder={t('form.purposePlaceholder')}
        options={PURPOSES.map((value) => ({ value, label: PURPOSE_NAMES[value][language] }))}
      />
      <PersonPicker
        label={t('form.person')}
        people={people}
        personId={values.personId}
        onPick={form.setPerson}
        onAdd={form.addPerson}
      />
      <OtherPeople {...form} />
      <DateField control={control} name="from" label={t('form.from')} />
      <View>
        <DateField
          control={control}
          name="to"
          label={t('form.to')}
          hint={t(isPremium ? 'form.premiumHint' : 'form.freeHint', LIMITS)}
        />
        <Row wraps>
          {[LIMITS.free, USUAL_RANGE_DAYS, LIMITS.max].map((days) => (
            <Pill
              key={days}
              label={t('form.days', { days })}
              icon={days > LIMITS.free && !isPremium ? 'lock' : undefined}
              onPress={() => form.setLength(days)}
            />
          ))}
        </Row>
      </View>
      <PlacePicker
        label={t('form.place')}
        hint={t('form.placeHint')}
        value={values.place}
        onChange={form.setPlace}
      />
    </Screen>
  );
}
