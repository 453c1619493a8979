import type { PayloadOf } from '@astrology/contract/chart';
import { JINKOU_POSITIONS, castJinkou } from '@astrology/engine/jinkou';
import { generalTerm, jinkouTerm } from '../lexicon';
import { wordPositions } from '../reading/jinkou';
import { en, onlyIf, say, standsFor, zh } from '../../sentence';
import { fromGlossary, type Explanation } from './explanation';

export function explainJinkou(cast: PayloadOf<'jinkou'>): Explanation[] {
  const board = castJinkou(cast, cast.ground);
  const use = jinkouTerm(board.use);
  return JINKOU_POSITIONS.map((name) => ({
    item: { kind: 'position', name },
    what: [standsFor(jinkouTerm(name)), ...fromGlossary(board.signs[name])],
    role: [
      name === board.use
        ? say(
            'It is the use 用, the position on which this reading turns.',
            '它是本课的用爻，断事以它为中心。',
          )
        : say(
            en`It is read by how it treats the ${use}, on which this reading turns.`,
            zh`本课用爻在${use}，此位要看它对用爻的生克。`,
          ),
      ...onlyIf(name === '贵神', standsFor(generalTerm(board.general.name))),
      ...onlyIf(name === '将神', standsFor(jinkouTerm(board.spirit.name))),
    ],
    meets: JINKOU_POSITIONS.filter((other) => other !== name).map((other) =>
      wordPositions(board, name, other),
    ),
  }));
}
