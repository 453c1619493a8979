import type { Facet } from '@astrology/contract/turn';
import type { Line } from '../line';

export type Sphere = 'daily' | 'work' | 'close' | 'strain';

/** What a ten god looks like in a person, in a child and in a stretch of time. */
export interface GodVoice {
  /** A noun phrase: what the god stands for. */
  gist: Line;
  /** A predicate in the simplest words, to follow "you are". */
  plain: Line;
  facets: Record<Facet<'temperament'>, Line>;
  scenes: Record<Sphere, Line>;
  practice: Line;
  question: Line;
  work: Record<'fields' | 'boss' | 'bossQuestion' | 'business' | 'deciding', Line>;
  /** `opener` is a sentence that someone else could say to them. */
  bond: Record<'needs' | 'quarrel' | 'approach' | 'opener', Line>;
  /** `practice` is addressed to the adult who asks. */
  child: Record<'core' | 'gift' | 'struggle' | 'support' | 'scene' | 'practice', Line>;
  /** `theme` is a noun phrase, and `trial` its name in a demanding time. The rest suit past and future alike. */
  period: Record<'theme' | 'trial' | 'helpful' | 'testing' | 'scene' | 'advice' | 'question', Line>;
}
