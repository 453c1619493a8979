import {
  TRIGRAMS,
  TRIGRAM_ELEMENTS,
  relativeOf,
  type General,
  type Relative,
  type Trigram,
} from '../divination';
import {
  branchOf,
  cyclic,
  elementOf,
  indexOfSign,
  stemOf,
  voidBranches,
  type Branch,
  type Pillar,
} from '../ganzhi';
import {
  figureOf,
  flipLines,
  partnerLine,
  stackTrigrams,
  type Figure,
  type Hexagram,
  type LineValue,
} from './figure';
import { FIRST_SPIRITS, NAJIA, PALACE_STAGES, SPIRITS } from './tables';

export type PalaceStage = (typeof PALACE_STAGES)[number]['stage'];

export interface DressedLine {
  pillar: Pillar;
  relative: Relative;
}

export interface LiuyaoLine extends DressedLine {
  number: number;
  isYang: boolean;
  isMoving: boolean;
  isVoid: boolean;
  spirit: General;
  /** 伏神: a relative that the hexagram lacks, lying under this line. */
  hidden: DressedLine | null;
  /** The line in this place of the changed hexagram. */
  changed: DressedLine | null;
}

export interface LiuyaoBoard extends Figure {
  palace: Trigram;
  stage: PalaceStage;
  /** 世 */
  selfLine: number;
  /** 应 */
  otherLine: number;
  lines: LiuyaoLine[];
  voids: Branch[];
}

/** In King Wen's order. */
const PALACE_MEMBERS = TRIGRAMS.flatMap((palace) =>
  PALACE_STAGES.map(({ stage, flipped, selfLine }) => {
    const head = stackTrigrams(palace, palace);
    return { number: flipLines(head, flipped).number, head, palace, stage, selfLine };
  }),
).sort((a, b) => a.number - b.number);

/** 装卦. A changed hexagram is dressed with the palace of the original, not its own. */
function dress({ lower, upper }: Hexagram, palace: Trigram): DressedLine[] {
  return [...NAJIA[lower].slice(0, 3), ...NAJIA[upper].slice(3)].map((pillar) => ({
    pillar,
    relative: relativeOf(TRIGRAM_ELEMENTS[palace], elementOf(branchOf(pillar))),
  }));
}

export function castLiuyao(values: readonly LineValue[], day: Pillar): LiuyaoBoard {
  const figure = figureOf(values);
  const { head, palace, stage, selfLine } = cyclic(PALACE_MEMBERS, figure.primary.number - 1);
  const shown = dress(figure.primary, palace);
  const hidden = dress(head, palace).map((line) =>
    shown.some(({ relative }) => relative === line.relative) ? null : line,
  );
  const changed = figure.changed && dress(figure.changed, palace);
  const firstSpirit = cyclic(FIRST_SPIRITS, indexOfSign(stemOf(day)));
  const voids = voidBranches(day);
  const lines = shown.map(({ pillar, relative }, index): LiuyaoLine => ({
    pillar,
    relative,
    number: index + 1,
    isYang: cyclic(figure.primary.lines, index),
    isMoving: figure.moving.includes(index + 1),
    isVoid: voids.includes(branchOf(pillar)),
    spirit: cyclic(SPIRITS, firstSpirit + index),
    hidden: hidden[index] ?? null,
    changed: changed?.[index] ?? null,
  }));
  return { palace, stage, selfLine, otherLine: partnerLine(selfLine), lines, voids, ...figure };
}
