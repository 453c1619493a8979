import type { TermName } from '@astrology/engine/calendar';
import type { CastMoment } from '@astrology/engine/divination';
import type { Pillar } from '@astrology/engine/ganzhi';
import { compareFields, type Suite } from './suite';

export interface MomentInput {
  pillars: [Pillar, Pillar, Pillar, Pillar];
  term: TermName;
}

export const momentOf = ({ pillars: [year, month, day, hour], term }: MomentInput): CastMoment => ({
  pillars: { year, month, day, hour },
  term,
});

/** A suite in which every expected field of every board must match. */
export const boardSuite = <Input>(file: string, cast: (input: Input) => object): Suite => ({
  file,
  floor: 1,
  score: (text) =>
    (JSON.parse(text) as { id: string; input: Input; expected: object }[]).map(({ id, input, expected }) => ({
      id,
      misses: compareFields(expected, cast(input)),
    })),
});
