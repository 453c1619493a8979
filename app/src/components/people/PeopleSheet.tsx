import type { Person } from '@astrology/contract/person';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { searchPeople, selfAmong } from '../../helpers/people';
import { SearchBox } from '../form/SearchBox';
import { Sheet } from '../layouts/Sheet';
import { ActionButton } from '../ui/ActionButton';
import { PersonRow } from './PersonRow';

export interface PeopleChoice {
  /** The whole archive. */
  people: readonly Person[];
  /** Ids of those who cannot be chosen here. */
  without?: readonly (string | null)[];
  onPick: (person: Person) => void;
  onAdd?: () => void;
}

interface PeopleSheetProps extends PeopleChoice {
  title: string;
  onClose: () => void;
}

export function PeopleSheet({
  title,
  people,
  without = [],
  onPick,
  onAdd,
  onClose,
}: PeopleSheetProps): ReactElement {
  const { t } = useTranslation('people');
  const [query, setQuery] = useState('');
  const self = selfAmong(people);
  const closeAnd = (then: () => void) => () => {
    onClose();
    then();
  };
  return (
    <Sheet tall title={title} onClose={onClose}>
      <SearchBox label={t('archive.search')} value={query} onChange={setQuery} />
      <FlatList
        keyboardShouldPersistTaps="handled"
        data={searchPeople(people, query).filter(({ id }) => !without.includes(id))}
        renderItem={({ item }) => (
          <PersonRow person={item} self={self} onPress={closeAnd(() => onPick(item))} />
        )}
        ListFooterComponent={
          onAdd && (
            <ActionButton kind="plain" icon="user-plus" label={t('archive.add')} onPress={closeAnd(onAdd)} />
          )
        }
      />
    </Sheet>
  );
}
