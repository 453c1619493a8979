import type { PayloadOf } from '@astrology/contract/chart';
import type { Bilingual } from '@astrology/contract/primitives';
import { branchOf, cyclic, type Branch } from '@astrology/engine/ganzhi';
import { castLiuyao } from '@astrology/engine/hexagram';
import { judgeLiuyao, type LiuyaoFactor } from '@astrology/engine/judgement';
import { MATTER_NAMES, hexagramTerm, lineTerm, relativeTerm } from '../lexicon';
import { en, say, sign, signActsOn, signAs, tells, zh } from '../../sentence';
import { wordJudgement, type ChartReading } from './verdict';

const USE = { en: 'the use line', zh: '用神' };
export const SELF_LINE = { en: 'your own line 世', zh: '世爻' };

function wordFactor({ kind, subject, points }: LiuyaoFactor, use: Branch, self: Branch): Bilingual {
  const onUse = (english: string, chinese: string): Bilingual =>
    signActsOn(signAs(english, chinese, subject), subject, USE, use);
  switch (kind) {
    case 'month':
      return onUse('the month', '月建');
    case 'day':
      return onUse('the day', '日辰');
    case 'movingLine':
      return onUse('a moving line', '动爻');
    case 'turnsBack':
      return onUse('its own change', '变爻');
    case 'monthClash':
      return say(
        en`The month (${sign(subject)}) clashes with the use line and breaks it.`,
        `月建${subject}冲用神，是为月破。`,
      );
    case 'dayClash':
      return say(
        en`The day (${sign(subject)}) clashes with the use line and ${points > 0 ? 'rouses' : 'scatters'} it.`,
        `日辰${subject}冲用神，是为${points > 0 ? '暗动' : '日破'}。`,
      );
    case 'void':
      return say('The use line is void, so the matter has not taken shape yet.', '用神旬空，事情尚未落实。');
    case 'hidden':
      return say(
        'The use line lies hidden under another, so the matter is slow to show.',
        '用神伏藏，事情一时难显。',
      );
    case 'holdsSelf':
      return say(
        'The use line is your own line 世, so the matter is in your hands.',
        '用神持世，事在自己手中。',
      );
    case 'toSelf':
      return signActsOn(USE, subject, SELF_LINE, self);
    case 'otherToSelf':
      return signActsOn({ en: 'the other party’s line 应', zh: '应爻' }, subject, SELF_LINE, self);
    case 'selfMoves':
      return say('Your own line 世 is moving, so you are ready to go.', '世爻发动，有动身之象。');
    case 'horse':
      return say(en`The post horse, ${sign(subject)}, is astir.`, `驿马${subject}临世或发动，利于走动。`);
  }
}

export function readLiuyao({ lines, pillars, inquiry }: PayloadOf<'liuyao'>): ChartReading {
  const board = castLiuyao(lines, pillars.day);
  const judgement = judgeLiuyao(lines, pillars, inquiry);
  const { number, relative, pillar, isHidden } = judgement.useLine;
  const [topic, use, self] = [
    MATTER_NAMES[inquiry.matter],
    branchOf(pillar),
    branchOf(cyclic(board.lines, board.selfLine - 1).pillar),
  ];
  const basis = [
    tells(hexagramTerm(board.primary)),
    say(en`Line ${board.selfLine} stands for you.`, zh`世在${lineTerm(board.selfLine)}，代表你。`),
    say(
      en`For ${topic}, the use line is ${relativeTerm(relative)} on ${sign(use)}, ${isHidden ? 'hidden under' : 'at'} line ${number}.`,
      zh`问${topic}，取${lineTerm(number)}${isHidden ? '下所伏的' : ''}${relative}${use}为用神。`,
    ),
  ];
  return wordJudgement('matter', judgement, basis, (factor) => wordFactor(factor, use, self));
}
