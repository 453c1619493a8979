import type { Cast } from '@astrology/contract/boards';
import type { Bilingual } from '@astrology/contract/primitives';
import { stemOf, type Stem } from '@astrology/engine/ganzhi';
import { judgeLiuren, type LiurenFactor } from '@astrology/engine/judgement';
import { castLiuren } from '@astrology/engine/liuren';
import { MATTER_NAMES, generalTerm, liurenTerm, relativeTerm } from '../lexicon';
import { en, say, sign, signActsOn, signAs, zh } from '../../sentence';
import { wordJudgement, type ChartReading } from './verdict';

export const askerStem = (stem: Stem): Bilingual => signAs('the asker’s stem', '日干', stem);

function wordFactor({ kind, subject, points }: LiurenFactor, stem: Stem): Bilingual {
  switch (kind) {
    case 'dayBranch':
      return signActsOn(signAs('the matter’s branch', '日支', subject), subject, askerStem(stem), stem);
    case 'outcome':
      return signActsOn(signAs('the ending', '末传', subject), subject, askerStem(stem), stem);
    case 'void':
      return say(
        en`The ${liurenTerm(subject)} is void, so that stage lacks substance.`,
        zh`${subject}逢空，这一段难以落实。`,
      );
    case 'horse':
      return say(
        en`The post horse, ${sign(subject)}, is among the transmissions, so the road is open.`,
        zh`驿马${subject}入传，利于走动。`,
      );
    case 'relative':
      return say(
        en`${relativeTerm(subject)}, which stands for the matter, ${points > 0 ? 'appears in' : 'is missing from'} the transmissions.`,
        zh`类神${subject}${points > 0 ? '入传' : '不入传'}。`,
      );
    default: {
      const general = generalTerm(subject);
      return say(
        en`The ${liurenTerm(kind)} carries ${general}: ${general.meaning}.`,
        zh`${kind}乘${general}，主${general.meaning}。`,
      );
    }
  }
}

export function readLiuren(cast: Cast): ChartReading {
  const judgement = judgeLiuren(cast, cast.inquiry);
  const board = castLiuren(cast);
  const [method, topic] = [liurenTerm(board.method), MATTER_NAMES[cast.inquiry.matter]];
  const branches = board.transmissions.map(({ branch }) => sign(branch));
  const significator = judgement.significator
    ? relativeTerm(judgement.significator)
    : { en: 'the day’s branch', zh: '日支' };
  const basis = [
    say(en`The start, course and end are ${branches}.`, zh`三传为${branches}，依次是起因、经过与结果。`),
    say(en`They are drawn by ${method}: ${method.meaning}.`, zh`课属${method}：${method.meaning}。`),
    say(en`For ${topic}, Da Liu Ren looks to ${significator}.`, zh`问${topic}，看${significator}。`),
  ];
  return wordJudgement('matter', judgement, basis, (factor) => wordFactor(factor, stemOf(cast.pillars.day)));
}
