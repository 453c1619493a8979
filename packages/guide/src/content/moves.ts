import type { Line } from './line';

/** Ways to give an answer again without passing it off as new. */
export const RESTATEMENTS: readonly Line[] = [
  ['As I said, {line}', '前面说过，{line}'],
  ['It comes back to this: {line}', '还是回到这一点：{line}'],
  ['My reading has not changed: {line}', '我的看法没有变：{line}'],
  ['The same point applies here: {line}', '这里也是同一个道理：{line}'],
  ['I would still put it this way: {line}', '我还是会这么说：{line}'],
  ['Once more, {line}', '再说一遍，{line}'],
  ['The chart gives the same answer: {line}', '盘上的答案还是一样：{line}'],
  ['Looking again, I find the same: {line}', '重新看过，结论相同：{line}'],
  ['At the risk of repeating myself, {line}', '不怕重复，{line}'],
  ['This still holds: {line}', '这一点依然成立：{line}'],
  ['I keep arriving here: {line}', '绕来绕去还是这句：{line}'],
  ['To stay consistent, {line}', '前后一致地说，{line}'],
];

export const CONCESSIONS: readonly Line[] = [
  [
    'Then trust what [you] know over what I read, because a chart shows a leaning and a life can go another way.',
    '那就以[你]的亲身体会为准，命盘说的只是倾向，人完全可能活成另一个样子。',
  ],
  [
    'I may well have this wrong, and I will not bend the chart to make it fit.',
    '很可能是我看偏了，我也不会为了说圆而硬改命盘。',
  ],
  ['That is another miss, and it counts against this reading.', '又一处没对上，这个解读就该再打些折扣。'],
];

export const EXHAUSTED: readonly Line[] = [
  [
    'That is as much as the chart says on this, and going on would be invention.',
    '这个问题，盘上能看的就这些了，再说就是编了。',
  ],
  [
    'I have nothing further on this that the chart would back up.',
    '关于这一点，我没有更多有依据的话可说了。',
  ],
  [
    'We have reached the bottom of this one, so a different question will get [you] more.',
    '这个话题已经聊到底了，换个问法会更有收获。',
  ],
];

export const MOVE_LINES = {
  tooBig: [
    'Then that step was the wrong size, which is a fault in the suggestion, so let us make it smaller.',
    '那是这一步迈得太大，问题出在建议上，咱们把它改小一点。',
  ],
  whatDiffers: ['Which part is furthest from what [you] have seen?', '哪一部分和[你]看到的差得最远？'],
  whatHappens: ['What would [you] say instead, in [your] own words?', '换成[你]自己的话，会怎么形容？'],
  whatStops: ['At what moment does it become too hard?', '是到哪一步的时候，觉得做不下去？'],
  because: ['Mainly because of one thing: {line}', '主要的依据是这一条：{line}'],
  further: ['Behind what I have already named lies this: {line}', '刚才那条背后，还有这个依据：{line}'],
  another: ['Or this: {line}', '再看一个：{line}'],
  invented: [
    'These scenes are made up to show the pattern, so swap in details of [your] own.',
    '场景是为了说明而编的，细节可以换成[你]熟悉的。',
  ],
  simply: ['Put simply, {line}', '简单说，{line}'],
} satisfies Record<string, Line>;
