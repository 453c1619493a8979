import type { Element } from '../ganzhi';

/** In Fu Xi's order, which numbers them 1 to 8. */
export const TRIGRAMS = ['乾', '兑', '离', '震', '巽', '坎', '艮', '坤'] as const;
export type Trigram = (typeof TRIGRAMS)[number];

// prettier-ignore
export const TRIGRAM_ELEMENTS: Record<Trigram, Element> = {
  乾: 'metal', 兑: 'metal', 离: 'fire', 震: 'wood', 巽: 'wood', 坎: 'water', 艮: 'earth', 坤: 'earth',
};
