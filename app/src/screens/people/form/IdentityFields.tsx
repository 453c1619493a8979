import { RELATIONSHIPS, type Relationship } from '@astrology/contract/person';
import { GENDERS, type Gender } from '@astrology/engine/bazi';
import { SUGGESTED_KIN_ALIASES } from '@astrology/guide/mentions';
import { useEffect, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DropdownField } from '../../../components/form/DropdownField';
import { SegmentsField } from '../../../components/form/SegmentsField';
import { TextField } from '../../../components/form/TextField';
import { Row } from '../../../components/layouts/Row';
import { Card } from '../../../components/ui/Card';
import { Pill } from '../../../components/ui/Pill';
import { useLanguage } from '../../../helpers/i18n';
import { splitAliases } from './personDraft';
import type { PersonForm } from './usePersonForm';

const IMPLIED_GENDERS: Partial<Record<Relationship, Gender>> = { mother: 'female', father: 'male' };

export function IdentityFields({
  form: { control, setValue, getValues },
}: {
  form: PersonForm;
}): ReactElement {
  const { t } = useTranslation('people');
  const language = useLanguage();
  const [relationship, typedAliases] = useWatch({ control, name: ['relationship', 'aliases'] });
  const aliases = splitAliases(typedAliases);

  useEffect(() => {
    const implied = relationship && IMPLIED_GENDERS[relationship];
    if (implied && !getValues('gender')) setValue('gender', implied, { shouldValidate: true });
  }, [relationship, getValues, setValue]);

  function toggleAlias(alias: string, gender?: Gender): void {
    const isAdding = !aliases.includes(alias);
    const next = isAdding ? [...aliases, alias] : aliases.filter((each) => each !== alias);
    setValue('aliases', next.join(', '), { shouldDirty: true });
    if (isAdding && gender) setValue('gender', gender, { shouldValidate: true });
  }

  return (
    <Card>
      <TextField
        control={control}
        name="name"
        label={t('form.name')}
        autoCapitalize="words"
        autoCorrect={false}
      />
      {relationship !== 'self' && (
        <>
          <DropdownField
            control={control}
            name="relationship"
            label={t('form.relationship')}
            placeholder={t('form.choose')}
            options={RELATIONSHIPS.filter((value) => value !== 'self').map((value) => ({
              value,
              label: t(`relationship.${value}`),
            }))}
          />
          <TextField
            control={control}
            name="aliases"
            label={t('form.aliases')}
            hint={t('form.aliasesHint')}
          />
        </>
      )}
      {relationship === 'other' && (
        <Row wraps>
          {SUGGESTED_KIN_ALIASES[language].map(({ alias, gender }) => (
            <Pill
              key={alias}
              label={alias}
              selected={aliases.includes(alias)}
              onPress={() => toggleAlias(alias, gender)}
            />
          ))}
        </Row>
      )}
      <SegmentsField
        control={control}
        name="gender"
        label={t('form.gender')}
        hint={t('form.genderHint')}
        options={GENDERS.map((value) => ({ value, label: t(`gender.${value}`) }))}
      />
    </Card>
  );
}
