import type { Relationship } from '@astrology/contract/person';
import type { ElementRole, PillarPosition, TenGod } from '@astrology/engine/ganzhi';

// A reply mixes the scripts within a phrase ("Yin Metal 辛"), so each list has an English and a Chinese line.

export const MARKERS = {
  /** Words that may stand between a thing and what it is said to be. */
  link: `
    is, are, was, were, be, being, 's, 're, a, an, the, of, as, in, on, at, which, will, has, have, here, own, natal, itself, also, actually, indeed, really, clearly, simply, therefore, still, both, two, three, reads, shows, sits, sitting, stands, holds, carries, falls, under, acts, serves, counts, represents, plays, role, called, known, namely, happens to be, turns out to be, comes out as, works out to, belongs to, corresponds to, ruled by, governed by, marked by, occupied by, brings, marks, appears, becomes, makes, making, strong, weak, classic, typical, true, gentle, star, stars, sign, stem, stems, branch, pillar, element, heavenly, earthly, chinese, ten god, energy, person, native, himself, herself, give, gives, double, dose, heads, tops, rules, governs, occupies, occupying, part, played by, represented by, showing, hidden, share, same, representing, stands for, whose, :, (, ), =, -, –, —, →, |
    是, 为, 乃, 即, 就, 正是, 则, 也, 都, 便, 其实, 的, 个, 一个, 一位, 这个, 两个, 在, 于, 上, 里, 中, 来说, 而言, 作为, 身为, 属于, 代表, 对应, 落在, 透, 透出, 坐, 有, 带, 见, 逢, 星, 天干, 地支, 干支, 五行, 十神, 典型, 农历, 将, 迎来, 分别, 依次, 排出来, 显示, 坐着, 一颗, 一样, 藏, 同为, 同是, 本人, 自己, 这样, 仍, 仍然, 依然, 恰好, 正好, 同样`,
  /** After these, a place or a year is acted on or counted from, and is not what the sentence describes. */
  relation: `
    supports, supporting, feeds, feeding, controls, controlling, drains, draining, helps, suits, strengthens, weakens, nourishes, balances, checks, clashes with, clashing with, combines with, beside, next to, around, above, beneath, below, opposite, against, by
    support, feed, control, drain, help, suit, strengthen, weaken, nourish, balance, clash, clashes, clashed, combine, combines, combined, combining, combination, meet, meets, meeting, met, need, needs, likes, loves, wants, favours, favors, prefers, welcomes, fears, dislikes, produces, produce, generates, generate, attacks, restrains, restrain, tames, tame, curbs, curb, tempers, softens, cools, warms, melts, washes, rinses, polishes, fuels, boosts, boost, reinforces, reinforce, activates, activate, stirs, stir, triggers, trigger, harms, harm, punishes, opposes, challenges, challenge, pressures, joins, join, pairs, forms, form, blocks, block, buries, protects, useful, favourable, favorable, than
    生, 克, 泄, 耗, 扶, 帮, 助, 冲, 合, 滋养, 刑, 相害, 制, 化, 夺, 遇, 碰, 喜, 忌, 怕, 需要, 用神, 引动, 混杂, 淘洗, 调候, 加强, 削弱, 半会, 三会, 配`,
  /** A year after these is one end of a span. */
  bounding: `
    from, until, since, after, before, through, ~
    从, 至, 直到`,
  denying: `
    not, neither, isn t, aren t, don t, rather than, instead of, never, unlike, mistake to, wrong to
    不是, 并非, 而非, 不属, 不算, 不同于, 不像, 别把, 不要把, 误`,
  contrasting: `but, so, because, while, whereas, 但, 而, 所以, 因为`,
  generalising: `
    usually, typically, generally, tend, day masters, natives
    的人, 之人, 通常, 一般, 多半, 大多`,
  likening: `like, such as, 像`,
  toward: `for, to, 对, 对于`,
  supposing: `
    if, suppose, supposing, imagine, whether, unless, had you, had he, had she, been a, for a, for an, to a, people, someone, anyone, those, whereas a
    如果, 假如, 假设, 若, 要是, 倘若, 换作, 凡是, 一般来说`,
  birth: `
    born, birth, into the world
    生于, 出生, 生在, 生人`,
  chart: `
    pillars, four pillars, chart, bazi, eight characters
    八字, 四柱, 三柱, 命盘, 命局, 原局, 命里, 命中, 盘`,
  passing: `
    decade, decades, luck, cycle
    大运, 运, 流月, 流日, 十年`,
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
  ren tieqiao, zi wei, yi jing, zi ping, ji shen, yong shen, xi shen, shen sha, birth time, birth hour is unknown, not only, not just, next month, this month
  下个月, 这个月, 屋子, 点子, 房子, 脑子, 圈子, 骨子, 妻子, 君子, 底子, 种子, 镜子, 担子, 步子, 胆子, 孩子, 日子, 样子, 性子, 面子, 辈子, 子女, 子平, 例子, 生活, 生意, 人生, 一生, 天生, 适合, 合作, 合伙, 喜欢, 变化, 从小, 未来, 未必, 尚未, 未知, 未定, 未填, 辛苦, 辛勤, 上午, 下午, 中午, 午夜, 申请, 生辰, 水平, 金钱, 资金, 火气, 马上, 马虎, 牛角尖, 驿马, 羊刃, 其他, 他人, 他们, 她们, 时候, 时间, 同时, 有时, 日常, 年轻, 年纪, 金属般, 金属的, 盔甲, 铠甲, 甲方, 乙方, 知己, 小丑, 艰辛, 未曾, 从未, 未免`;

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
  pillar: { en: '_ pillar, _ column, _ position, pillar of the _, pillar for the _', zh: '_柱, _上' },
  stem: { en: "_ stem, _ pillar's stem, stem of the _", zh: '_干, _柱天干, _柱的天干' },
  branch: { en: "_ branch, _ pillar's branch, branch of the _", zh: '_支, _柱地支, _柱的地支' },
};

export const DAY_MASTER = `
  day master, daymaster, day master's element, day lord, self element, core element
  日主, 日元, 命主, 元神`;
export const PASSING_YEAR = 'annual, tai sui, 流年, 太岁';
export const MONTH_BRANCH = 'month command, 月令, 提纲';
export const DAY_BRANCH = 'spouse palace, marriage palace, 日坐, 夫妻宫, 配偶宫, 婚姻宫';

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
  resource: '印绶, 为印',
  wealth: '为财',
};

export const RELATIVE_YEARS = {
  'last year, 去年': -1,
  'this year, the current year, 今年': 0,
  'next year, 明年': 1,
  后年: 2,
};

export const DATES = `
  january, february, march, april, may, june, july, august, september, october, november, december, jan, feb, early, start of spring, li chun, lichun
  立春, 年初`;
export const PRESENT =
  'now, today, currently, current, at present, at the moment, 现在, 当前, 目前, 眼下, 当下';

export const READER = 'you, your, yours, yourself, 你, 妳, 您';
export const EVERYONE =
  'the two of them, the two of you, you two, both of you, 两人, 二人, 双方, 你们, 你俩, 你们俩, 你们夫妻, 你们夫妻俩';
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
