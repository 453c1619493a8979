import type { BranchMeeting, Fit } from '@astrology/engine/compatibility';
import type { Element } from '@astrology/engine/ganzhi';
import type { Line } from './line';

export const FITS: Record<Fit, Record<'verdict' | 'plain', Line>> = {
  easy: {
    verdict: ['{both} fit together more easily than most: {contrast}', '{both}算是比较合得来的：{contrast}'],
    plain: ['{both} suit each other, and the snags are small ones.', '{both}挺合，磕碰都是小事。'],
  },
  workable: {
    verdict: [
      '{both} can get on well, with some translating: {contrast}',
      '{both}处得来，只是需要互相“翻译”一下：{contrast}',
    ],
    plain: [
      '{both} go about things differently, and it works when that is said out loud.',
      '{both}路数不同，说开了就好。',
    ],
  },
  effortful: {
    verdict: [
      '{both} are a pairing that takes work, which is not the same as a bad one: {contrast}',
      '{both}是需要磨合的一对，但不等于不好：{contrast}',
    ],
    plain: [
      '{both} rub each other easily, and neither is to blame for it.',
      '{both}容易磕碰，但不是谁的错。',
    ],
  },
};

export const BONDS = {
  friction: [
    'The friction between {both} is most likely a difference of style: {contrast}',
    '{both}之间的摩擦，多半出在路数不同：{contrast}',
  ],
  frictionAlike: [
    'The friction between {both} most likely comes from being so alike, both {plain}.',
    '{both}之间的摩擦，多半是因为太像了，都{plain}。',
  ],
  bothAre: ['both are {plain}.', '两个人都{plain}。'],
  getAlong: [
    'The way in is to change the approach more than the message: {line}',
    '要改的主要是方式，不是内容：{line}',
  ],
  support: [
    'The best support starts from how you take~ strain: {line}',
    '想帮上忙，先得知道你难受时是什么样：{line}',
  ],
  ownPart: ['For your part, {line}', '反过来，{line}'],
  opener: ['Next time, try this opening with you^: {line}', '下次可以这样对你开口：{line}'],
  example: ['With you^, a first line could be: {line}', '对你，第一句可以这样说：{line}'],
  supplies: [
    'Your chart is rich in {element}, the very element that most helps {other}.',
    '你盘里{element}多，恰好是对{other}最有帮助的五行。',
  ],
  stemPair: [
    'The two day masters, {first} and {second}, form one of the five natural pairs, a sign of being drawn to each other.',
    '两人的日主{first}与{second}正好相合，天然互相吸引。',
  ],
  stemClash: [
    'The two day masters, {first} and {second}, face each other head on, so differences come out quickly.',
    '两人的日主{first}与{second}相冲，有分歧很快就会摆上台面。',
  ],
  burdens: [
    'Your chart is heaviest in {element}, the element that most strains {other}.',
    '你盘里{element}最重，偏偏是最让{other}吃力的五行。',
  ],
  elements: [
    'The day masters are {first} and {second}: {meeting}',
    '两人的日主是{first}和{second}：{meeting}',
  ],
  whose: ['your {sign}', '你的{sign}'],
  whom: ['you^', '你'],
  quietSeats: [
    'The day branches, {first} and {second}, neither pull nor clash, so daily life is what the two make of it.',
    '两人的日支{first}与{second}不合也不冲，日子过成什么样，全看怎么经营。',
  ],
  notFate: [
    'Two charts show where the effort goes, and never whether a relationship should continue.',
    '两张盘只能看出力气该往哪儿使，决定不了一段关系该不该继续。',
  ],
  ease: [
    'The best opening for {both} is {period}, when the two charts together have most to spare.',
    '{both}最容易缓和的是{period}，那时两个人合起来余力最多。',
  ],
  ownQuarrel: ['Your own part in the pattern is probably this: {line}', '你这一边的习惯多半是这样：{line}'],
  addOther: [
    'If [you] have someone in mind, add them to the archive and I can read the two charts together.',
    '如果心里有具体的人，把对方加进档案，我可以两张盘一起看。',
  ],
} satisfies Record<string, Line>;

export const BOND_QUESTIONS: readonly Line[] = [
  [
    'When things last went well between {both}, what was different?',
    '{both}上一次相处得很好的时候，有什么不一样？',
  ],
  [
    'What does the quarrel that keeps returning between {both} usually start from?',
    '{both}反复出现的那场争执，通常是从什么开始的？',
  ],
  ['What would each say the other does not notice?', '要是分别去问，两个人各会说对方没看见什么？'],
];

/** How the two day branches, the seats of private life, meet. */
export const SEAT_MEETINGS: Partial<Record<BranchMeeting, Line>> = {
  combine: [
    'The day branches, {first} and {second}, combine, so everyday life together tends to settle by itself.',
    '两人的日支{first}与{second}六合，日常相处容易自然合拍。',
  ],
  frame: [
    'The day branches, {first} and {second}, belong to one frame, so the two tend to want the same things in the end.',
    '两人的日支{first}与{second}同属一个三合局，想要的东西到头来是一致的。',
  ],
  clash: [
    'The day branches, {first} and {second}, clash, so private habits run opposite and each needs some room.',
    '两人的日支{first}与{second}相冲，生活习惯常常相反，各自都需要一点空间。',
  ],
  punish: [
    'The day branches, {first} and {second}, chafe, so the same small argument tends to come round again.',
    '两人的日支{first}与{second}相刑，同一件小事容易反复闹别扭。',
  ],
  harm: [
    'The day branches, {first} and {second}, sit slightly askew, so good intentions are easily misread.',
    '两人的日支{first}与{second}相害，好意容易被会错。',
  ],
};

/** Each element with itself, with the one it feeds and with the one it controls. */
export const ELEMENT_MEETINGS: Record<Element, Record<'companion' | 'output' | 'wealth', Line>> = {
  wood: {
    companion: [
      'Two plants in one bed understand each other, and compete for the light.',
      '同园的两株草木，彼此懂得，也会争阳光。',
    ],
    output: [
      'Wood feeds Fire, so one supplies the ideas and patience that the other turns into warmth.',
      '木生火，一个出主意、出耐心，另一个把它变成热情。',
    ],
    wealth: [
      'Wood roots in Earth, so one pushes for change and the other feels both held together and dug into.',
      '木扎根于土，一个总想推动改变，另一个既被稳住，也觉得被折腾。',
    ],
  },
  fire: {
    companion: [
      'Two fires make a bright room, and somebody has to cool down first.',
      '两团火在一起很热闹，只是总得有人先降温。',
    ],
    output: [
      'Fire warms Earth, so one brings the enthusiasm and the other makes it last.',
      '火生土，一个带来热情，另一个让它落地。',
    ],
    wealth: [
      'Fire shapes Metal, so one’s ordinary heat can feel like pressure to the other.',
      '火炼金，一个觉得只是平常的热度，另一个已经感到压力。',
    ],
  },
  earth: {
    companion: [
      'Two kinds of ground are very stable together, and both wait for the other to move.',
      '两片土在一起很安稳，只是都在等对方先动。',
    ],
    output: [
      'Earth bears Metal, so one gives the steadiness from which the other can be sharp.',
      '土生金，一个给出安稳，另一个才得以施展锋芒。',
    ],
    wealth: [
      'Earth banks Water, so what one means as safety the other can feel as confinement.',
      '土挡水，一个想给的是安全，另一个感到的可能是束缚。',
    ],
  },
  metal: {
    companion: [
      'Two blades respect each other’s standards, and neither likes to give.',
      '两块金属互相敬重，碰上了却谁也不肯让。',
    ],
    output: [
      'Metal gives rise to Water, so one’s clarity sets the other’s ideas flowing.',
      '金生水，一个的清楚利落，能让另一个思路畅通。',
    ],
    wealth: [
      'Metal prunes Wood, so what one means as help the other can hear as criticism.',
      '金修剪木，一个自认是在帮忙，另一个听到的却是批评。',
    ],
  },
  water: {
    companion: [
      'Two waters mingle without effort, and can drift when nobody sets a course.',
      '两股水很容易相融，没人定方向时也容易一起漂。',
    ],
    output: [
      'Water feeds Wood, so one’s understanding helps the other to grow.',
      '水生木，一个的理解，滋养着另一个的成长。',
    ],
    wealth: [
      'Water checks Fire, so one’s cool second thought can steady the other or put them out.',
      '水克火，一个的冷静能让另一个稳下来，也可能正好泼了冷水。',
    ],
  },
};
