import type { Place } from '@astrology/contract/person';
import type { Language } from '@astrology/contract/primitives';
import { searchKey } from '@astrology/guide/text';
import Fuse from 'fuse.js';
import table from './places.generated.json';

const RESULT_COUNT = 25;

export interface FoundPlace {
  name: string;
  region: string;
  place: Place;
}

// The table is sorted by population. A row's first column holds its search keys.
const REGIONS = table.regions.map((row) => {
  const [keys = '', en = '', zh = ''] = row.split('\t');
  return { keys: keys.split('|').sort((a, b) => b.length - a.length), en, zh };
});
const ENTRIES = table.rows.map((row) => {
  const [keys = '', en = '', zh = '', region, zone, latitude, longitude] = row.split('\t');
  return {
    keys: keys.split('|'),
    en,
    zh: zh || en,
    region: REGIONS[Number(region)],
    tzName: table.zones[Number(zone)] ?? '',
    latitude: Number(latitude),
    longitude: Number(longitude),
  };
});
type Entry = (typeof ENTRIES)[number];

function present(entry: Entry, language: Language): FoundPlace {
  const { latitude, longitude, tzName } = entry;
  const [name, region] = [entry[language], entry.region?.[language] ?? ''];
  const placeName = language === 'zh' ? `${region} ${name}`.trim() : `${name}, ${region}`;
  return { name, region, place: { placeName, latitude, longitude, tzName } };
}

/** Whether the query is a place with its region before or after it: "Suzhou, Anhui" or 江苏省昆山市. */
function isNamedWithRegion({ keys, region }: Entry, query: string): boolean {
  return keys.some((key) => {
    if (!region || !(query.startsWith(key) || query.endsWith(key))) return false;
    const rest = region.keys.reduce((text, part) => text.replace(part, ''), query.replace(key, ''));
    return region.keys.some((part) => part.startsWith(rest));
  });
}

/** Whole names first, then beginnings, names with their region, and parts of names. */
export function findPlaces(typed: string, language: Language): FoundPlace[] {
  const query = searchKey(typed);
  if (!query) return [];
  const touching = ENTRIES.filter(({ keys }) =>
    keys.some((key) => key.includes(query) || query.includes(key)),
  );
  const ranked = new Set([
    ...touching.filter(({ keys }) => keys.includes(query)),
    ...touching.filter(({ keys }) => keys.some((key) => key.startsWith(query))),
    ...touching.filter((entry) => isNamedWithRegion(entry, query)),
    ...touching.filter(({ keys }) => keys.some((key) => key.includes(query))),
  ]);
  return [...ranked].slice(0, RESULT_COUNT).map((entry) => present(entry, language));
}

/** For misspellings. Fuzzy matching is slow, so it sees only names with the same first letter and a like length. */
export function findSimilarPlaces(typed: string, language: Language): FoundPlace[] {
  const query = searchKey(typed.split(/[,，]/)[0] ?? '');
  const alike = ENTRIES.filter(({ keys }) =>
    keys.some((key) => key[0] === query[0] && Math.abs(key.length - query.length) <= 2),
  );
  return new Fuse(alike, { keys: ['keys'], threshold: 0.35 })
    .search(query, { limit: RESULT_COUNT })
    .map(({ item }) => present(item, language));
}

export function nearestPlace(latitude: number, longitude: number, language: Language): Place {
  const shrink = Math.cos((latitude * Math.PI) / 180);
  const distance = (entry: Entry): number =>
    Math.hypot(entry.latitude - latitude, (entry.longitude - longitude) * shrink);
  return present(
    ENTRIES.reduce((best, entry) => (distance(entry) < distance(best) ? entry : best)),
    language,
  ).place;
}
