import type { Facet } from '@astrology/contract/turn';
import type { SeasonName } from '@astrology/engine/analysis';
import type { Line } from '../line';

/** What a day master looks like, by season of birth and by strength. */
export interface StemVoice {
  /** A noun phrase: the stem's traditional image. */
  image: Line;
  seasons: Record<SeasonName, Line>;
  vigour: Record<'strong' | 'weak', Line>;
  facets: Record<Facet<'temperament'>, Line>;
  child: Line;
  growth: Line;
  /** How this day master gets through a hard time. */
  weathering: Line;
}
