import type { PeriodVerdict } from '@astrology/engine/analysis';
import type { Line } from './line';

export const WORK = {
  secondField: ['{god} gives you^ a second string: {line}', '{god}还给了你另一条路：{line}'],
  wealth: [
    'A chart cannot say how much anyone will have, only how they tend to handle it: {line}',
    '命盘看不出一个人会有多少钱，只看得出怎么对待钱：{line}',
  ],
  plain: ['Look for work that rewards being {plain}.', '你{plain}，找用得上这一点的工作就对了。'],
  plainBoss: [
    'You are~ {plain}, and not every boss knows what to do with that.',
    '你{plain}，不是每个上司都接得住。',
  ],
  criterion: [
    'Favour whichever path gives you^ more in the way of {need}, since that is what this chart runs short of.',
    '哪条路能给你更多{need}，就偏向哪条，因为这张盘最需要的正是这个。',
  ],
  options: [
    'The chart cannot see the facts of {options}, but it does give a test: choose the one that offers you^ more in the way of {need}.',
    '命盘看不到{options}各自的实情，但能给一把尺子：哪个能给你更多{need}，就选哪个。',
  ],
  yours: [
    'The decision stays with you^, and the facts on the ground outrank anything I read here.',
    '决定权在你，现实条件比我从盘上看到的更要紧。',
  ],
} satisfies Record<string, Line>;

export const LEANINGS: Record<PeriodVerdict, Record<'verdict' | 'plain' | 'practice' | 'question', Line>> = {
  helpful: {
    verdict: [
      'On timing alone I would lean toward yes, since {period} supports you^ and favours {theme}.',
      '单看时机，我偏向可以，因为{period}对你是顺的，利于{theme}。',
    ],
    plain: [
      'The timing in {period} is good, so go ahead if the facts agree.',
      '{period}时机不错，现实条件也合适的话就去做。',
    ],
    practice: [
      'Write down the first step that would make it real, and put a date on it.',
      '写下能让这件事成真的第一步，再给它定个日子。',
    ],
    question: [
      'If it were already decided, would you feel relief or dread?',
      '假如已经定了，你是松一口气，还是心里一沉？',
    ],
  },
  mixed: {
    verdict: [
      'I would try it on a small scale first, since {period} is evenly balanced for you^ and turns on {theme}.',
      '我会建议先小范围试一试，因为{period}对你顺逆参半，关键在{theme}。',
    ],
    plain: [
      'The timing in {period} is neutral, so try a small version first.',
      '{period}时机不好不坏，先小试一下。',
    ],
    practice: [
      'Design a two-week trial of it, and agree beforehand what would count as a yes.',
      '设计一个为期两周的尝试，事先说好怎样才算“行”。',
    ],
    question: [
      'What one fact would settle it, and how could you find it out?',
      '弄清哪一件事就能定下来，又该怎么去弄清？',
    ],
  },
  testing: {
    verdict: [
      'On timing alone I would prepare before leaping, since {period} already tests you^ through {theme}.',
      '单看时机，我偏向先准备、别急着跳，因为{period}光是{theme}就很耗你。',
    ],
    plain: [
      'The timing in {period} is uphill, so keep a way back if you go~.',
      '{period}偏费力，要做就留好退路。',
    ],
    practice: [
      'Talk to two people who have done it, and ask what they wish they had set up first.',
      '找两个做过这件事的人，问问最后悔没提前准备什么。',
    ],
    question: [
      'What would need to be in place for this to feel safe enough?',
      '先备好哪些条件，这件事才算足够稳妥？',
    ],
  },
};
