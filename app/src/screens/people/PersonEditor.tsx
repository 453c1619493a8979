import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/layouts/Screen';
import { ActionButton } from '../../components/ui/ActionButton';
import { Callout } from '../../components/ui/Callout';
import { newId } from '../../helpers/newId';
import { useDiscardGuard } from '../../navigation/guards/useDiscardGuard';
import { useAppNavigation, useRouteParams } from '../../navigation/routes';
import { archiveOf } from '../../store/ArchiveStore';
import { useAccountStore } from '../../store/useAccount';
import { BirthFields } from './form/BirthFields';
import { IdentityFields } from './form/IdentityFields';
import { likelyDuplicate } from './form/likelyDuplicate';
import { usePersonForm } from './form/usePersonForm';

export const PersonEditor = observer(function PersonEditor() {
  const { t } = useTranslation(['people', 'common']);
  const navigation = useAppNavigation();
  const { personId, prefill } = useRouteParams<'PersonEditor'>();
  const archive = useAccountStore(archiveOf);
  const [id] = useState(() => personId ?? newId());
  const [opened] = useState(() => archive.get(id));

  const { form, submit } = usePersonForm(opened ?? { ...prefill, id }, async (person) => {
    await archive.save(person, opened);
    guard.allowLeaving();
    navigation.goBack();
  });
  const guard = useDiscardGuard(form.formState.isDirty);
  const duplicate =
    !opened &&
    likelyDuplicate(
      form.watch(),
      archive.people.filter((person) => person.id !== id),
    );

  return (
    <Screen
      title={opened ? t('form.editTitle', { name: opened.name }) : t('form.addTitle')}
      footer={
        <>
          {duplicate && <Callout tone="caution" text={t('form.duplicate', { name: duplicate.name })} />}
          <ActionButton label={t('common:save')} busy={form.formState.isSubmitting} onPress={submit} />
        </>
      }
    >
      <IdentityFields form={form} />
      <BirthFields form={form} />
      {guard.dialog}
    </Screen>
  );
});
