import type { Place } from '@astrology/contract/person';
import { useDeferredValue, useEffect, useMemo, useState } from 'react';
import { useLanguage } from '../../helpers/i18n';
import { currentCoordinates } from '../../services/device/location';
import type * as PlaceList from '../../services/places/placeList';

interface PlaceSearch {
  state: 'loading' | 'ready' | 'listFailed' | 'locating' | 'locateFailed';
  found: PlaceList.FoundPlace[];
  isExact: boolean;
  reload: () => void;
  locate: () => Promise<void>;
}

export function usePlaceSearch(query: string, onLocated: (place: Place) => void): PlaceSearch {
  const language = useLanguage();
  const [list, setList] = useState<typeof PlaceList | null>(null);
  const [state, setState] = useState<PlaceSearch['state']>('loading');

  // The list is large, so it is loaded only when someone searches it.
  useEffect(() => {
    if (state !== 'loading') return;
    import('../../services/places/placeList').then(
      (loaded) => {
        setList(loaded);
        setState('ready');
      },
      () => setState('listFailed'),
    );
  }, [state]);

  const settledQuery = useDeferredValue(query);
  const results = useMemo(() => {
    if (!list || !settledQuery.trim()) return { found: [], isExact: true };
    const found = list.findPlaces(settledQuery, language);
    return found.length > 0
      ? { found, isExact: true }
      : { found: list.findSimilarPlaces(settledQuery, language), isExact: false };
  }, [list, settledQuery, language]);

  async function locate(): Promise<void> {
    setState('locating');
    const here = await currentCoordinates();
    if (here && list) onLocated({ ...list.nearestPlace(here.latitude, here.longitude, language), ...here });
    else setState('locateFailed');
  }

  return { ...results, state, locate, reload: () => setState('loading') };
}
