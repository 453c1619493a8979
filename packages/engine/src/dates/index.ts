export { TABOOS_OF } from './bookReasons';
export * from './hours';
export * from './judge';
export { participantOf } from './personal';
export * from './search';
export * from './types';
