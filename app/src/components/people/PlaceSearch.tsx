import type { Place } from '@astrology/contract/person';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { SearchBox } from '../form/SearchBox';
import { ActionButton } from '../ui/ActionButton';
import { Callout } from '../ui/Callout';
import { ListRow } from '../ui/ListRow';
import { usePlaceSearch } from './usePlaceSearch';

interface PlaceSearchProps {
  onPick: (place: Place) => void;
  onEnterManually: () => void;
}

export function PlaceSearch({ onPick, onEnterManually }: PlaceSearchProps): ReactElement {
  const { t } = useTranslation(['people', 'common']);
  const [query, setQuery] = useState('');
  const { state, found, isExact, reload, locate } = usePlaceSearch(query, onPick);
  const hasList = state !== 'loading' && state !== 'listFailed';
  return (
    <>
      <SearchBox autoFocus label={t('place.search')} value={query} onChange={setQuery} />
      {state === 'loading' && <ActivityIndicator aria-label={t('common:loading')} />}
      {state === 'listFailed' && (
        <Callout
          tone="danger"
          text={t('place.listFailed')}
          action={{ label: t('common:retry'), onPress: reload }}
        />
      )}
      {state === 'locateFailed' && <Callout tone="caution" text={t('place.locateFailed')} />}
      {!isExact && <Callout text={t(found.length > 0 ? 'place.similar' : 'place.none')} />}
      <ScrollView keyboardShouldPersistTaps="handled">
        {found.map(({ name, region, place }, index) => (
          <ListRow key={index} title={name} detail={region} onPress={() => onPick(place)} />
        ))}
        {hasList && !query && (
          <ActionButton
            kind="plain"
            icon="navigation"
            label={t('place.locate')}
            busy={state === 'locating'}
            onPress={() => void locate()}
          />
        )}
        <ActionButton kind="plain" icon="edit-3" label={t('place.manual')} onPress={onEnterManually} />
      </ScrollView>
    </>
  );
}
