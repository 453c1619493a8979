import { parsePaths } from '../kinship/path';
import { CHINESE_KIN } from './chineseKin';
import { CHINESE_WORDS } from './chineseWords';
import { ENGLISH_KIN } from './englishKin';
import { ENGLISH_WORDS } from './englishWords';
import { spellingsIn, type Listing, type Traits } from './entry';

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

/** What a word may mean when nobody fits its usual sense. */
export const SECOND_READINGS = new Map(
  Object.entries({
    'female-mate': 'girl, old lady, 姑娘, 丫头',
    'male-mate': 'boy, old man, 老头, 老头儿, 老汉',
    mate: 'baby, 宝宝, 宝贝, bb',
    father: '老头子',
    'son.wife': '媳妇, 媳妇儿',
    'male-friend': 'bro, 兄弟',
    'female-friend': '姐妹, 姊妹',
    boss: '老大',
  }).flatMap(([notation, words]) => spellingsIn(words).map((word) => [word, parsePaths(notation)] as const)),
);
