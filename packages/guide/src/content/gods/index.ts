import type { TenGod } from '@astrology/engine/ganzhi';
import { DIRECT_OFFICER } from './directOfficer';
import { DIRECT_RESOURCE } from './directResource';
import { DIRECT_WEALTH } from './directWealth';
import { EATING_GOD } from './eatingGod';
import { FRIEND } from './friend';
import { HURTING_OFFICER } from './hurtingOfficer';
import { INDIRECT_RESOURCE } from './indirectResource';
import { INDIRECT_WEALTH } from './indirectWealth';
import { ROB_WEALTH } from './robWealth';
import { SEVEN_KILLINGS } from './sevenKillings';
import type { GodVoice } from './voice';

export const GODS: Record<TenGod, GodVoice> = {
  比肩: FRIEND,
  劫财: ROB_WEALTH,
  食神: EATING_GOD,
  伤官: HURTING_OFFICER,
  偏财: INDIRECT_WEALTH,
  正财: DIRECT_WEALTH,
  七杀: SEVEN_KILLINGS,
  正官: DIRECT_OFFICER,
  偏印: INDIRECT_RESOURCE,
  正印: DIRECT_RESOURCE,
};
