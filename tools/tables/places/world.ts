import { searchKey, toSimplified } from '@astrology/guide/text';
import { commonest, romanised, shortName } from './names';
import type { ListedPlace, Named, Settlement, Town } from './sources';

const MIN_POPULATION = 15_000;
/** Their places are also found by pinyin, and need no state beside them. */
const CHINESE_SPEAKING = ['HK', 'MO', 'TW', 'SG'];
const COUNTRY_ALIASES: Partial<Record<string, string[]>> = {
  US: ['USA', 'United States', 'America'],
  GB: ['United Kingdom', 'Britain'],
};
/** GeoNames divides these countries otherwise than the database that names the states. */
const STATE_NAMES: Partial<Record<string, string>> = {
  'GB/ENG': 'England',
  'GB/SCT': 'Scotland',
  'GB/WLS': 'Wales',
  'GB/NIR': 'Northern Ireland',
};

const ENGLISH = new Intl.DisplayNames('en', { type: 'region', style: 'short' });
const CHINESE = new Intl.DisplayNames('zh', { type: 'region', style: 'short' });

const countryNamed = (code: string): Named => ({
  en: ENGLISH.of(code) ?? code,
  zh: CHINESE.of(code) ?? code,
  otherNames: COUNTRY_ALIASES[code] ?? [],
});

const stateCode = ({ country, admin1 }: Settlement): string => `${country}/${admin1}`;

/** GeoNames gives only a state's code. Its name is the one that most of its towns have in the other database. */
function nameStates(settlements: Settlement[], towns: Town[]): Map<string, string | undefined> {
  const keyOf = (place: Settlement | Town): string =>
    `${place.country}/${searchKey(place.name)}/${Math.round(place.longitude)}`;
  const townStates = new Map(towns.map((town) => [keyOf(town), town.state]));
  const votes = new Map<string, string[]>(settlements.map((settlement) => [stateCode(settlement), []]));
  for (const settlement of settlements) {
    const state = townStates.get(keyOf(settlement));
    if (state) votes.get(stateCode(settlement))?.push(state);
  }
  const majority = (states: string[]): string | undefined => {
    const leader = commonest(states);
    return states.filter((state) => state === leader).length > 0.75 * states.length ? leader : undefined;
  };
  return new Map([...votes].map(([code, states]) => [code, STATE_NAMES[code] ?? majority(states)]));
}

export function worldPlaces(settlements: Settlement[], towns: Town[]): ListedPlace[] {
  const states = nameStates(settlements, towns);
  return settlements
    .filter(
      ({ population, feature, country }) =>
        population >= MIN_POPULATION ||
        feature === 'PPLC' ||
        (country === 'TW' && feature.startsWith('PPLA')),
    )
    .map((settlement) => {
      const { name, country, admin1 } = settlement;
      const hanNames = settlement.hanNames.map(toSimplified);
      const zh = commonest(hanNames.map(shortName)) ?? '';
      const speaksChinese = CHINESE_SPEAKING.includes(country);
      const state = speaksChinese ? undefined : states.get(stateCode(settlement));
      const stateNames = state
        ? [{ en: state, zh: state, otherNames: country === 'US' ? [admin1] : [] }]
        : [];
      return {
        ...settlement,
        en: name,
        zh,
        otherNames: speaksChinese ? [...hanNames, romanised(zh)] : hanNames,
        within: [...stateNames, countryNamed(country)],
      };
    });
}
