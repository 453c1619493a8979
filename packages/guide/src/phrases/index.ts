export * from './phraseSet';
export * from './plainWords';
