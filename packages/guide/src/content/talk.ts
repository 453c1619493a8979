import type { Facet, Referral } from '@astrology/contract/turn';
import type { Line } from './line';

/** Alternatives, so that a second greeting or thanks gets other words. */
export const SMALL_TALK: Record<Exclude<Facet<'smalltalk'>, 'recall'>, readonly Line[]> = {
  greeting: [
    ['Hello, it is good to see you.', '你好，很高兴见到你。'],
    ['Hello again, I am listening.', '我在，你说。'],
  ],
  thanks: [
    ['You are welcome; keep what proves true and drop the rest.', '不客气，对得上的留着，对不上的就放下。'],
    ['I am glad it was of use.', '能帮上一点就好。'],
    ['Any time.', '随时来聊。'],
  ],
  farewell: [
    ['Take care, and come back whenever you want to pick this up.', '保重，想接着聊随时回来。'],
    ['Until next time.', '下回见。'],
  ],
  acknowledge: [
    [
      'Take your time with it; we can go deeper or turn to something else.',
      '不急，慢慢体会；想往深里聊或者换个话题都行。',
    ],
    ['Good, where would you like to go from here?', '好，接下来想聊什么？'],
    ['I am here when the next question comes.', '想到什么再问我。'],
  ],
  identity: [
    [
      'I am this app’s guide, a program modelled on the tradition attributed to Liu Bowen 刘伯温, and neither him nor any other person.',
      '我是这个应用里的向导，一个依照相传出自刘伯温的传统做成的程序，不是他本人，也不是真人。',
    ],
  ],
  abilities: [
    [
      'I can read temperament, the feel of any year or decade, and what is worth cultivating, for you or anyone in your archive.',
      '我可以为你和档案里的人看性情、看某一年或某步大运的顺逆，也聊值得培养什么。',
    ],
  ],
  doubt: [
    [
      'Doubt is reasonable: the calendar arithmetic is exact, but there is no good scientific evidence that a birth chart predicts character or events.',
      '怀疑是有道理的：历法推算是精确的，但没有可靠的科学证据表明命盘能预测性格或际遇。',
    ],
    [
      'I will not try to talk you into it, and a description can feel true simply because it would fit many people.',
      '我不打算说服你，何况一段描述让人觉得准，有时只因为它对很多人都适用。',
    ],
  ],
};

export const TALK = {
  fate: [
    'No chart is cursed or settled in advance: it describes where a person starts, and habits do the rest.',
    '命盘没有好坏之判，也没有写死什么：它说的是起点，往后靠的是习惯和选择。',
  ],
  worry: [
    'A chart is no reason to worry, since even a demanding time asks for pacing and foretells no event.',
    '不必因为命盘担心：再吃力的时段，也只是提醒人调整节奏，并不预示会出什么事。',
  ],
  helpIsNear: [
    'If something heavy lies behind it, the life-buoy at the top lists people you can talk to now.',
    '如果你正扛着很难的事，点上方的救生圈，现在就能找到人聊聊。',
  ],
  offer: [
    'We could start with what you are like, how this year looks, or someone who is on your mind.',
    '可以从你的性格聊起，也可以看看今年，或者说说你正惦记的人。',
  ],
  abilities: [
    'I can also compare two people, pick dates and explain any term, though I give no medical, legal or financial advice.',
    '我还能合看两个人、挑日子、解释术语，但不提供医疗、法律和理财建议。',
  ],
  mirror: [
    'Use it as an old and well-made set of questions, and test each thing I say against your own life.',
    '不妨把它当成一套流传很久的好问题，我说的每一句，都拿自己的经历去验一验。',
  ],
  testable: [
    'Here is one claim from your chart that could be wrong: {line}',
    '这里有一条从你盘上看出来、也可能说错的：{line}',
  ],
  lastTime: ['Last time you asked: “{question}”', '上次你问过：“{question}”'],
  earlier: ['Before that you asked: “{question}”', '再早一些你问过：“{question}”'],
  lastPractice: ['The practice I suggested was this: {practice}', '当时建议的练习是：{practice}'],
  takeAway: ['If you keep one thing, let it be this: {practice}', '要是只记一件事，就记这个：{practice}'],
  howDidItGo: ['Did you get a chance to try it?', '后来有机会试试吗？'],
  buildsOn: [
    'In an earlier conversation I suggested a practice, so keep that going if it helped, and treat this one as the next step.',
    '之前聊的时候我提过一个练习，有用就接着做，这次的算下一步。',
  ],
  nothingKept: [
    'I have nothing saved from other conversations, so we can start wherever you like.',
    '我这里没有其他对话留下的记录，想从哪儿聊起都行。',
  ],
  noChart: [
    'I need a birth chart for that; who is it about, and are they in your archive?',
    '这得有命盘才能看；问的是谁，已经加进档案了吗？',
  ],
} satisfies Record<string, Line>;

/** An admission, and the question that follows it. */
export const NOT_UNDERSTOOD: readonly (readonly [Line, Line])[] = [
  [
    [
      'I did not understand that, and I would rather ask than hand you a stock reading.',
      '这句我没听明白，与其套一段现成的话，不如先问清楚。',
    ],
    [
      'Is it about what someone is like, a period of time, or something you want to change?',
      '你想问的是某个人的性格、某段时间，还是想改变的一件事？',
    ],
  ],
  [
    ['I cannot place that one either.', '这句我也没把握。'],
    ['Could you say who it is about and what you would like to know?', '能说说是关于谁、想知道什么吗？'],
  ],
  [
    ['That may be outside what I can read from a chart.', '这可能超出了命盘能看的范围。'],
    ['Would one of the questions below come close?', '下面几个问题里，有接近的吗？'],
  ],
];

/** The referral line itself is added by the safety layer. */
export const DECLINES: Record<Referral, Line> = {
  medical: [
    'That matters too much to be guessed at, so I will not read it from a chart.',
    '这件事太要紧，不能靠猜，所以我不从命盘上下判断。',
  ],
  legal: [
    'That turns on facts and on the law, so I will not give a verdict on it.',
    '这件事取决于事实和法律，所以我不下结论。',
  ],
  financial: [
    'Real money is at stake there, so I will not say yes or no to it.',
    '这关系到真金白银，所以行或不行，我都不能替你说。',
  ],
  crisis: [
    'I am setting the reading aside, because your safety comes first.',
    '解读先放一放，你的平安最要紧。',
  ],
};
