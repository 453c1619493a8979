export * from './classify';
export * from './features';
