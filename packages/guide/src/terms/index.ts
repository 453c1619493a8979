export * from './bazi';
export * from './calendar';
export * from './signs';
export * from './format';
