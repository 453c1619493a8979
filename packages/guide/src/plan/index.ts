export * from './planReply';
export type * from './types';
