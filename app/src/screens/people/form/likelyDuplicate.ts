import type { Person } from '@astrology/contract/person';
import { searchKey } from '@astrology/guide/text';
import { localToday } from '../../../helpers/dates';
import { readBirthDate } from './birthDate';
import type { PersonDraft } from './personDraft';

const USUALLY_ONE = ['mother', 'father', 'spouse'];

/** Someone with the same name, or in the same relationship with the same birthday or in a role that is usually one person's. */
export function likelyDuplicate(draft: PersonDraft, others: readonly Person[]): Person | undefined {
  const name = searchKey(draft.name);
  const { date } = readBirthDate(draft, localToday());
  return others.find(
    (other) =>
      (name !== '' && searchKey(other.name) === name) ||
      (other.relationship === draft.relationship &&
        (other.birthDate === date || USUALLY_ONE.includes(other.relationship))),
  );
}
