import { YARROW_BYTES } from '@astrology/engine/hexagram';
import type { CastSource } from '@astrology/guide/systems';
import { getRandomValues } from 'expo-crypto';

/** Unlike getRandomBytes, getRandomValues never falls back to Math.random. */
export const drawStalks = (): CastSource => ({
  method: 'yarrow',
  randomBytes: getRandomValues(new Uint8Array(YARROW_BYTES)),
});
