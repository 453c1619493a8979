import { palaceElement, type CastMoment, type Inquiry } from '../divination';
import { cyclic, roleOf, type ElementRole } from '../ganzhi';
import { castQimen, plateStemOf, type QimenPalace } from '../qimen';
import { BEARING, factor, weigh, type Factor, type Judgement } from './factors';
import { significatorsOf, type QimenMarker } from './significators';

export type QimenSymbol = Extract<QimenMarker, string>;
export type QimenFactor =
  | Factor<'samePalace' | 'bearing' | 'couple' | 'void', QimenSymbol>
  | Factor<'omen', QimenPalace['door' | 'star' | 'god']>;

export interface QimenJudgement extends Judgement<QimenFactor> {
  significator: QimenSymbol;
  askerPalace: QimenPalace;
  matterPalace: QimenPalace;
}

// prettier-ignore
const OMENS: Partial<Record<QimenSymbol, number>> = {
  开门: 1, 休门: 1, 生门: 1, 死门: -1, 惊门: -1, 伤门: -1,
  天辅: 1, 天心: 1, 天任: 1, 天蓬: -1, 天芮: -1, 天柱: -1,
  值符: 1, 太阴: 1, 六合: 1, 九天: 1, 九地: 1, 螣蛇: -1, 白虎: -1, 玄武: -1,
};

const holds = ({ door, star, god, heaven, rider, hasHorse }: QimenPalace, symbol: QimenSymbol): boolean =>
  symbol === '驿马' ? hasHorse : [door, star, god, heaven, rider].includes(symbol);

const palaceRole = (subject: QimenPalace, other: QimenPalace): ElementRole =>
  roleOf(palaceElement(subject.number), palaceElement(other.number));

/** The day stem's palace is the asker. Set it against the matter's palace, then read that one's door, star and god. */
export function judgeQimen(moment: CastMoment, inquiry: Inquiry): QimenJudgement {
  const { palaces } = castQimen(moment);
  const symbolOf = (marker: QimenMarker): QimenSymbol =>
    typeof marker === 'string' ? marker : plateStemOf(moment.pillars[marker.stemOf]);
  const palaceOf = (symbol: QimenSymbol): QimenPalace =>
    cyclic(
      palaces.filter((palace) => holds(palace, symbol)),
      0,
    );

  const [main, second] = significatorsOf(inquiry).qimen;
  const significator = symbolOf(main);
  const askerPalace = palaceOf(plateStemOf(moment.pillars.day));
  const matterPalace = palaceOf(significator);
  const bearingOf = (symbol: QimenSymbol): number => BEARING[palaceRole(askerPalace, palaceOf(symbol))];
  const company = [matterPalace.door, matterPalace.star, matterPalace.god].filter(
    (symbol) => symbol !== significator,
  );

  const factors: QimenFactor[] = [
    askerPalace === matterPalace
      ? factor('samePalace', significator, 2)
      : factor('bearing', significator, bearingOf(significator)),
    ...company.map((symbol) => factor('omen', symbol, OMENS[symbol] ?? 0)),
    factor('void', significator, matterPalace.isVoid ? -2 : 0),
  ];
  if (second) factors.push(factor('bearing', symbolOf(second), Math.sign(bearingOf(symbolOf(second)))));
  if (inquiry.matter === 'love') {
    const atOdds = ['wealth', 'officer'].includes(palaceRole(palaceOf('乙'), palaceOf('庚')));
    factors.push(factor('couple', '乙', atOdds ? -1 : 1));
  }
  return { ...weigh(factors), significator, askerPalace, matterPalace };
}
