import type { PayloadOf } from '@astrology/contract/chart';
import type { Bilingual } from '@astrology/contract/primitives';
import { TRIGRAM_ELEMENTS, type Trigram } from '@astrology/engine/divination';
import { castMeihua, figureOf, rulingLineOf, type Figure } from '@astrology/engine/hexagram';
import { judgeMeihua, judgeYarrow, type MeihuaFactor, type YarrowFactor } from '@astrology/engine/judgement';
import { HEXAGRAM_ROLES, figureTerm, hexagramTerm, lineTerm, trigramTerm } from '../lexicon';
import { actsOn, en, say, tells, zh } from '../../sentence';
import { wordJudgement, type ChartReading } from './verdict';

const STAGES: Record<MeihuaFactor['kind'], Bilingual> = {
  use: { en: 'at the start', zh: '起初，用卦' },
  mutual: { en: 'along the way', zh: '中途，互卦' },
  outcome: { en: 'in the end', zh: '最终，变卦' },
};

export function wordTrigramOnBody(stage: MeihuaFactor['kind'], trigram: Trigram, body: Trigram): Bilingual {
  const actor = say(en`${STAGES[stage]}, ${trigramTerm(trigram)}`, zh`${STAGES[stage]}${trigram}`);
  return actsOn(actor, TRIGRAM_ELEMENTS[trigram], { en: 'the body', zh: '体卦' }, TRIGRAM_ELEMENTS[body]);
}

function wordFigure({ primary, changed }: Figure): Bilingual[] {
  if (!changed) return [tells(hexagramTerm(primary))];
  const next = tells(hexagramTerm(changed));
  return [tells(hexagramTerm(primary)), say(en`It changes to ${next}`, zh`变为${next}`)];
}

export function readMeihua({ lines }: PayloadOf<'meihua'>): ChartReading {
  const board = castMeihua(lines);
  const { body, use } = board;
  const basis = [
    ...wordFigure(board),
    say(
      en`The body, ${trigramTerm(body)}, is you, and the use, ${trigramTerm(use)}, is the matter.`,
      `体卦${body}代表你，用卦${use}代表所问之事。`,
    ),
    tells(figureTerm(board.relation)),
  ];
  return wordJudgement('matter', judgeMeihua(lines), basis, ({ kind, subject }) =>
    wordTrigramOnBody(kind, subject, body),
  );
}

export function wordYarrowRule(figure: Figure): Bilingual {
  const count = figure.moving.length;
  const leading = HEXAGRAM_ROLES[count > 3 ? 'changed' : 'primary'];
  const ruling = rulingLineOf(figure);
  const moving =
    count === 0
      ? say('No line moves', '六爻安静')
      : say(count === 1 ? 'One line moves' : `${count} lines move`, `有${count}个动爻`);
  if (!ruling)
    return say(
      en`${moving}, so the ${leading} as a whole leads the reading.`,
      zh`${moving}，以${leading}的卦义为主。`,
    );
  const line = lineTerm(ruling);
  return say(
    en`${moving}, so line ${ruling} of the ${leading} leads the reading. It marks ${line.meaning}.`,
    zh`${moving}，以${leading}${line}为主：${line.meaning}。`,
  );
}

function wordYarrowFactor({ kind, subject, points }: YarrowFactor): Bilingual {
  if (kind !== 'rulingLine') {
    return say(
      en`The ${HEXAGRAM_ROLES[kind]} mainly ${points > 0 ? 'encourages' : 'warns'}.`,
      zh`${HEXAGRAM_ROLES[kind]}「${subject}」以${points > 0 ? '勉励' : '告诫'}为主。`,
    );
  }
  return points > 0
    ? say('The leading line is at the centre of its trigram, the place of balance.', '主爻居中，行事有分寸。')
    : say('The leading line is out of its proper place.', '主爻不当位。');
}

export function readYarrow({ lines }: PayloadOf<'yarrow'>): ChartReading {
  const figure = figureOf(lines);
  return wordJudgement(
    'matter',
    judgeYarrow(lines),
    [...wordFigure(figure), wordYarrowRule(figure)],
    wordYarrowFactor,
  );
}
