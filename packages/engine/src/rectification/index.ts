export * from './clockTimes';
export * from './rank';
export * from './ties';
