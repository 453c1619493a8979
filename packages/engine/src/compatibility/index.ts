export * from './compare';
export * from './meetings';
export * from './types';
