import type { Bilingual } from '@astrology/contract/primitives';
import type { Dimension } from '@astrology/engine/compatibility';

const NAMES: Record<Dimension, Bilingual> = {
  love: { en: 'Love', zh: '爱情' },
  marriage: { en: 'Marriage', zh: '婚姻' },
  family: { en: 'Family', zh: '家庭' },
  friendship: { en: 'Friendship', zh: '友谊' },
  work: { en: 'Work partnership', zh: '共事' },
  communication: { en: 'Communication', zh: '沟通' },
  values: { en: 'Values', zh: '价值观' },
  timing: { en: 'Timing', zh: '时运' },
};

const WITHOUT_ROMANCE = {
  ...NAMES,
  love: { en: 'Affection', zh: '亲近' },
  marriage: { en: 'Commitment', zh: '担当' },
};

export const dimensionName = (key: Dimension, isRomantic: boolean): Bilingual =>
  (isRomantic ? NAMES : WITHOUT_ROMANCE)[key];
