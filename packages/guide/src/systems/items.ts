import type { BaziPlace, ChartFocus, ChartItem } from '@astrology/contract/chart';
import type { Bilingual } from '@astrology/contract/primitives';
import { PALACE_TRIGRAMS, type LuoshuNumber } from '@astrology/engine/divination';
import { branchOf, cyclic, stemOf } from '@astrology/engine/ganzhi';
import { POSITION_NAMES } from '../terms';
import {
  DIRECTION_NAMES,
  HEXAGRAM_ROLES,
  SYSTEM_NAMES,
  jinkouTerm,
  lineTerm,
  liurenTerm,
  palaceTerm,
} from './lexicon';
import { en, say, sign, zh } from '../sentence';

export const BAZI_PLACE_NAMES: Record<BaziPlace, Bilingual> = {
  ...POSITION_NAMES,
  decade: { en: 'Decade', zh: '大运' },
  annual: { en: 'Annual', zh: '流年' },
  monthly: { en: 'Monthly', zh: '流月' },
};

const numeral = (number: number): string => '一二三四五六七八九'.charAt(number - 1);

export const luoshuPalaceName = (number: LuoshuNumber): Bilingual =>
  say(
    en`${DIRECTION_NAMES[number]} palace`,
    `${number === 5 ? '中' : PALACE_TRIGRAMS[number]}${numeral(number)}宫`,
  );

export function itemName(item: ChartItem): Bilingual {
  switch (item.kind) {
    case 'stem':
      return say(
        en`${BAZI_PLACE_NAMES[item.place]} stem ${sign(stemOf(item.pillar))}`,
        zh`${BAZI_PLACE_NAMES[item.place]}天干${stemOf(item.pillar)}`,
      );
    case 'branch':
      return say(
        en`${BAZI_PLACE_NAMES[item.place]} branch ${sign(branchOf(item.pillar))}`,
        zh`${BAZI_PLACE_NAMES[item.place]}地支${branchOf(item.pillar)}`,
      );
    case 'hiddenStem':
      return say(
        en`${BAZI_PLACE_NAMES[item.place]} hidden stem ${sign(item.stem)}`,
        zh`${BAZI_PLACE_NAMES[item.place]}藏干${item.stem}`,
      );
    case 'ziweiPalace':
      return say(`${palaceTerm(item.name).name.en} palace`, palaceTerm(item.name).name.zh);
    case 'castPillar':
      return say(en`${POSITION_NAMES[item.position]} of the cast`, zh`起盘${POSITION_NAMES[item.position]}`);
    case 'qimenPalace':
      return luoshuPalaceName(item.number);
    case 'seat':
      return say(en`${sign(item.branch)} seat`, `地盘${item.branch}位`);
    case 'lesson':
      return say(`Lesson ${item.number}`, `第${numeral(item.number)}课`);
    case 'transmission':
      return liurenTerm(cyclic(['初传', '中传', '末传'] as const, item.number - 1)).name;
    case 'line':
      return lineTerm(item.number).name;
    case 'hexagram':
      return HEXAGRAM_ROLES[item.role].name;
    case 'position':
      return jinkouTerm(item.name).name;
  }
}

type Pointer = Pick<ChartFocus, 'system' | 'item'>;

export const focusName = ({ system, item }: Pointer): Bilingual =>
  item
    ? say(en`${SYSTEM_NAMES[system]} · ${itemName(item)}`, zh`${SYSTEM_NAMES[system]} · ${itemName(item)}`)
    : SYSTEM_NAMES[system];

/** The question that Ask AI opens with. */
export function questionAbout(item: ChartItem | null): Bilingual {
  if (!item) return say('What does this chart say overall?', '这张盘整体怎么看？');
  const article = item.kind === 'line' || item.kind === 'lesson' ? '' : 'the ';
  return say(
    en`What does ${article}${itemName(item)} mean in this chart?`,
    zh`这张盘里的${itemName(item)}是什么意思？`,
  );
}
