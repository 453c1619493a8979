import type { PayloadOf } from '@astrology/contract/chart';
import type { Bilingual } from '@astrology/contract/primitives';
import { castJinkou, type JinkouBoard, type JinkouPosition } from '@astrology/engine/jinkou';
import { judgeJinkou } from '@astrology/engine/judgement';
import { generalTerm, jinkouTerm } from '../lexicon';
import { en, say, signActsOn, standsFor, tells, zh } from '../../sentence';
import { wordJudgement, type ChartReading } from './verdict';

export const wordPositions = (
  { signs }: JinkouBoard,
  actor: JinkouPosition,
  target: JinkouPosition,
): Bilingual => signActsOn(jinkouTerm(actor), signs[actor], jinkouTerm(target), signs[target]);

export function readJinkou(cast: PayloadOf<'jinkou'>): ChartReading {
  const board = castJinkou(cast, cast.ground);
  const use = jinkouTerm(board.use);
  const basis = [
    say(en`The reading turns on the ${use}: ${use.meaning}.`, zh`用爻在${use}，事关${use.meaning}。`),
    standsFor(generalTerm(board.general.name)),
    standsFor(jinkouTerm(board.spirit.name)),
  ];
  return wordJudgement('matter', judgeJinkou(cast, cast.ground, cast.inquiry), basis, ({ kind, subject }) =>
    kind === 'movement' ? tells(jinkouTerm(subject)) : wordPositions(board, subject, board.use),
  );
}
