import { CONFUCIAN } from './confucian';
import { DAOIST } from './daoist';
import type { ClassicIdea } from './idea';

export const CLASSICS = { ...CONFUCIAN, ...DAOIST };
export type ClassicKey = keyof typeof CLASSICS;
export const CLASSIC_IDEAS: readonly ClassicIdea[] = Object.values(CLASSICS);
