import { fourPillarsAt, termAt, type TermName } from '../calendar';
import type { FourPillars } from '../ganzhi';
import type { SolarMoment } from '../time';

/** All that a board needs to know about when it was cast. */
export interface CastMoment {
  pillars: FourPillars;
  term: TermName;
}

export const castMomentAt = (moment: Pick<SolarMoment, 'instant' | 'solar'>): CastMoment => ({
  pillars: fourPillarsAt(moment),
  term: termAt(moment.instant).name,
});
