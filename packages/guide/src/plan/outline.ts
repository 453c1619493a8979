import type { ReplyDetails } from '@astrology/contract/reply';
import type { ClassicKey } from '../content/classics';
import type { FollowUpKey } from '../content/followUps';
import type { Phrase } from './phrase';
import type { Portrait } from './Portrait';
import type { PlanRequest, ReplyPlan } from './types';
import type { Choice } from './Unsaid';

/** A question, with the portraits of those it is about. */
export interface Asked extends Omit<PlanRequest, 'people'> {
  reader: Portrait | undefined;
  subjects: Portrait[];
}

/**
 * All that a chart has to say on a question, each list with the most telling first. One reply takes the top of
 * each list, and "why?" or "say more" reach further down.
 */
export interface Outline extends Pick<ReplyDetails, 'balances' | 'timeline'> {
  kind?: ReplyPlan['kind'];
  stance: string;
  verdict: Phrase;
  /** Other ways to open, for when the verdict has been given already. */
  rewordings?: Phrase[];
  items?: Phrase[];
  readings?: Choice[];
  reasons?: Choice[];
  caveats?: Choice[];
  /** The verdict and its advice in the simplest words. */
  plain?: Phrase[];
  examples?: Phrase[];
  /** What else could be true, for a user who disagrees. */
  doubts?: Phrase[];
  practices?: Phrase[];
  /** Said after the practice. */
  pacing?: Phrase[];
  classics?: readonly ClassicKey[];
  questions?: Phrase[];
  followUps: FollowUpKey[];
}

export const onlyIf = <Item>(holds: unknown, ...items: Item[]): Item[] => (holds ? items : []);
