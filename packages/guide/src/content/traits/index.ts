import type { Trait } from '@astrology/contract/turn';
import { MIND_TRAITS } from './mind';
import { SOCIAL_TRAITS } from './social';
import type { TraitVoice } from './voice';
import { WILL_TRAITS } from './will';

export const TRAIT_VOICES: Record<Trait, TraitVoice> = { ...SOCIAL_TRAITS, ...MIND_TRAITS, ...WILL_TRAITS };
