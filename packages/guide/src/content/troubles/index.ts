import type { Trouble } from '@astrology/contract/turn';
import { DOING_TROUBLES } from './doing';
import { FEELING_TROUBLES } from './feeling';
import { RELATING_TROUBLES } from './relating';
import type { TroubleVoice } from './voice';

export const TROUBLE_VOICES: Record<Trouble, TroubleVoice> = {
  ...FEELING_TROUBLES,
  ...DOING_TROUBLES,
  ...RELATING_TROUBLES,
};
