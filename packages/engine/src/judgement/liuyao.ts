import type { Inquiry } from '../divination';
import {
  branchOf,
  branchesClash,
  cyclic,
  horseOf,
  type ElementRole,
  type FourPillars,
  type Branch,
} from '../ganzhi';
import { castLiuyao, type DressedLine, type LineValue, type LiuyaoBoard, type LiuyaoLine } from '../hexagram';
import { FEEDING, factor, signRole, weigh, type Factor, type Judgement } from './factors';
import { significatorsOf } from './significators';

type Strength = 'month' | 'monthClash' | 'day' | 'dayClash' | 'void' | 'hidden';
type Motion = 'movingLine' | 'turnsBack' | 'selfMoves' | 'horse';
export type LiuyaoFactor = Factor<Strength | Motion | 'holdsSelf' | 'toSelf' | 'otherToSelf', Branch>;

export interface UseLine extends DressedLine {
  number: number;
  isHidden: boolean;
}

export interface LiuyaoJudgement extends Judgement<LiuyaoFactor> {
  useLine: UseLine;
}

/** 旺相休囚死, by what the month is to the line. */
const SEASON: Record<ElementRole, number> = {
  companion: 2,
  resource: 2,
  output: -1,
  wealth: -1,
  officer: -2,
};
const DAY: Record<ElementRole, number> = { ...FEEDING, companion: 1 };

const lineAt = ({ lines }: LiuyaoBoard, number: number): LiuyaoLine => cyclic(lines, number - 1);

/** Of two lines with the relative, take the one that moves, then the one on 世 or 应, then one that is not void. */
function findUseLine(board: LiuyaoBoard, inquiry: Inquiry): UseLine {
  const sought = significatorsOf(inquiry).relative;
  const cover = board.lines.find(({ hidden }) => hidden && hidden.relative === sought);
  if (cover?.hidden) return { ...cover.hidden, number: cover.number, isHidden: true };

  const rank = ({ isMoving, number, isVoid }: LiuyaoLine): number =>
    4 * Number(isMoving) +
    2 * Number(number === board.selfLine || number === board.otherLine) +
    Number(!isVoid);
  const [best] = board.lines.filter((line) => line.relative === sought).sort((a, b) => rank(b) - rank(a));
  const { pillar, relative, number } =
    best ?? lineAt(board, inquiry.matter === 'travel' ? board.selfLine : board.otherLine);
  return { pillar, relative, number, isHidden: false };
}

/** The month's clash breaks a line. The day's clash rouses a still line in season and scatters one out of it. A moving line is never void. */
function strengthFactors(board: LiuyaoBoard, use: UseLine, pillars: FourPillars): LiuyaoFactor[] {
  const [branch, month, day] = [branchOf(use.pillar), branchOf(pillars.month), branchOf(pillars.day)];
  const isStill = use.isHidden || !lineAt(board, use.number).isMoving;
  const season = branchesClash(branch, month)
    ? factor('monthClash', month, -2)
    : factor('month', month, SEASON[signRole(branch, month)]);
  return [
    season,
    isStill && branchesClash(branch, day)
      ? factor('dayClash', day, Math.sign(season.points))
      : factor('day', day, DAY[signRole(branch, day)]),
    factor('void', branch, isStill && board.voids.includes(branch) ? -2 : 0),
    factor('hidden', branch, use.isHidden ? -1 : 0),
  ];
}

/** Other moving lines feed or overcome the use line; its own change turns back on it (回头生克). */
function motionFactors({ lines }: LiuyaoBoard, use: UseLine): LiuyaoFactor[] {
  const effectOf = (other: Branch): number => FEEDING[signRole(branchOf(use.pillar), other)];
  return lines
    .filter(({ isMoving }) => isMoving)
    .map(({ number, pillar, changed }) =>
      changed && number === use.number && !use.isHidden
        ? factor('turnsBack', branchOf(changed.pillar), 2 * effectOf(branchOf(changed.pillar)))
        : factor('movingLine', branchOf(pillar), effectOf(branchOf(pillar))),
    );
}

function askerFactors(board: LiuyaoBoard, use: UseLine, { matter }: Inquiry): LiuyaoFactor[] {
  const branch = branchOf(use.pillar);
  const self = branchOf(lineAt(board, board.selfLine).pillar);
  const other = branchOf(lineAt(board, board.otherLine).pillar);
  const isOn = (line: number): boolean => use.number === line && !use.isHidden;
  return [
    isOn(board.selfLine)
      ? factor('holdsSelf', branch, 2)
      : factor('toSelf', branch, FEEDING[signRole(self, branch)]),
    factor(
      'otherToSelf',
      other,
      matter === 'love' && !isOn(board.otherLine) ? FEEDING[signRole(self, other)] : 0,
    ),
  ];
}

function journeyFactors(board: LiuyaoBoard, { day }: FourPillars): LiuyaoFactor[] {
  const self = lineAt(board, board.selfLine);
  const horse = horseOf(branchOf(day));
  const isRidden = board.lines.some(
    (line) => (line.isMoving || line === self) && branchOf(line.pillar) === horse,
  );
  return [
    factor('selfMoves', branchOf(self.pillar), Number(self.isMoving)),
    factor('horse', horse, Number(isRidden)),
  ];
}

/** The use line's strength by month and day, what moves for or against it, and how it stands to 世. */
export function judgeLiuyao(
  values: readonly LineValue[],
  pillars: FourPillars,
  inquiry: Inquiry,
): LiuyaoJudgement {
  const board = castLiuyao(values, pillars.day);
  const useLine = findUseLine(board, inquiry);
  const factors = [
    ...strengthFactors(board, useLine, pillars),
    ...motionFactors(board, useLine),
    ...(inquiry.matter === 'travel' ? journeyFactors(board, pillars) : askerFactors(board, useLine, inquiry)),
  ];
  return { ...weigh(factors), useLine };
}
