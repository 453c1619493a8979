import { castLiuyao, type LineValue } from '@astrology/engine/hexagram';
import { boardSuite, momentOf, type MomentInput } from '../boards';

const stillLines = (bits: string): LineValue[] => [...bits].map((bit) => (bit === '1' ? 7 : 8));

export default boardSuite(
  'liuyao.json',
  (input: { bits: string } | (MomentInput & { lines: LineValue[] })) => {
    // A bare hexagram is scored on nothing that depends on the day.
    const board =
      'bits' in input
        ? castLiuyao(stillLines(input.bits), '甲子')
        : castLiuyao(input.lines, momentOf(input).pillars.day);
    const { primary, lines } = board;
    return {
      ...board,
      name: primary.fullName,
      number: primary.number,
      shi: board.selfLine,
      ying: board.otherLine,
      najia: lines.map(({ pillar }) => pillar),
      relatives: lines.map(({ relative }) => relative),
      hidden: lines.flatMap(({ number, hidden }) =>
        hidden ? [{ line: number, najia: hidden.pillar, relative: hidden.relative }] : [],
      ),
      spirits: lines.map(({ spirit }) => spirit),
      void: board.voids.join(''),
      changed: board.changed && {
        name: board.changed.fullName,
        najia: lines.map(({ changed }) => changed?.pillar),
        relatives: lines.map(({ changed }) => changed?.relative),
      },
    };
  },
);
