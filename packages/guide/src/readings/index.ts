export * from './compatibility';
export * from './reply';
export * from './synthesis';
