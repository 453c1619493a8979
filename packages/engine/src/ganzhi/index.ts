export * from './cycle';
export * from './elements';
export * from './pillars';
export * from './relations';
export * from './signs';
export * from './tenGods';
