import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/layouts/Screen';
import { ActionButton } from '../../components/ui/ActionButton';
import { AppText } from '../../components/ui/AppText';
import { newId } from '../../helpers/newId';
import { archiveOf } from '../../store/ArchiveStore';
import { useAccountStore } from '../../store/useAccount';
import { SignOutDialog } from '../account/components/SignOutDialog';
import { BirthFields } from './form/BirthFields';
import { IdentityFields } from './form/IdentityFields';
import { usePersonForm } from './form/usePersonForm';

export function Onboarding(): ReactElement {
  const { t } = useTranslation('people');
  const archive = useAccountStore(archiveOf);
  const [isLeaving, setLeaving] = useState(false);
  const [id] = useState(newId);
  const { form, submit } = usePersonForm({ id, relationship: 'self' }, (self) => archive.save(self));
  return (
    <Screen
      top
      title={t('onboarding.title')}
      actions={<ActionButton kind="plain" label={t('onboarding.signOut')} onPress={() => setLeaving(true)} />}
      footer={
        <ActionButton label={t('onboarding.save')} busy={form.formState.isSubmitting} onPress={submit} />
      }
    >
      <AppText tone="muted">{t('onboarding.intro')}</AppText>
      <IdentityFields form={form} />
      <BirthFields form={form} />
      {isLeaving && <SignOutDialog onClose={() => setLeaving(false)} />}
    </Screen>
  );
}
