import { CONFUCIAN } from './confucian';
import { DAOIST } from './daoist';

export const CLASSICS = { ...CONFUCIAN, ...DAOIST };
export type ClassicKey = keyof typeof CLASSICS;
