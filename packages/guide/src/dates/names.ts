import type { Bilingual } from '@astrology/contract/primitives';
import type { Festival, Mansion, PathGod, Spirit } from '@astrology/engine/almanac';
import type { HourFault, HourMerit, Purpose, Tier } from '@astrology/engine/dates';
import { SPIRIT_NOTES } from './spiritNotes';

/** An officer, whose name is one character, reads as a kind of day. */
export function spiritName(spirit: Spirit): Bilingual {
  const [en] = SPIRIT_NOTES[spirit];
  return spirit.length === 1 ? { en: `${en} Day`, zh: `${spirit}日` } : { en, zh: spirit };
}

export const PURPOSE_NAMES: Record<Purpose, Bilingual> = {
  wedding: { en: 'Wedding', zh: '嫁娶' },
  moving: { en: 'Moving', zh: '搬家' },
  opening: { en: 'Opening', zh: '开业' },
  travel: { en: 'Travel', zh: '出行' },
  signing: { en: 'Signing', zh: '签约' },
};

const EVENTS: Record<Purpose, string> = {
  wedding: 'a wedding',
  moving: 'a move',
  opening: 'an opening',
  travel: 'a journey',
  signing: 'a signing',
};

/** A purpose as it reads inside a sentence. */
export const eventName = (purpose: Purpose): Bilingual => ({
  en: EVENTS[purpose],
  zh: PURPOSE_NAMES[purpose].zh,
});

export const TIER_NAMES: Record<Tier, Bilingual> = {
  recommended: { en: 'Recommended', zh: '吉日' },
  plain: { en: 'Plain', zh: '平常' },
  avoid: { en: 'Avoid', zh: '不宜' },
};

// prettier-ignore
const PATH_GOD_MEANINGS: Record<PathGod, string> = {
  青龙: 'Azure Dragon', 明堂: 'Bright Hall', 天刑: 'Heaven’s Penalty', 朱雀: 'Vermilion Bird',
  金匮: 'Golden Coffer', 天德: 'Precious Light', 白虎: 'White Tiger', 玉堂: 'Jade Hall',
  天牢: 'Heaven’s Prison', 玄武: 'Dark Warrior', 司命: 'Keeper of Fate', 勾陈: 'Curved Array',
};
export const pathGodName = (god: PathGod): Bilingual => ({ en: PATH_GOD_MEANINGS[god], zh: god });

// prettier-ignore
const MANSION_MEANINGS: Record<Mansion, string> = {
  角: 'Horn', 亢: 'Neck', 氐: 'Root', 房: 'Room', 心: 'Heart', 尾: 'Tail', 箕: 'Winnowing Basket',
  斗: 'Dipper', 牛: 'Ox', 女: 'Girl', 虚: 'Emptiness', 危: 'Rooftop', 室: 'Encampment', 壁: 'Wall',
  奎: 'Legs', 娄: 'Bond', 胃: 'Stomach', 昴: 'Hairy Head', 毕: 'Net', 觜: 'Beak', 参: 'Three Stars',
  井: 'Well', 鬼: 'Ghost', 柳: 'Willow', 星: 'Star', 张: 'Spread Net', 翼: 'Wings', 轸: 'Chariot',
};
export const mansionName = (mansion: Mansion): Bilingual => ({
  en: MANSION_MEANINGS[mansion],
  zh: `${mansion}宿`,
});

// prettier-ignore
const FESTIVAL_MEANINGS: Record<Festival, string> = {
  春节: 'Lunar New Year', 元宵: 'Lantern Festival', 龙抬头: 'Dragon Raises Its Head', 上巳: 'Double Third',
  清明: 'Tomb-Sweeping Day', 端午: 'Dragon Boat Festival', 七夕: 'Double Seventh', 中元: 'Ghost Festival',
  中秋: 'Mid-Autumn Festival', 重阳: 'Double Ninth', 寒衣: 'Winter Clothes Day', 下元: 'Lower Prime Festival',
  冬至: 'Midwinter Festival', 腊八: 'Laba Festival', 北小年: 'Little New Year, north', 南小年: 'Little New Year, south',
  除夕: 'New Year’s Eve',
};
export const festivalName = (festival: Festival): Bilingual => ({
  en: FESTIVAL_MEANINGS[festival],
  zh: festival,
});

export const HOUR_NOTES: Record<HourMerit | HourFault, Bilingual> = {
  'yellow-path': { en: 'yellow path', zh: '黄道' },
  noble: { en: 'the day’s noble helper', zh: '贵人' },
  salary: { en: 'the day’s prosperity', zh: '日禄' },
  horse: { en: 'the day’s horse', zh: '日马' },
  'same-branch': { en: 'the day’s own sign', zh: '日建' },
  pair: { en: 'pairs with the day', zh: '六合' },
  frame: { en: 'in harmony with the day', zh: '三合' },
  'clashes-day': { en: 'clashes the day', zh: '时破' },
  'clashes-person': { en: 'clashes a birth year', zh: '冲生年' },
  'clashes-month': { en: 'clashes the month', zh: '冲月令' },
  'clashes-year': { en: 'clashes the year', zh: '冲太岁' },
  unmet: { en: 'its stem attacks the day’s', zh: '五不遇' },
  'road-cut': { en: 'the road is cut', zh: '截路空亡' },
};
