import type { Bilingual } from '@astrology/contract/primitives';

export interface Term {
  name: Bilingual;
  /** A phrase with no capital and no full stop, so that a sentence can hold it. */
  meaning: Bilingual;
}

type Entry = readonly [english: string, meaningEn: string, meaningZh: string];

/** Each system has its own look-up, since one name means different things in each: 太阴 is a star, a god and a general. */
export const lexicon =
  <Key extends string | number>(entries: Record<Key, Entry>, chinese: (key: Key) => string = String) =>
  (key: Key): Term => {
    const [english, en, zh] = entries[key];
    return { name: { en: english, zh: chinese(key) }, meaning: { en, zh } };
  };
