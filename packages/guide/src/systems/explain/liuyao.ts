import type { PayloadOf } from '@astrology/contract/chart';
import type { Bilingual } from '@astrology/contract/primitives';
import { branchOf, branchesClash, cyclic, type FourPillars, type Pillar } from '@astrology/engine/ganzhi';
import { castLiuyao, type LiuyaoLine } from '@astrology/engine/hexagram';
import { judgeLiuyao } from '@astrology/engine/judgement';
import { generalTerm, relativeTerm } from '../lexicon';
import { en, onlyIf, say, sign, signActsOn, signAs, zh } from '../../sentence';
import { IS_VOID, type Explanation } from './explanation';
import { describeLine, explainHexagrams } from './hexagram';

function wordMeetings(
  { pillar, isMoving, changed, hidden }: LiuyaoLine,
  { month, day }: FourPillars,
): Bilingual[] {
  const meet = (english: string, chinese: string, other: Pillar): Bilingual => {
    const actor = signAs(english, chinese, branchOf(other));
    return branchesClash(branchOf(other), branchOf(pillar))
      ? say(en`${actor} clashes with this line.`, zh`${actor}冲此爻。`)
      : signActsOn(actor, branchOf(other), { en: 'this line', zh: '此爻' }, branchOf(pillar));
  };
  const meetings = [meet('the month', '月建', month), meet('the day', '日辰', day)];
  if (isMoving && changed) meetings.push(meet('its own change', '变爻', changed.pillar));
  if (hidden) {
    const [kin, branch] = [relativeTerm(hidden.relative), sign(branchOf(hidden.pillar))];
    meetings.push(say(en`${kin} on ${branch} lies hidden beneath it.`, zh`其下伏着${kin}${branch}。`));
  }
  return meetings;
}

export function explainLiuyao({ lines, pillars, inquiry }: PayloadOf<'liuyao'>): Explanation[] {
  const board = castLiuyao(lines, pillars.day);
  const { useLine } = judgeLiuyao(lines, pillars, inquiry);
  const explained = board.lines.map((line): Explanation => {
    const { number } = line;
    const [kin, spirit, branch] = [
      relativeTerm(line.relative),
      generalTerm(line.spirit),
      sign(branchOf(line.pillar)),
    ];
    const [isSelf, isOther, isUse] = [
      number === board.selfLine,
      number === board.otherLine,
      number === useLine.number,
    ];
    const { aliases = [], ...described } = describeLine(cyclic(lines, number - 1), number);
    return {
      ...described,
      aliases: [
        ...aliases,
        ...onlyIf(isSelf, say('Self line', '世爻')),
        ...onlyIf(isOther, say('Other line', '应爻')),
        ...onlyIf(isUse, say('Use line', '用神')),
      ],
      role: [
        say(
          en`It bears ${branch} as ${kin}: ${kin.meaning}.`,
          zh`此爻纳${branch}，六亲为${kin}，主${kin.meaning}。`,
        ),
        say(en`Its spirit is ${spirit}: ${spirit.meaning}.`, zh`六神临${spirit}，主${spirit.meaning}。`),
        ...onlyIf(isSelf, say('It is the self line 世, which stands for you.', '它是世爻，代表你。')),
        ...onlyIf(
          isOther,
          say('It is the other line 应, which stands for the other party.', '它是应爻，代表对方。'),
        ),
        ...onlyIf(
          isUse && !useLine.isHidden,
          say('It is the use line, which stands for your question.', '它是用神，代表所问之事。'),
        ),
        ...onlyIf(line.isVoid && !line.isMoving, IS_VOID),
      ],
      meets: wordMeetings(line, pillars),
    };
  });
  return [...explainHexagrams(board), ...explained];
}
