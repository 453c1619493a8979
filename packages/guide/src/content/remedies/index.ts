import type { ElementRole } from '@astrology/engine/ganzhi';
import { OUTLETS } from './outlets';
import { SUPPORTS } from './supports';
import type { RemedyVoice } from './voice';

export const REMEDIES: Record<ElementRole, RemedyVoice> = { ...SUPPORTS, ...OUTLETS };
