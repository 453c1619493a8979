import { ageOn, yearOf } from '@astrology/engine/civil';
import type { Member } from '../archive/Household';
import { withLast } from '../kinship/path';
import type { Traits } from '../lexicon/entry';
import { oneOf, preferring, type Scene, type Selection } from './referent';

type Rank = NonNullable<Traits['rank']>;

const bornOn = (members: readonly Member[], date: string | undefined): Member[] =>
  members.filter(({ person }) => person.birthDate === date);

/** 二姐 is the second of the sisters or, failing that, the second of all the children. The user counts too. */
function nthInFamily(members: readonly Member[], rank: number, { household }: Scene): Member[] {
  const link = members[0]?.places[0]?.[0]?.link;
  if (link !== 'sibling' && link !== 'child') return [];
  const brood = household.at([[{ link }]]).map(({ person }) => person);
  if (link === 'sibling' && household.user) brood.push(household.user);
  const alike = brood.filter(({ gender }) => members.some(({ person }) => person.gender === gender));
  const found = [alike, brood].map((people) =>
    bornOn(members, people.map(({ birthDate }) => birthDate).sort()[rank - 1]),
  );
  return found.find((each) => each.length > 0) ?? [];
}

function ranked(all: readonly Member[], rank: Rank, scene: Scene): readonly Member[] {
  const titled = all.filter(({ titles }) => titles.some((title) => title.rank === rank));
  if (titled.length > 0) return titled;
  const isCloseFamily = all.every(({ places }) => places[0]?.length === 1);
  // An archive holds only some of the uncles, so their birth dates cannot say who is second.
  const members = isCloseFamily
    ? all
    : all.filter(({ titles }) =>
        titles.every((title) => !title.rank || (rank === 'last' && title.rank !== 1)),
      );
  if (rank === 'middle') return members.length > 2 ? members.slice(1, -1) : members;
  if (rank === 1 || rank === 'last')
    return bornOn(members, members.at(rank === 1 ? 0 : -1)?.person.birthDate);
  return isCloseFamily ? nthInFamily(members, rank, scene) : members;
}

/** People round ages, and 虚岁 runs up to two years ahead, so the nearest within that will do. */
function aged(
  members: readonly Member[],
  [youngest, oldest]: readonly [number, number],
  today: string,
): Member[] {
  const distances = members.map(({ person }) => {
    const age = ageOn(person.birthDate, today);
    return Math.max(youngest - age, age - oldest, 0);
  });
  const nearest = Math.min(2, ...distances);
  return members.filter((_, at) => distances[at] === nearest);
}

const RAT_YEAR = 1900;
const LATEST_NEW_YEAR = '02-20';

/** People date their animal from either new year, so an early birthday may claim the year before. */
function isOfAnimal(birthDate: string, animal: number): boolean {
  const yearsOn = (yearOf(birthDate) - RAT_YEAR - animal) % 12;
  return yearsOn === 0 || (yearsOn === 1 && birthDate.slice(5) <= LATEST_NEW_YEAR);
}

/** Those whose birth fits a stated age, year or animal. */
export function bornAs(
  members: readonly Member[],
  { ages, yearEnding, animal }: Traits,
  { today }: Scene,
): readonly Member[] {
  if (yearEnding)
    return members.filter(({ person }) => String(yearOf(person.birthDate)).endsWith(yearEnding));
  if (animal !== undefined) return members.filter(({ person }) => isOfAnimal(person.birthDate, animal));
  return ages && today ? aged(members, ages, today) : members;
}

/** Cuts those whom a kin word fits, given eldest first, down to those its traits describe. */
export function narrow(fitting: readonly Member[], traits: Traits, scene: Scene): Selection {
  const { rank, twin, plural, count } = traits;
  let members = bornAs(fitting, traits, scene);
  if (members.length === 0) return { members: fitting, isSure: false };
  if (twin) {
    const isTwin = ({ person, places }: Member): boolean =>
      person.birthDate === scene.household.user?.birthDate ||
      bornOn(
        scene.household.at(places.map((place) => withLast(place, { gender: undefined }))),
        person.birthDate,
      ).length > 1;
    if (!members.some(isTwin)) return { members, isSure: false };
    members = preferring(members, isTwin);
  }
  if (!plural) return oneOf(rank ? ranked(members, rank, scene) : members);
  if (count && rank)
    return { members: rank === 'last' ? members.slice(-count) : members.slice(0, count), isSure: true };
  return { members, isSure: !rank && members.length <= (count ?? Infinity) };
}
