import type { Line } from './line';

export const TEMPERAMENT = {
  otherSide: [
    'Your day master, {dayMaster}, pulls the other way, and {line}',
    '不过你的日主{dayMaster}又是另一种脾气，{line}',
  ],
  secondVoice: ['When {god} takes over, another side shows: {line}', '轮到{god}起作用时，又是另一面：{line}'],
  childAlso: ['There is some {god} in the mix as well: {line}', '盘里还带着{god}的一面：{line}'],
  childCaveat: [
    'You are~ still growing, so take this as a way of noticing and never as a label.',
    '你还在长，这些只是观察的线索，别当成标签。',
  ],
  childTooYoung: [
    'You are~ too young for me to read that, but I can say what you are~ like now.',
    '你年纪还小，这方面现在不宜论，倒是可以说说眼下的性子。',
  ],
  childCareer: [
    'It is too early to name a career for you^, but the bent is already visible: {line}',
    '现在给你定行当还太早，不过苗头已经看得出：{line}',
  ],
  plain: ['You are~ {plain}.', '你这个人{plain}。'],
  plainFacet: ['When it comes to {matter}, you are~ {plain}.', '说到{matter}，你就是{plain}。'],
  plainImage: ['If it helps, picture {image}.', '打个比方，就像{image}。'],
  plainYes: ['In a word, yes, you are~ {trait}.', '一句话，是的，你比较{trait}。'],
  plainPartly: ['You are~ {trait} some of the time.', '你有时候{trait}，不总是。'],
  plainNo: ['In a word, no, you are~ not especially {trait}.', '一句话，你不算{trait}。'],
  traitFor: [
    'What inclines you^ to be {trait} is {god} in your {seat}, which stands for {gist}.',
    '让你偏向{trait}的，是{seat}的{god}，它代表{gist}。',
  ],
  traitAgainst: [
    'What makes you^ less {trait} is {god} in your {seat}, which stands for {gist}.',
    '让你不那么{trait}的，是{seat}的{god}，它代表{gist}。',
  ],
  otherReading: [
    'The next strongest reading comes from {god}, and may be nearer: {line}',
    '换{god}来看，也许更贴近：{line}',
  ],
  more: ['Going by the charts, you are~ the more {trait}.', '从盘上看，更{trait}的是你。'],
  level: [
    'There is little to choose between {both}: neither chart is clearly the more {trait}.',
    '{both}差不多，看不出谁明显更{trait}。',
  ],
  nearer: [
    'Going by the charts, you are~ nearer in nature to {near} than to {far}.',
    '从盘上看，你的性子离{near}更近，离{far}远一些。',
  ],
  contrast: ['{first}, while {second}.', '{first}；{second}。'],
  is: ['you are~ {plain}', '你{plain}'],
  alike: ['At heart {both} are alike, each of them {plain}.', '{both}骨子里很像，都是{plain}。'],
  withAge: [
    'Your basic nature will be the same in {period}, but the decade around it brings out {gist}.',
    '到{period}，你的底色不会变，不过那步大运会带出{gist}。',
  ],
  ageSofter: [
    'Probably less so: by {period} the decade brings out {gist}, which makes you^ less {trait}.',
    '到{period}，大运带出的是{gist}，你多半不会那么{trait}。',
  ],
  ageFirmer: [
    'If anything you will be more {trait} in {period}, because the decade around it brings out {gist}.',
    '到{period}，你只会更{trait}一些，因为那步大运带出的是{gist}。',
  ],
} satisfies Record<string, Line>;

export const CHILD_QUESTIONS: readonly Line[] = [
  ['When do [you] see you^ most absorbed and at ease?', '[你]见过你最投入、最自在的样子，是在什么时候？'],
  ['Are~ you the same at school as at home?', '你在学校和在家里，是一个样吗？'],
  ['What usually happens just before things go wrong?', '每次闹起来之前，通常发生了什么？'],
];
