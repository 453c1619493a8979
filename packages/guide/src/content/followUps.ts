import type { Facet, Move } from '@astrology/contract/turn';
import type { Line } from './line';

/** Questions in the user's voice, each under the facet or move that it must be understood as. */
export const FOLLOW_UPS = {
  why: ['Why do [you] say that?', '为什么这么说？'],
  elaborate: ['Tell me more', '再多说一点'],
  example: ['Give me an example', '举个例子'],
  core: ['What are~ you like?', '你是什么性格？'],
  outer: ['How do~ you come across to others?', '你给人的第一印象是什么？'],
  inner: ['What are~ you like on the inside?', '你内心是什么样的？'],
  strengths: ['What are your strengths?', '你有哪些优点？'],
  blindSpots: ['What are your blind spots?', '你的盲点是什么？'],
  stress: ['What are~ you like under stress?', '你压力大的时候会怎样？'],
  inLove: ['What are~ you like in love?', '你在感情里是什么样的人？'],
  learning: ['How do~ you learn best?', '你适合什么学习方式？'],
  outlook: ['How does this year look for you^?', '你今年运势怎么样？'],
  nextYear: ['How does next year look for you^?', '你明年运势怎么样？'],
  decade: ['What luck decade are~ you in now?', '你现在走的是什么大运？'],
  nextDecade: ['What is your next decade like?', '你的下一步大运怎么样？'],
  ease: ['When does it ease for you^?', '你什么时候能轻松一些？'],
  bestTime: ['When is your best year?', '你哪一年运势最好？'],
  cultivate: ['What should you cultivate?', '你最该培养什么？'],
  meantime: ['What can you do in the meantime?', '在那之前你可以做些什么？'],
  lesson: ['What is the lesson of this stage of your life?', '你这个阶段的功课是什么？'],
  classics: ['What do the classics say for you^?', '古书里有没有适合你的话？'],
  careerFit: ['What work suits you^?', '你适合什么工作？'],
  idealPartner: ['What kind of partner suits you^?', '你适合什么样的伴侣？'],
  match: ['Are {both} compatible?', '{both}合不合？'],
  friction: ['Why do {both} clash?', '{both}为什么会有矛盾？'],
  getAlong: ['How can {both} get along better?', '{both}怎么相处更好？'],
  elements: ['What is your element balance?', '你的五行分布是怎样的？'],
  usefulGod: ['What is your useful god?', '你的用神是什么？'],
  hasTerm: ['Do I have it in my chart?', '我的八字里有吗？'],
} satisfies Partial<Record<Facet | Move | 'nextYear' | 'decade' | 'nextDecade', Line>>;

export type FollowUpKey = keyof typeof FOLLOW_UPS;
