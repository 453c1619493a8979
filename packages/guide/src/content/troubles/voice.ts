import type { ElementRole } from '@astrology/engine/ganzhi';
import type { ClassicKey } from '../classics';
import type { Line } from '../line';

export interface TroubleVoice {
  /** The way out, which depends on what leads the chart. */
  answers: Record<ElementRole, Line>;
  /** A strong day master is given an outlet, a weak one support. */
  practices: Record<'strong' | 'weak' | 'smaller', Line>;
  plain: Line;
  scene: Line;
  question: Line;
  classics: readonly ClassicKey[];
}
