export * from './casting';
export * from './house';
export * from './items';
export * from './lexicon';
export * from './matter';
export * from './reading';
