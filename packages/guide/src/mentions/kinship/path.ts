import type { Gender } from '../types';

const FAMILY_LINKS = ['parent', 'child', 'sibling', 'mate'] as const;
// prettier-ignore
const SOCIAL_LINKS = [
  'friend', 'bestFriend', 'classmate', 'roommate', 'colleague', 'boss', 'report', 'cofounder',
  'teacher', 'mentor', 'student', 'neighbour', 'client', 'landlord',
] as const;

export type Link = (typeof FAMILY_LINKS)[number] | (typeof SOCIAL_LINKS)[number];
export type Seniority = 'older' | 'younger';

/** One move from a person to the next. What is left out is unknown. */
export interface Step {
  link: Link;
  gender?: Gender;
  seniority?: Seniority;
  bond?: 'step' | 'god' | 'foster' | 'ex';
  wed?: boolean;
}

/** The way from the user to someone. The empty path is the user. */
export type Path = readonly Step[];

const STEPS: Record<string, Step> = {
  ...Object.fromEntries([...FAMILY_LINKS, ...SOCIAL_LINKS].map((link) => [link, { link }])),
  mother: { link: 'parent', gender: 'female' },
  father: { link: 'parent', gender: 'male' },
  daughter: { link: 'child', gender: 'female' },
  son: { link: 'child', gender: 'male' },
  sister: { link: 'sibling', gender: 'female' },
  brother: { link: 'sibling', gender: 'male' },
  spouse: { link: 'mate', wed: true },
  wife: { link: 'mate', gender: 'female', wed: true },
  husband: { link: 'mate', gender: 'male', wed: true },
  partner: { link: 'mate', wed: false },
  girlfriend: { link: 'mate', gender: 'female', wed: false },
  boyfriend: { link: 'mate', gender: 'male', wed: false },
};

const QUALIFIERS: Record<string, Partial<Step>> = {
  older: { seniority: 'older' },
  younger: { seniority: 'younger' },
  female: { gender: 'female' },
  male: { gender: 'male' },
  step: { bond: 'step' },
  god: { bond: 'god' },
  foster: { bond: 'foster' },
  ex: { bond: 'ex' },
};

function parseStep(notation: string): Step {
  const [name = '', ...qualifiers] = notation.split('-').reverse();
  const step = STEPS[name];
  if (!step || qualifiers.some((each) => !QUALIFIERS[each])) throw new Error(`Unknown kin step ${notation}`);
  return qualifiers.reduce((built, each) => ({ ...built, ...QUALIFIERS[each] }), step);
}

/** `father.older-brother` is 伯父, and `|` parts alternatives. */
export const parsePaths = (notation: string): Path[] =>
  notation.split('|').map((path) => path.split('.').map(parseStep));

export const isFamily = (path: Path): boolean =>
  path.every((step) => FAMILY_LINKS.some((link) => link === step.link));

/** Paths can only lead to the same person when their shapes are equal. */
export const shapeOf = (path: Path): string =>
  path.map(({ link, bond }) => (bond ? `${bond}-${link}` : link)).join('.');

export const agree = <Value>(a: Value | undefined, b: Value | undefined): boolean =>
  a === undefined || b === undefined || a === b;

const stepsAgree = (a: Step, b: Step | undefined, isLast: boolean): boolean =>
  a.link === b?.link &&
  a.bond === b.bond &&
  agree(a.gender, b.gender) &&
  agree(a.seniority, b.seniority) &&
  (!isLast || agree(a.wed, b.wed));

export const pathsAgree = (a: Path, b: Path): boolean =>
  a.length === b.length && a.every((step, at) => stepsAgree(step, b[at], at === a.length - 1));

/** Whether `known` confirms all that `said` states: a mother's mother is a grandmother, but not the reverse. */
export const implies = (known: Path, said: Path): boolean =>
  pathsAgree(known, said) &&
  said.every((step, at) => (!step.gender || known[at]?.gender) && (!step.seniority || known[at]?.seniority));

export const withLast = (path: Path, change: Partial<Step>): Path =>
  path.map((step, at) => (at === path.length - 1 ? { ...step, ...change } : step));

export const generationsUp = (path: Path): number =>
  path.filter(({ link }) => link === 'parent').length - path.filter(({ link }) => link === 'child').length;

export function seniorityOf(birthDate: string, against: string | undefined): Seniority | undefined {
  if (against === undefined || against === birthDate) return undefined;
  return birthDate < against ? 'older' : 'younger';
}

/** "Older" compares a sibling or cousin with their owner. Anyone else it compares with their like. */
export const isSiblingOrCousin = (path: Path): boolean =>
  isFamily(path) && generationsUp(path) === 0 && path.every(({ link }) => link !== 'mate');
