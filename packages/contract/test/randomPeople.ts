import { anyBirth } from '../../engine/test/births';
import type { Person } from '../src/person';
import { person } from './family';

export const anyPerson = (fields: Partial<Person> & { id: string }, span?: [from: string, to: string]) =>
  anyBirth(span).map((birth) => person({ ...birth, ...fields }));
