import { LANGUAGES } from '@astrology/contract/primitives';
import { solarYearOf, termOfDay } from '@astrology/engine/calendar';
import { epochDayOf, yearOf, type CivilDate } from '@astrology/engine/civil';
import * as ganzhi from '@astrology/engine/ganzhi';
import { ANIMAL_NAMES, ELEMENT_NAMES, ROLE_NAMES, baziTermName, signName } from '../terms';
import { foldText, hasHan } from '../text';
import type { ClaimSubject, Meaning, Naming } from './types';
import * as words from './vocabulary/statements';

type Entry = [word: string, meaning: Meaning];

const entries = (list: string, meaning: Meaning): Entry[] =>
  list.split(/[,\n]/).flatMap((word): Entry[] => (word.trim() ? [[word.trim().toLowerCase(), meaning]] : []));
const signs = (list: string, naming: Naming): Entry[] => entries(list, { kind: 'signs', namings: [naming] });
const pairs = <Key extends string, Value>(table: Partial<Record<Key, Value>>) =>
  Object.entries(table) as [Key, Value][];

const pinyinOf = (sign: ganzhi.Sign): string =>
  ganzhi.cyclic(ganzhi.isStem(sign) ? words.PINYIN.stems : words.PINYIN.branches, ganzhi.indexOfSign(sign));

function signEntries(sign: ganzhi.Sign): Entry[] {
  const named = ganzhi.isStem(sign) ? { stem: sign } : { branch: sign };
  return [
    ...signs(sign, { form: 'characters', ...named }),
    // "Wu" is both 戊 and 午, so it names a sign without saying which.
    ...(words.PINYIN.ordinaryWords.includes(pinyinOf(sign))
      ? []
      : signs(pinyinOf(sign), { form: 'pinyin', ...(pinyinOf(sign) !== 'wu' && named) })),
    ...(ganzhi.isStem(sign)
      ? signs(
          `${signName(sign).en}, ${ganzhi.isYang(sign) ? '阳' : '阴'}${ELEMENT_NAMES[ganzhi.elementOf(sign)].zh}`,
          { form: 'polarity', ...named },
        )
      : signs(Object.values(ANIMAL_NAMES[ganzhi.animalOf(sign)]).join(), { form: 'animal', ...named })),
  ];
}

function pillarEntries(pillar: ganzhi.Pillar): Entry[] {
  const [stem, branch] = [ganzhi.stemOf(pillar), ganzhi.branchOf(pillar)];
  const sounds = [pinyinOf(stem), pinyinOf(branch)];
  return [
    ...signs(pillar, { form: 'characters', stem, branch }),
    ...signs(`${sounds.join(' ')}, ${sounds.join('')}`, { form: 'pinyin', stem, branch }),
  ];
}

const placeEntries = (position: ganzhi.PillarPosition): Entry[] =>
  LANGUAGES.flatMap((language) =>
    words.UNITS[position][language].flatMap((unit) => [
      ...entries(unit, { kind: 'unit', position }),
      ...pairs(words.PLACES).flatMap(([part, names]) =>
        entries(names[language].replaceAll('_', unit), { kind: 'place', position, part }),
      ),
    ]),
  );

const godEntries = (): Entry[] => [
  ...ganzhi.TEN_GODS.flatMap((god) =>
    entries([god, baziTermName(god).en, words.OTHER_GOD_NAMES[god]].join(), { kind: 'god', gods: [god] }),
  ),
  ...ganzhi.ELEMENT_ROLES.flatMap((role) =>
    entries([ROLE_NAMES[role].en, ROLE_NAMES[role].zh, words.OTHER_ROLE_NAMES[role]].join(), {
      kind: 'god',
      gods: ganzhi.TEN_GODS.filter((god) => ganzhi.roleOfGod(god) === role),
    }),
  ),
];

const fixedEntries = (): Entry[] => [
  ...pairs(words.MARKERS).flatMap(([kind, list]) => entries(list, { kind })),
  [',', { kind: 'pause' }],
  ...entries(words.PLAIN_WORDS, { kind: 'word' }),
  ...[...ganzhi.STEMS, ...ganzhi.BRANCHES].flatMap(signEntries),
  ...signs('wu earth', { form: 'pinyin', stem: '戊' }),
  ...signs('wu fire', { form: 'pinyin', branch: '午' }),
  ...ganzhi.PILLARS.flatMap(pillarEntries),
  ...ganzhi.ELEMENTS.flatMap((element) =>
    signs(Object.values(ELEMENT_NAMES[element]).join(), { form: 'element', element }),
  ),
  ...pairs(words.OTHER_ANIMAL_NAMES).flatMap(([branch, list]) => signs(list, { form: 'animal', branch })),
  ...ganzhi.PILLAR_POSITIONS.flatMap(placeEntries),
  ...entries(words.PASSING_YEAR, { kind: 'unit', position: 'year', isPassing: true }),
  ...entries(words.DAY_MASTER, { kind: 'place', position: 'day', part: 'stem' }),
  ...entries(words.DAY_BRANCH, { kind: 'place', position: 'day', part: 'branch' }),
  ...entries(words.MONTH_BRANCH, { kind: 'place', position: 'month', part: 'branch' }),
  ...godEntries(),
];

/** The full name, and the given name that a reply would use. */
export function namesOf({ name }: ClaimSubject): string[] {
  const parts = name.split(' ');
  const given =
    parts.length === 1 && hasHan(name) && name.length > 2
      ? [name.slice(1)]
      : parts.filter((part, index) => index === 0 || hasHan(part));
  return [name, ...given];
}

function personEntries(people: readonly ClaimSubject[]): Entry[] {
  const others = (gender?: string): ClaimSubject[] =>
    people.filter((person) => !person.isSelf && (!gender || (person.gender ?? gender) === gender));
  return [
    ...entries(words.EVERYONE, { kind: 'person', candidates: people }),
    ...entries(words.READER, { kind: 'person', candidates: people.filter(({ isSelf }) => isSelf) }),
    ...pairs(words.PRONOUNS).flatMap(([gender, list]) =>
      entries(list, { kind: 'person', candidates: others(gender), isPronoun: true }),
    ),
    ...words.KIN.flatMap(([list, relationships, gender]) =>
      entries(list, {
        kind: 'person',
        candidates: others(gender).filter(
          ({ relationship }) => !relationship || relationships.includes(relationship),
        ),
      }),
    ),
  ];
}

/** Until the start of spring, "this year" may fairly mean the civil year or the one still running. */
function yearEntries(today: CivilDate, asked: readonly number[]): Entry[] {
  const current = [yearOf(today), solarYearOf(termOfDay(epochDayOf(today)))];
  return [
    ...entries(words.PRESENT, { kind: 'present', years: current }),
    ...entries(words.DATES, {
      kind: 'date',
      years: [...current, ...asked, ...asked.map((year) => year - 1)],
    }),
    ...pairs(words.RELATIVE_YEARS).flatMap(([list, shift]) =>
      entries(list, { kind: 'year', years: current.map((year) => year + shift) }),
    ),
  ];
}

export type Lexicon = (written: string) => Meaning | undefined;

let fixed: Map<string, Meaning> | undefined;

export function lexiconFor(
  people: readonly ClaimSubject[],
  today: CivilDate,
  yearsAsked: readonly number[] = [],
): Lexicon {
  const common = (fixed ??= new Map(fixedEntries()));
  const particular = new Map([...personEntries(people), ...yearEntries(today, yearsAsked)]);
  const named = new Map<string, ClaimSubject[]>();
  for (const person of people)
    for (const name of namesOf(person).map(foldText)) named.set(name, [...(named.get(name) ?? []), person]);
  return (written) => {
    if (written === 'may') return undefined;
    const word = written.toLowerCase();
    const [candidates, ordinary] = [named.get(word), particular.get(word) ?? common.get(word)];
    // Its capital tells Will from "will".
    return candidates && (!ordinary || written !== word) ? { kind: 'person', candidates } : ordinary;
  };
}
