import type { Person } from '@astrology/contract/person';
import { castBazi } from '@astrology/engine/bazi';
import { observer } from 'mobx-react-lite';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/layouts/Screen';
import { Section } from '../../components/layouts/Section';
import { ActionButton } from '../../components/ui/ActionButton';
import { ConfirmDialog } from '../../components/ui/ConfirmDialog';
import { EmptyState } from '../../components/ui/EmptyState';
import { IconAction } from '../../components/ui/IconAction';
import { useAppNavigation, useRouteParams } from '../../navigation/routes';
import { useAppStores } from '../../store/AppStoresProvider';
import { archiveOf } from '../../store/ArchiveStore';
import { useAccountStore } from '../../store/useAccount';
import { SyncMark } from '../sync/SyncMark';
import { BirthCard } from './components/BirthCard';
import { PersonLinks } from './components/PersonLinks';
import { PillarsCard } from './components/PillarsCard';

function DeletePerson({ person }: { person: Person }): ReactElement {
  const { t } = useTranslation(['people', 'common']);
  const navigation = useAppNavigation();
  const archive = useAccountStore(archiveOf);
  const { notices } = useAppStores();
  const [isAsking, setAsking] = useState(false);
  const remove = (): void => {
    setAsking(false);
    notices.watch(archive.remove(person.id).then(() => navigation.goBack()));
  };
  return (
    <>
      <ActionButton kind="danger" label={t('person.delete')} onPress={() => setAsking(true)} />
      {isAsking && (
        <ConfirmDialog
          title={t('person.deleteTitle', { name: person.name })}
          body={t('person.deleteBody')}
          confirmLabel={t('common:delete')}
          onConfirm={remove}
          onCancel={() => setAsking(false)}
        />
      )}
    </>
  );
}

export const PersonPage = observer(function PersonPage() {
  const { t } = useTranslation(['people', 'common']);
  const navigation = useAppNavigation();
  const { personId } = useRouteParams<'Person'>();
  const archive = useAccountStore(archiveOf);
  const person = archive.get(personId);
  if (!person) {
    return (
      <Screen title={t('archive.title')}>
        <EmptyState icon="user-x" title={t('person.gone')} />
      </Screen>
    );
  }

  const ask = (): void =>
    navigation.push('Conversation', { opening: { personIds: person.isSelf ? [] : [personId] } });
  return (
    <Screen
      title={person.name}
      actions={
        <IconAction
          icon="edit-2"
          label={t('common:edit')}
          onPress={() => navigation.navigate('PersonEditor', { personId })}
        />
      }
      footer={
        <ActionButton
          icon="message-circle"
          label={person.isSelf ? t('person.askSelf') : t('person.ask', { name: person.name })}
          onPress={ask}
        />
      }
    >
      <SyncMark collection="people" id={personId} />
      <BirthCard person={person} self={archive.self} />
      <Section
        title={t('person.pillars')}
        action={{
          label: t('person.fullChart'),
          onPress: () => navigation.navigate('NatalChart', { personId }),
        }}
      >
        <PillarsCard pillars={castBazi(person).pillars} />
      </Section>
      <PersonLinks person={person} />
      {!person.isSelf && <DeletePerson person={person} />}
    </Screen>
  );
});
