export * from './bazi';
export * from './calendar';
export * from './dimensions';
export * from './format';
export * from './signs';
