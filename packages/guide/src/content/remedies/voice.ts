import type { ClassicKey } from '../classics';
import type { Line } from '../line';

/** The useful god turned into a way of living. */
export interface RemedyVoice {
  /** A noun phrase: what the chart wants more of. */
  need: Line;
  meaning: Line;
  plain: Line;
  practices: readonly Line[];
  scenes: readonly Line[];
  questions: readonly Line[];
  workplace: Line;
  partner: Line;
  classics: readonly ClassicKey[];
}
