export * from './explain';
export * from './facts';
export * from './names';
export * from './passages';
export * from './reply';
export { dateSource } from './sources';
