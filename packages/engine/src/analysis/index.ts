export * from './analyse';
export { judgePeriod } from './period';
export type * from './types';
export { stanceOf } from './useful';
