import type { Relationship } from '@astrology/contract/person';
import type { ElementRole, PillarPosition, TenGod } from '@astrology/engine/ganzhi';

// A reply mixes the scripts within a phrase ("Yin Metal 辛"), so each list has an English and a Chinese line.

export const MARKERS = {
  /** Words that may stand between a thing and what it is said to be. */
  link: `
    is, are, was, were, be, being, 's, 're, a, an, the, of, as, in, on, at, which, will, has, have, here, own, natal, itself, also, actually, indeed, really, clearly, simply, therefore, still, both, two, three, reads, shows, sits, sitting, stands, holds, carries, falls, under, acts, serves, counts, represents, plays, role, called, known, namely, happens to be, turns out to be, comes out as, works out to, belongs to, corresponds to, ruled by, governed by, marked by, occupied by, brings, marks, appears, becomes, makes, making, strong, weak, classic, typical, true, gentle, star, stars, sign, stem, stems, branch, pillar, element, heavenly, earthly, chinese, ten god, energy, person, native, :, (, ), =, -, —, |
    是, 为, 乃, 即, 就, 正是, 则, 也, 都, 便, 其实, 的, 个, 一个, 一位, 这个, 两个, 在, 于, 上, 里, 中, 来说, 而言, 作为, 身为, 属于, 代表, 对应, 落在, 透, 透出, 坐, 有, 带, 见, 逢, 星, 天干, 地支, 干支, 五行, 十神, 典型, 农历, 将, 迎来, 分别, 依次, 排出来, 显示, 流年, 太岁`,
  /** After these, a place or a year is acted on or counted from, and is not what the sentence describes. */
  relation: `
    supports, supporting, feeds, feeding, controls, controlling, drains, draining, helps, suits, strengthens, weakens, nourishes, balances, checks, clashes with, clashing with, combines with, beside, next to, around, beneath, below, opposite, against, from, until, since, after, before, through, by, –
    生, 克, 泄, 耗, 扶, 帮, 助, 冲, 合, 滋养, 从, 至, 直到`,
  toward: `for, to, 对, 对于`,
  supposing: `
    if, suppose, supposing, imagine, whether, unless, had you, for a, for an, to a, people, someone, anyone, those, whereas a, unlike
    如果, 假如, 假设, 若, 要是, 倘若, 换成, 凡是, 一般来说, 不同于, 不像`,
  birth: `
    born, birth
    生于, 出生, 生在, 生人`,
  chart: `
    pillars, four pillars, chart, bazi, eight characters
    八字, 四柱, 命盘, 命局, 原局, 命里, 命中, 盘`,
  passing: `
    decade, decades, luck, cycle
    大运, 运, 流月, 流日, 十年`,
  /** A date within a year, which may fall before the year turns. */
  date: `
    january, february, march, april, may, june, july, august, september, october, november, december, jan, feb, early, start of spring, li chun, lichun
    立春, 年初`,
  lacking: `
    no, lack, lacks
    没有, 不见`,
  zodiac: `
    zodiac, zodiac animal, animal, animal sign
    属, 生肖, 属相`,
  pause: `、`,
  stop: `., !, ?, ;, 。`,
  joining: `and, 和, 与`,
};

/** Ordinary words that contain a sign's character or sound. */
export const PLAIN_WORDS = `
  ren tieqiao, zi wei, yi jing, zi ping, ji shen, yong shen, xi shen, shen sha
  孩子, 日子, 样子, 性子, 面子, 辈子, 子女, 子平, 例子, 自己, 知己, 未来, 未必, 尚未, 未知, 未定, 未填, 辛苦, 辛勤, 上午, 下午, 中午, 午夜, 申请, 生辰, 水平, 金钱, 资金, 火气, 马上, 马虎, 牛角尖, 驿马, 羊刃, 其他, 他人, 他们, 她们, 时候, 时间, 同时, 有时, 日常, 年轻, 年纪, 金属`;

export const PINYIN = {
  stems: ['jia', 'yi', 'bing', 'ding', 'wu', 'ji', 'geng', 'xin', 'ren', 'gui'],
  branches: ['zi', 'chou', 'yin', 'mao', 'chen', 'si', 'wu', 'wei', 'shen', 'you', 'xu', 'hai'],
  /** These name a sign only inside a pillar. */
  ordinaryWords: ['yin', 'you'],
};

export const OTHER_ANIMAL_NAMES = { 丑: 'buffalo', 卯: 'hare', 未: 'sheep, ram', 酉: 'chicken', 亥: 'boar' };

export const UNITS: Record<PillarPosition, { en: string[]; zh: string[] }> = {
  year: { en: ['year'], zh: ['年'] },
  month: { en: ['month'], zh: ['月'] },
  day: { en: ['day'], zh: ['日'] },
  hour: { en: ['hour', 'time'], zh: ['时', '时辰'] },
};

/** "_" stands for the unit. */
export const PLACES = {
  pillar: { en: '_ pillar, _ column, pillar of the _, pillar for the _', zh: '_柱' },
  stem: { en: "_ stem, _ pillar's stem, stem of the _", zh: '_干, _柱天干, _柱的天干' },
  branch: { en: "_ branch, _ pillar's branch, branch of the _", zh: '_支, _柱地支, _柱的地支' },
};

export const DAY_MASTER = `
  day master, daymaster, day master's element, day lord, self element, core element
  日主, 日元, 命主, 元神`;
export const MONTH_BRANCH = 'month command, 月令, 提纲';
export const DAY_BRANCH = 'spouse palace, 日坐';

export const OTHER_GOD_NAMES: Partial<Record<TenGod, string>> = {
  比肩: 'friend star',
  食神: 'food god',
  七杀: '7 killings, seven killing, indirect officer, 偏官, 七煞',
  正官: 'proper officer',
  偏印: 'indirect seal, 枭神',
  正印: 'direct seal',
};

export const OTHER_ROLE_NAMES: Partial<Record<ElementRole, string>> = {
  companion: 'companion',
  officer: 'power star, authority star, 官星',
  resource: '印绶',
};

export const RELATIVE_YEARS = {
  'last year, 去年': -1,
  'this year, the current year, 今年': 0,
  'next year, 明年': 1,
  后年: 2,
};

export const READER = 'you, your, yours, 你, 您, 你自己';
export const EVERYONE = 'the two, both of you, 两人, 二人, 双方, 你们, 你俩';
export const PRONOUNS = { male: 'he, him, his, 他', female: 'she, her, hers, 她' };

export const KIN: [words: string, relationships: Relationship[], gender?: 'male' | 'female'][] = [
  ['mother, mum, mom, 妈妈, 母亲, 妈', ['mother']],
  ['father, dad, 爸爸, 父亲, 爸', ['father']],
  ['husband, boyfriend, 丈夫, 老公, 先生, 男朋友', ['spouse', 'partner'], 'male'],
  ['wife, girlfriend, 妻子, 老婆, 太太, 女朋友', ['spouse', 'partner'], 'female'],
  ['partner, spouse, 伴侣, 爱人, 配偶', ['spouse', 'partner']],
  ['son, 儿子', ['child'], 'male'],
  ['daughter, 女儿', ['child'], 'female'],
  ['your child, 你的孩子, 你孩子', ['child']],
  ['brother, 哥哥, 弟弟', ['sibling'], 'male'],
  ['sister, 姐姐, 妹妹', ['sibling'], 'female'],
  ["your friend's, 你朋友, 你的朋友", ['friend']],
  ['your colleague, your boss, 你同事, 你的同事', ['colleague']],
  [
    'grandmother, grandfather, mother in law, father in law, 奶奶, 外婆, 爷爷, 外公, 婆婆, 公公, 岳母, 岳父',
    ['other'],
  ],
];
