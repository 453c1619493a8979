import { placeSchema, type Person, type Place, type Relationship } from '@astrology/contract/person';
import type { Gender } from '@astrology/engine/bazi';
import type { ClockRule } from '@astrology/engine/time';

/** A person as the form holds them: text as typed, and null for what is not chosen yet. */
export interface PersonDraft {
  name: string;
  relationship: Relationship | null;
  aliases: string;
  gender: Gender | null;
  calendar: 'solar' | 'lunar';
  date: string;
  leapMonth: boolean;
  time: string;
  timeUnknown: boolean;
  place: Place | null;
  clockRule: ClockRule;
}

export const splitAliases = (typed: string): string[] => [
  ...new Set(
    typed
      .split(/[,，、;；/\n]|(?<=[\u3400-\u9fff])\s+(?=[\u3400-\u9fff])/)
      .map((alias) => alias.trim())
      .filter(Boolean),
  ),
];

export function draftOf(person: Partial<Person>): PersonDraft {
  return {
    name: person.name ?? '',
    relationship: person.relationship ?? null,
    aliases: person.aliases?.join(', ') ?? '',
    gender: person.gender ?? null,
    calendar: 'solar',
    date: person.birthDate ?? '',
    leapMonth: false,
    time: person.birthTime ?? '',
    timeUnknown: person.birthTime === null,
    place: placeSchema.safeParse(person).data ?? null,
    clockRule: person.clockRule ?? 'zone',
  };
}
