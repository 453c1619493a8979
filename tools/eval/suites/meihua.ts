import { branchOf, type Branch } from '@astrology/engine/ganzhi';
import { castMeihua, linesOfLunarTime, linesOfNumbers } from '@astrology/engine/hexagram';
import { boardSuite, momentOf, type MomentInput } from '../boards';

type Input =
  | { numbers: [number, number] }
  | (MomentInput & { lunar: { yearBranch: Branch; month: number; day: number } });

export default boardSuite('meihua.json', (input: Input) => {
  const board = castMeihua(
    'numbers' in input
      ? linesOfNumbers(...input.numbers)
      : linesOfLunarTime(input.lunar, branchOf(momentOf(input).pillars.hour)),
  );
  return {
    ...board,
    ...board.primary,
    moving: board.moving[0],
    name: board.primary.fullName,
    mutual: board.mutual.fullName,
    changed: board.changed.fullName,
  };
});
