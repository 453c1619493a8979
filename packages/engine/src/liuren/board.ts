import { generalOn, heavenTurnOf, monthGeneralOf, nobleOf, relativeOf } from '../divination';
import type { CastMoment, General, Relative } from '../divination';
import {
  BRANCHES,
  STEMS,
  branchOf,
  elementOf,
  indexOfSign,
  mod,
  shiftBranch,
  stemOf,
  tabulate,
  voidBranches,
} from '../ganzhi';
import type { Branch, Stem } from '../ganzhi';
import { lessonsOf, type Lesson } from './lessons';
import { transmissionsOf, type LiurenMethod } from './transmissions';

export type TransmissionStage = '初传' | '中传' | '末传';

export interface Transmission {
  stage: TransmissionStage;
  branch: Branch;
  /** Null when the branch is void. */
  stem: Stem | null;
  general: General;
  relative: Relative;
}

export interface LiurenBoard {
  monthGeneral: Branch;
  turn: number;
  /** What stands over each branch of the earth plate. */
  seats: Record<Branch, { heaven: Branch; general: General }>;
  lessons: (Lesson & { general: General })[];
  method: LiurenMethod;
  transmissions: [Transmission, Transmission, Transmission];
  voids: Branch[];
}

export function castLiuren(moment: CastMoment): LiurenBoard {
  const { day } = moment.pillars;
  const turn = heavenTurnOf(moment);
  const nobleSeat = shiftBranch(nobleOf(moment.pillars), -turn);
  const generalOf = (heaven: Branch): General => generalOn(shiftBranch(heaven, -turn), nobleSeat);
  const decadeHead = indexOfSign(branchOf(day)) - indexOfSign(stemOf(day));
  const transmit = (stage: TransmissionStage, branch: Branch): Transmission => ({
    stage,
    branch,
    stem: STEMS[mod(indexOfSign(branch) - decadeHead, 12)] ?? null,
    general: generalOf(branch),
    relative: relativeOf(elementOf(stemOf(day)), elementOf(branch)),
  });
  const { method, branches } = transmissionsOf(day, turn);
  return {
    monthGeneral: monthGeneralOf(moment.term),
    turn,
    seats: tabulate(BRANCHES, (seat) => ({
      heaven: shiftBranch(seat, turn),
      general: generalOn(seat, nobleSeat),
    })),
    lessons: lessonsOf(day, turn).map((lesson) => ({ ...lesson, general: generalOf(lesson.upper) })),
    method,
    transmissions: [
      transmit('初传', branches[0]),
      transmit('中传', branches[1]),
      transmit('末传', branches[2]),
    ],
    voids: voidBranches(day),
  };
}
