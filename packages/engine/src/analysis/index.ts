export * from './analyse';
export { judgePeriod } from './period';
export { isStrong } from './strength';
export { isBlade } from './structure';
export type * from './types';
export { stanceOf } from './useful';
