import type { KnownPerson } from '@astrology/contract/person';
import type { Question, Turn } from '@astrology/contract/turn';
import { speaksOfSelf, type Message, type Pronoun } from './message';

/** Who is on stage as a message arrives. Ids are of people still in the archive. */
export interface Cast {
  people: readonly KnownPerson[];
  /** The user's id, or nothing for a user with no chart yet. */
  self: string[];
  /** The subjects of the last question about someone. */
  before: string[];
  /** Others spoken of so far, the latest first. */
  recent: string[];
}

const GENDER_OF: Record<Pronoun, KnownPerson['gender'] | null> = { he: 'male', she: 'female', anyone: null };

export const distinct = <Item>(...lists: (readonly Item[])[]): Item[] => [
  ...new Set(lists.flatMap((list) => list)),
];
export const othersBefore = ({ before, self }: Cast): string[] => before.filter((id) => !self.includes(id));
const wasAboutSelf = ({ before, self }: Cast): boolean => self.some((id) => before.includes(id));
const peopleOf = ({ people }: Cast, ids: string[]): KnownPerson[] =>
  ids.flatMap((id) => people.filter((person) => person.id === id));
const idsOf = (people: readonly KnownPerson[]): string[] => people.map(({ id }) => id);

export function castOf(people: readonly KnownPerson[], previous: Turn | null): Cast {
  const present = (ids: string[] = []): string[] =>
    ids.filter((id) => people.some((person) => person.id === id));
  return {
    people,
    self: idsOf(people.filter(({ relationship }) => relationship === 'self')),
    before: present((previous?.thread ?? previous)?.subjects),
    recent: present(previous?.recentPeople),
  };
}

function oneOfTheGroup(message: Message, cast: Cast): string[] {
  const others = othersBefore(cast);
  if (message.says('theOther')) return cast.recent.filter((id) => !others.includes(id)).slice(0, 1);
  const group = peopleOf(cast, others.length > 1 ? others : cast.recent.slice(0, 2));
  const eldestFirst = idsOf(group.sort((a, b) => (a.birthDate < b.birthDate ? -1 : 1)));
  if (message.says('younger')) return eldestFirst.slice(-1);
  return message.says('older') ? eldestFirst.slice(0, 1) : [];
}

/** Whom a message that names nobody points back to. It can reach past the last turn, as "back to her" does. */
export function pointedAt(message: Message, cast: Cast): string[] {
  if (message.says('onlySelf') && !message.says('selfJoined')) return [];
  const others = othersBefore(cast);
  const one = oneOfTheGroup(message, cast);
  if (one.length > 0) return one;
  if (message.says('thePair') && !message.says('we') && !message.says('selfJoined'))
    return others.length > 1 ? others : cast.recent.slice(0, 2);
  if (message.pronouns.length === 0) return message.says('they') ? others : [];
  const candidates = peopleOf(cast, distinct(others, cast.recent));
  const meant = message.pronouns.flatMap(
    (pronoun) => candidates.find(({ gender }) => gender === (GENDER_OF[pronoun] ?? gender)) ?? [],
  );
  // Pinyin keyboards offer 他 for 她.
  return meant.length === 0 && message.language === 'zh' ? others : distinct(idsOf(meant));
}

/** "We" is the user and whoever was last spoken of, or else their partner. */
function restOfUs(cast: Cast): string[] {
  const partners = cast.people.filter(
    ({ relationship }) => relationship === 'spouse' || relationship === 'partner',
  );
  return [othersBefore(cast), cast.recent.slice(0, 1), idsOf(partners)].find((ids) => ids.length > 0) ?? [];
}

type Asked = Pick<Turn, 'topic' | 'facet' | 'move' | 'followsUp'>;

function withNobodyNamed(message: Message, asked: Asked, cast: Cast): string[] {
  if (message.says('onlySelf') || message.says('setAside') || cast.before.length === 0) return cast.self;
  if (asked.topic === 'relationship' && asked.facet !== 'idealPartner')
    return cast.before.length > 1 ? cast.before : distinct(cast.self, cast.before);
  const isOwnWork = asked.topic === 'career' && !asked.followsUp && wasAboutSelf(cast);
  if (!speaksOfSelf(message)) return isOwnWork && asked.move !== 'compare' ? cast.self : cast.before;
  const actsOnIt = ACTED_BY_SELF.includes(asked.topic) && message.says('aboutIt');
  if (asked.move === 'compare' || actsOnIt) return distinct(cast.self, cast.before);
  return asked.followsUp ? cast.before : cast.self;
}

/** Who stands opposite the one person named, when the question needs two. */
function counterpart(message: Message, named: string[], asked: Asked, cast: Cast): string[] {
  const unnamed = cast.before.filter((id) => !named.includes(id));
  const keepsSide = asked.move === 'compare' || (asked.followsUp && message.says('withOther'));
  if (!keepsSide || speaksOfSelf(message) || unnamed.length === 0) return cast.self;
  return asked.move === 'compare' ? unnamed.slice(-1) : unnamed.slice(0, 1);
}

const ACTED_BY_SELF: readonly Question['topic'][] = ['growth', 'decision'];

/** Whether the user is a subject beside the people named. */
function takesPart(message: Message, { topic, followsUp }: Asked, cast: Cast): boolean {
  const isWithOther = message.says('withOther');
  if (topic === 'dates') return isWithOther;
  if (speaksOfSelf(message) && (isWithOther || ACTED_BY_SELF.includes(topic))) return true;
  // After "I nag too much", "my son gets the worst of it" is still about the user.
  const goesOn = followsUp && topic === 'growth' && wasAboutSelf(cast) && !message.says('correction');
  return goesOn && (isWithOther || !message.says('elliptical'));
}

export function subjectsOf(message: Message, named: string[], asked: Asked, cast: Cast): string[] {
  if (message.says('we') && asked.facet !== 'support')
    return distinct(cast.self, named.length > 0 ? named : restOfUs(cast));
  // "My wife would laugh at that" calls a witness.
  const keepsCast =
    asked.move === 'disagree' ||
    (asked.move === 'why' && message.says('they') && named.every((id) => cast.before.includes(id)));
  if (keepsCast && cast.before.length > 0) return cast.before;
  if (message.says('adding')) return distinct(named.length > 0 ? [] : cast.self, cast.before, named);
  if (named.length === 0) return withNobodyNamed(message, asked, cast);
  if (message.says('selfJoined') && speaksOfSelf(message)) return distinct(cast.self, named);
  if (named.length === 1 && (asked.topic === 'relationship' || asked.move === 'compare'))
    return distinct(counterpart(message, named, asked, cast), named);
  return takesPart(message, asked, cast) ? distinct(cast.self, named) : named;
}
