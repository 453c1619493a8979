import { isZone } from '@astrology/engine/time';
import { searchKey } from '@astrology/guide/text';
import { writeTable } from '../writeTable';
import { mainlandPlaces } from './mainland';
import { readSettlements, readTowns, type ListedPlace, type Named } from './sources';
import { worldPlaces } from './world';

const keysOf = (names: Named[]): string =>
  [...new Set(names.flatMap(({ en, zh, otherNames }) => [en, zh, ...otherNames]).map(searchKey))]
    .filter(Boolean)
    .join('|');

function regionRow({ within }: ListedPlace): string {
  const english = within.map(({ en }) => en).join(', ');
  const chinese = within
    .map(({ zh }) => zh)
    .reverse()
    .join(' ')
    .trim();
  return [keysOf(within), english, chinese].join('\t');
}

const settlements = readSettlements();
const towns = readTowns();
const isMainland = ({ country }: { country: string }): boolean => country === 'CN';
const places = [
  ...mainlandPlaces(settlements.filter(isMainland), towns.filter(isMainland)),
  ...worldPlaces(
    settlements.filter((settlement) => !isMainland(settlement) && isZone(settlement.zone)),
    towns,
  ),
].sort((a, b) => b.population - a.population);

const regions = [...new Set(places.map(regionRow))];
const zones = [...new Set(places.map(({ zone }) => zone))];
const rows = places.map((place) =>
  [
    keysOf([place]),
    place.en,
    place.zh,
    regions.indexOf(regionRow(place)),
    zones.indexOf(place.zone),
    place.latitude.toFixed(2),
    place.longitude.toFixed(2),
  ].join('\t'),
);
writeTable('app/src/services/places/places.generated.json', { regions, zones, rows });
