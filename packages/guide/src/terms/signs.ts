import type { Bilingual, Language } from '@astrology/contract/primitives';
import { animalOf, branchOf, elementOf, isStem, isYang, stemOf } from '@astrology/engine/ganzhi';
import type { Animal, Branch, Element, Pillar, Sign } from '@astrology/engine/ganzhi';

export const ELEMENT_NAMES: Record<Element, Bilingual> = {
  wood: { en: 'Wood', zh: '木' },
  fire: { en: 'Fire', zh: '火' },
  earth: { en: 'Earth', zh: '土' },
  metal: { en: 'Metal', zh: '金' },
  water: { en: 'Water', zh: '水' },
};

export const ANIMAL_NAMES: Record<Animal, Bilingual> = {
  rat: { en: 'Rat', zh: '鼠' },
  ox: { en: 'Ox', zh: '牛' },
  tiger: { en: 'Tiger', zh: '虎' },
  rabbit: { en: 'Rabbit', zh: '兔' },
  dragon: { en: 'Dragon', zh: '龙' },
  snake: { en: 'Snake', zh: '蛇' },
  horse: { en: 'Horse', zh: '马' },
  goat: { en: 'Goat', zh: '羊' },
  monkey: { en: 'Monkey', zh: '猴' },
  rooster: { en: 'Rooster', zh: '鸡' },
  dog: { en: 'Dog', zh: '狗' },
  pig: { en: 'Pig', zh: '猪' },
};

/** A term as it is shown: in English its meaning and then its characters, as in "Yin Metal 辛". */
export const labelOf = (name: Bilingual, language: Language): string =>
  language === 'zh' ? name.zh : `${name.en} ${name.zh}`;

export function signName(sign: Sign): Bilingual {
  if (!isStem(sign)) return { en: ANIMAL_NAMES[animalOf(sign)].en, zh: sign };
  return { en: `${isYang(sign) ? 'Yang' : 'Yin'} ${ELEMENT_NAMES[elementOf(sign)].en}`, zh: sign };
}

export function pillarName(pillar: Pillar): Bilingual {
  return {
    en: `${ELEMENT_NAMES[elementOf(stemOf(pillar))].en} ${signName(branchOf(pillar)).en}`,
    zh: pillar,
  };
}

export const hourName = (branch: Branch, language: Language): string =>
  language === 'zh' ? `${branch}时` : `${signName(branch).en} hour`;
