import type { Stem } from '@astrology/engine/ganzhi';
import { YANG_EARTH, YIN_EARTH } from './earth';
import { YANG_FIRE, YIN_FIRE } from './fire';
import { YANG_METAL, YIN_METAL } from './metal';
import type { StemVoice } from './voice';
import { YANG_WATER, YIN_WATER } from './water';
import { YANG_WOOD, YIN_WOOD } from './wood';

// prettier-ignore
export const DAY_MASTERS: Record<Stem, StemVoice> = {
  甲: YANG_WOOD, 乙: YIN_WOOD, 丙: YANG_FIRE, 丁: YIN_FIRE, 戊: YANG_EARTH,
  己: YIN_EARTH, 庚: YANG_METAL, 辛: YIN_METAL, 壬: YANG_WATER, 癸: YIN_WATER,
};
