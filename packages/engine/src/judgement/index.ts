export * from './bazi';
export { OUTLOOKS, factor, weigh, type Factor, type Judgement, type Outlook } from './factors';
export * from './hexagram';
export * from './jinkou';
export * from './liuren';
export * from './liuyao';
export * from './qimen';
export * from './ziwei';
export { significatorsOf } from './significators';
