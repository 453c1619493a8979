import type { KnownPerson } from '@astrology/contract/person';
import { kinLabel, resolveMentions } from '@astrology/guide/mentions';
import { searchKey } from '@astrology/guide/text';

export const selfAmong = <Someone extends KnownPerson>(people: readonly Someone[]): Someone | undefined =>
  people.find(({ relationship }) => relationship === 'self');

/** Finds people by part of a name, alias or kin label, and by any word that chat would know them by. */
export function searchPeople<Someone extends KnownPerson>(
  people: readonly Someone[],
  query: string,
): readonly Someone[] {
  const key = searchKey(query);
  if (!key) return people;
  const self = selfAmong(people);
  const { attach, ask } = resolveMentions(query, people);
  const meant = new Set([...attach, ...ask.flatMap(({ candidates }) => candidates)]);
  return people.filter(
    (person) =>
      meant.has(person.id) ||
      [person.name, ...person.aliases, ...Object.values(kinLabel(person, self))].some((word) =>
        searchKey(word).includes(key),
      ),
  );
}
