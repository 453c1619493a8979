import { CHINESE_KIN } from './chineseKin';
import { CHINESE_WORDS } from './chineseWords';
import { ENGLISH_KIN } from './englishKin';
import { ENGLISH_WORDS } from './englishWords';
import type { Listing, Traits } from './entry';

export const LISTINGS: Listing[] = [...ENGLISH_WORDS, ...ENGLISH_KIN, ...CHINESE_WORDS, ...CHINESE_KIN];

/** Kin words that only describe the kin word after them: "kid brother", 宝贝女儿. */
export const DESCRIBING_KIN = new Map<string, Traits>([
  ['ex', { bond: 'ex' }],
  ['前任', { bond: 'ex' }],
  ['初恋', { bond: 'ex' }],
  ['kid', { junior: true }],
  ['baby', { junior: true, rank: 'last' }],
  ['newborn', { rank: 'last' }],
  ['youngest', { rank: 'last' }],
  ['littlest', { rank: 'last' }],
  ['oldest', { rank: 1 }],
  ['eldest', { rank: 1 }],
  ['firstborn', { rank: 1 }],
  ['first born', { rank: 1 }],
  ['twin', { twin: true }],
  ['双胞胎', { twin: true }],
  ['guy', { gender: 'male' }],
  ['lady', { gender: 'female' }],
  ['toddler', { ages: [0, 4] }],
  ['teen', { ages: [13, 19] }],
  ['宝贝', {}],
]);
