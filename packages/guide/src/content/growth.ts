import type { PeriodVerdict } from '@astrology/engine/analysis';
import type { Element } from '@astrology/engine/ganzhi';
import type { Line } from './line';

export const GROWTH = {
  cultivate: [
    'What would do you^ most good is {need}, since you already have~ plenty of {gist}.',
    '你最该添的是{need}，因为{gist}已经足够多了。',
  ],
  deepen: [
    'What would do you^ most good is {need}, which means trusting a gift you already have~: {gist}.',
    '你最该添的是{need}，也就是把本来就有的{gist}用足。',
  ],
  practice: [
    'The habit most worth building is one that gives you^ {need}, because someone so {plain} tends to leave that to chance.',
    '最值得养成的，是能带来{need}的习惯，因为你{plain}，这一块往往顾不上。',
  ],
  lesson: [
    'The lesson of this stage for you^ is to meet {theme} without going short of {need}.',
    '你这个阶段的功课，是在面对{theme}的同时，不缺了{need}。',
  ],
  meantime: [
    'For now, leave the big questions to ripen, and see to it that you have~ {need}.',
    '眼下，大题目先不急着解，要紧的是让你有{need}。',
  ],
  classics: [
    'For someone {plain}, I would choose a passage that points toward {need}.',
    '你{plain}，我会挑一段指向{need}的话。',
  ],
  child: [
    'What helps you^ grow most is how the adults respond: {line}',
    '你怎么长，很看大人怎么回应：{line}',
  ],
  obstacle: ['What gets in the way is an old habit: {line}', '挡在路上的是个老习惯：{line}'],
  suggest: ['Something to suggest to you^: {line}', '可以给你提个建议：{line}'],
  classic: ['A thought from the classics ({source}), in my own words: {idea}', '{source}里有个意思：{idea}'],
  matter: ['this habit', '这个习惯'],
} satisfies Record<string, Line>;

/** How hard to push a practice, by the period it falls in. */
export const PACES: Record<PeriodVerdict, Line> = {
  helpful: [
    'The timing is with you^, since {period} favours {theme}, so this is a good moment to be ambitious about it.',
    '时机也帮忙，{period}利于{theme}，你可以把步子迈大一点。',
  ],
  mixed: [
    'With {period} bringing {theme} in a mixed form, regularity will get you^ further than intensity.',
    '{period}的主题是{theme}，有顺有逆，你贵在坚持，不在用力。',
  ],
  testing: [
    'Keep it small for now, since {period} already tests you^ through {theme}.',
    '先从小处做起，因为{period}光是{theme}就够你费神了。',
  ],
};

export const ELEMENT_HABITS: Record<Element, Line> = {
  wood: [
    'Wood’s virtue is kindness, so anything that has you^ tending slow growth, in a plant, a skill or a person, works the same way.',
    '木主仁，凡是让你耐心培育的事，养花、练手艺、带新人，都有同样的作用。',
  ],
  fire: [
    'Fire’s virtue is courtesy, so daylight, company and thanking people out loud all work the same way for you^.',
    '火主礼，晒晒太阳、见见人、把感谢说出口，对你都有同样的作用。',
  ],
  earth: [
    'Earth’s virtue is good faith, so regular hours and small promises kept all work the same way for you^.',
    '土主信，作息有常、小事守约，对你都有同样的作用。',
  ],
  metal: [
    'Metal’s virtue is justice, so clearing things out and saying where the line is both work the same way for you^.',
    '金主义，清掉多余的东西、把界限讲明，对你都有同样的作用。',
  ],
  water: [
    'Water’s virtue is wisdom, so listening, pausing and sleeping on things all work the same way for you^.',
    '水主智，多听、缓一缓、隔夜再定，对你都有同样的作用。',
  ],
};
