export * from './citations';
export * from './sentences';
