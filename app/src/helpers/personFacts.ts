import { personFactsSchema, type PersonFacts } from '@astrology/contract/bazi';
import type { Person } from '@astrology/contract/person';
import { castBazi } from '@astrology/engine/bazi';

/** A person as the guide is told of them. The schema strips the place, the zone and the clock time. */
export const factsOf = (person: Person): PersonFacts =>
  personFactsSchema.parse({ ...person, chart: castBazi(person) });
