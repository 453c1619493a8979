export * from './explain';
export * from './facts';
export * from './hours';
export * from './names';
export * from './reply';
export * from './summary';
