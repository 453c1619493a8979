export * from './flyingStar';
export * from './mountains';
