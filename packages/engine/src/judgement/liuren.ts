import type { CastMoment, General, Inquiry, Relative } from '../divination';
import { branchOf, horseOf, stemOf, type Branch } from '../ganzhi';
import { castLiuren, type Transmission, type TransmissionStage } from '../liuren';
import { BEARING, factor, signRole, weigh, type Factor, type Judgement } from './factors';
import { significatorsOf } from './significators';

export type LiurenFactor =
  | Factor<TransmissionStage, General>
  | Factor<'dayBranch' | 'outcome' | 'horse', Branch>
  | Factor<'void', TransmissionStage>
  | Factor<'relative', Relative>;

export interface LiurenJudgement extends Judgement<LiurenFactor> {
  /** Null when the day branch alone stands for the matter. */
  significator: Relative | null;
}

const KIND_GENERALS: readonly General[] = ['贵人', '六合', '青龙', '太常', '太阴', '天后'];

function transmissionFactors({ stage, stem, general }: Transmission): LiurenFactor[] {
  const weight = stage === '末传' ? 2 : 1;
  return [
    factor(stage, general, KIND_GENERALS.includes(general) ? weight : -weight),
    factor('void', stage, stem ? 0 : -weight),
  ];
}

/** The day stem asks and the day branch is the matter. The transmissions are start, course and end; the end counts double. */
export function judgeLiuren(moment: CastMoment, inquiry: Inquiry): LiurenJudgement {
  const { transmissions } = castLiuren(moment);
  const [stem, branch] = [stemOf(moment.pillars.day), branchOf(moment.pillars.day)];
  const significator = significatorsOf(inquiry).relative ?? null;
  const end = transmissions[2];
  const factors: LiurenFactor[] = [
    factor('dayBranch', branch, Math.sign(BEARING[signRole(stem, branch)])),
    // An ending that is the very thing asked for is no burden, though it overcome or drain the stem.
    factor('outcome', end.branch, end.relative === significator ? 0 : BEARING[signRole(stem, end.branch)]),
    ...transmissions.flatMap(transmissionFactors),
  ];
  if (significator) {
    const appears = transmissions.some(({ relative }) => relative === significator);
    factors.push(factor('relative', significator, appears ? 2 : -1));
  }
  if (inquiry.matter === 'travel' && transmissions.some((each) => each.branch === horseOf(branch))) {
    factors.push(factor('horse', horseOf(branch), 2));
  }
  return { ...weigh(factors), significator };
}
