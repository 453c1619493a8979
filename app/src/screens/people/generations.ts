import type { Person } from '@astrology/contract/person';
import { generationOf } from '@astrology/guide/mentions';

const GROUPS = ['elders', 'parents', 'peers', 'children', 'grandchildren', 'others'] as const;
type Group = (typeof GROUPS)[number];

function groupOf(person: Person): Group {
  const generation = generationOf(person);
  if (generation === null) return 'others';
  if (generation === 0) return 'peers';
  if (generation > 0) return generation === 1 ? 'parents' : 'elders';
  return generation === -1 ? 'children' : 'grandchildren';
}

export function byGeneration(people: readonly Person[]): { key: Group; data: Person[] }[] {
  const groups = people.map(groupOf);
  return GROUPS.map((key) => ({ key, data: people.filter((_, index) => groups[index] === key) })).filter(
    ({ data }) => data.length > 0,
  );
}
