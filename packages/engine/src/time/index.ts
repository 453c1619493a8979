export * from './equationOfTime';
export * from './solarTime';
export * from './zones';
