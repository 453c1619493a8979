import type { CastMoment, Inquiry, Matter } from '../divination';
import type { Branch } from '../ganzhi';
import { JINKOU_POSITIONS, castJinkou, type JinkouPosition, type Movement } from '../jinkou';
import { FEEDING, factor, signRole, weigh, type Factor, type Judgement } from './factors';

export type JinkouFactor = Factor<'movement', Movement> | Factor<'toUse', JinkouPosition>;

/** What each movement counts for, and the matters for which it counts double. */
const OMENS: Record<Movement, { points: number; matters: readonly Matter[] }> = {
  妻动: { points: -1, matters: ['love'] },
  官动: { points: 1, matters: ['work'] },
  贼动: { points: -1, matters: ['livelihood'] },
  财动: { points: 1, matters: ['livelihood'] },
  鬼动: { points: -1, matters: ['travel', 'home'] },
  父母动: { points: 1, matters: ['parents', 'home', 'study'] },
  子孙动: { points: 1, matters: ['children'] },
  兄弟动: { points: -1, matters: ['friends', 'siblings'] },
};

/** The movements that the four positions make, and whether the other three feed or overcome the use. */
export function judgeJinkou(
  moment: CastMoment,
  ground: Branch,
  { matter }: Inquiry,
): Judgement<JinkouFactor> {
  const { signs, use, movements } = castJinkou(moment, ground);
  return weigh<JinkouFactor>([
    ...movements.map((name) =>
      factor('movement', name, OMENS[name].points * (OMENS[name].matters.includes(matter) ? 2 : 1)),
    ),
    ...JINKOU_POSITIONS.map((position) =>
      factor('toUse', position, FEEDING[signRole(signs[use], signs[position])]),
    ),
  ]);
}
