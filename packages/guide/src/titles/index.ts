export * from './excerpts';
export * from './title';
