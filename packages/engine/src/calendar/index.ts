export * from './lunar';
export * from './monthGrid';
export * from './pillars';
export { FIRST_DATE, FIRST_YEAR, LAST_DATE, LAST_YEAR } from './range';
export * from './solarTerms';
