export * from './blocks';
export * from './sentence';
