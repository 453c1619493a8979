export * from './chart';
export * from './columns';
export * from './interactions';
export * from './luck';
