import { searchKey } from '@astrology/guide/text';
import { romanised, shortName, spellings } from './names';
import { readDivisions } from './sources';
import type { Division, ListedPlace, Named, Point, Settlement, Town } from './sources';

/** The whole mainland keeps Beijing time on its documents; Xinjiang time is the user's to choose. */
const MAINLAND_ZONE = 'Asia/Shanghai';
const CHINA: Named = { en: 'China', zh: '', otherNames: ['中国'] };
const PROVINCE_NAMES: Partial<Record<string, string>> = {
  陕西: 'Shaanxi',
  西藏: 'Tibet',
  内蒙古: 'Inner Mongolia',
};
/** Rows of the official list that only group counties. */
const GROUPING = /^(市辖区|县)$|直辖县级/;
const DEVELOPMENT_ZONE = /(开发|管理|示范|园|实验|试验|名胜|产业|经济|保税)区$|镇$|街道$|乡$/;
/** Beijing, Shanghai, Tianjin and Chongqing, for which GeoNames has no official code. */
const MUNICIPALITY_CODES: Partial<Record<string, string>> = {
  22: '1101',
  23: '3101',
  28: '1201',
  33: '5001',
};
const SEATS = ['PPLC', 'PPLA', 'PPLA2', 'PPLA3'];

type Site = Point & {
  name: string;
  key: string;
  hanNames: string[];
  prefecture: string;
  rank: number;
  population: number;
};

const distance = (a: Point, b: Point): number =>
  Math.hypot(a.latitude - b.latitude, a.longitude - b.longitude);

function named({ name }: Division, spelled?: string): Named {
  const short = shortName(name);
  return {
    en: PROVINCE_NAMES[short] ?? spelled ?? romanised(short),
    zh: name,
    otherNames: [short, romanised(short)],
  };
}

/** Best evidence first: seats of government, then the county database, then any other settlement. */
function rankSites(settlements: Settlement[], towns: Town[]): Site[] {
  const coded = settlements
    .map((each) => ({ ...each, admin2: MUNICIPALITY_CODES[each.admin1] ?? each.admin2 }))
    .filter(({ admin2 }) => /^\d{4}$/.test(admin2));
  const prefectureAt = (point: Point): string =>
    coded.reduce((best, each) => (distance(each, point) < distance(best, point) ? each : best)).admin2;
  const sites = [
    ...settlements.map((each) => ({
      ...each,
      rank: SEATS.includes(each.feature) ? SEATS.indexOf(each.feature) : SEATS.length + 1,
    })),
    ...towns.map((town) => ({ ...town, hanNames: [], population: 0, rank: SEATS.length })),
  ];
  return sites
    .map((site) => ({ ...site, key: searchKey(site.name), prefecture: prefectureAt(site) }))
    .sort((a, b) => a.rank - b.rank || b.population - a.population);
}

/** A name counts only inside the division's own prefecture, so that a namesake elsewhere is never taken. */
function locate(division: Division, sites: Site[], parents: Division[]): ListedPlace | undefined {
  const short = shortName(division.name);
  const keys = spellings(short);
  const isCounty = division.code.length > 4;
  const scope = isCounty ? (parents[0]?.code ?? '') : division.code;
  const nearby = sites.filter(({ prefecture }) => prefecture.startsWith(scope));
  const namesake = nearby.find(
    ({ key, hanNames }) => keys.includes(key) || hanNames.some((name) => shortName(name) === short),
  );
  // A prefecture that is no city stands at its seat.
  const site = isCounty ? namesake : ((division.name.endsWith('市') ? namesake : undefined) ?? nearby[0]);
  if (!site) return undefined;
  // A county's seat often goes by the name of its town.
  const isOwnName = site === namesake && (site.rank < SEATS.indexOf('PPLA3') || keys.includes(site.key));
  const names = named(division, isOwnName ? site.name : undefined);
  if (site === namesake) names.otherNames.push(site.name);
  const within = parents.map((parent) =>
    named(parent, parent.code.length === 4 ? locate(parent, sites, [])?.en : undefined),
  );
  return { ...site, ...names, within: [...within, CHINA], zone: MAINLAND_ZONE };
}

export function mainlandPlaces(settlements: Settlement[], towns: Town[]): ListedPlace[] {
  const sites = rankSites(settlements, towns);
  const provinces = readDivisions('provinces');
  const prefectures = readDivisions('cities').filter(({ name }) => !GROUPING.test(name));
  const parentsOf = ({ code }: Division): Division[] =>
    [...prefectures, ...provinces].filter((parent) => parent.code !== code && code.startsWith(parent.code));
  const levels = {
    municipalities: provinces.filter(({ name }) => name.endsWith('市')),
    prefectures,
    counties: readDivisions('areas').filter(
      (county) => !DEVELOPMENT_ZONE.test(county.name) && county.name !== parentsOf(county)[0]?.name,
    ),
  };
  return Object.entries(levels).flatMap(([level, divisions]) => {
    const places = divisions.flatMap((division) => locate(division, sites, parentsOf(division)) ?? []);
    console.log(`Located ${places.length} of ${divisions.length} ${level}`);
    return places;
  });
}
