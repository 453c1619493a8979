import type { Cast } from '@astrology/contract/boards';
import type { Bilingual } from '@astrology/contract/primitives';
import { isStem } from '@astrology/engine/ganzhi';
import { judgeQimen, type QimenFactor, type QimenSymbol } from '@astrology/engine/judgement';
import { luoshuPalaceName } from '../items';
import { MATTER_NAMES, qimenTerm } from '../lexicon';
import { en, say, sign, zh, type Named } from '../../sentence';
import { wordJudgement, type ChartReading } from './verdict';

const named = (symbol: QimenSymbol): Named => (isStem(symbol) ? sign(symbol) : qimenTerm(symbol));

function wordFactor({ kind, subject, points }: QimenFactor): Bilingual {
  const symbol = named(subject);
  switch (kind) {
    case 'samePalace':
      return say(
        en`${symbol} shares your palace, so the matter is close at hand.`,
        zh`${symbol}与日干同宫，事在身边。`,
      );
    case 'bearing':
      return points > 0
        ? say(en`The palace of ${symbol} supports yours.`, zh`${symbol}落宫生扶日干落宫。`)
        : say(en`The palace of ${symbol} wears on yours.`, zh`${symbol}落宫克泄日干落宫。`);
    case 'omen':
      return say(
        en`${symbol} is with the matter, bringing ${qimenTerm(subject).meaning}.`,
        zh`用神宫见${symbol}，主${qimenTerm(subject).meaning}。`,
      );
    case 'void':
      return say(
        'The matter’s palace is void, so it has not taken shape yet.',
        '用神落宫逢空，事情尚未落实。',
      );
    case 'couple':
      return say(
        en`The palaces of the two partners, ${[sign('乙'), sign('庚')]}, ${points > 0 ? 'agree' : 'are at odds'}.`,
        `代表双方的乙、庚落宫${points > 0 ? '相生或比和' : '相克'}。`,
      );
  }
}

export function readQimen(cast: Cast): ChartReading {
  const judgement = judgeQimen(cast, cast.inquiry);
  const [topic, symbol] = [MATTER_NAMES[cast.inquiry.matter], named(judgement.significator)];
  const [asker, matter] = [
    luoshuPalaceName(judgement.askerPalace.number),
    luoshuPalaceName(judgement.matterPalace.number),
  ];
  const basis = [
    say(en`The day stem places you in the ${asker}.`, zh`日干代表你，落${asker}。`),
    say(
      en`For ${topic}, Qi Men looks to ${symbol}, in the ${matter}.`,
      zh`问${topic}，以${symbol}为用神，落${matter}。`,
    ),
  ];
  return wordJudgement('matter', judgement, basis, wordFactor);
}
