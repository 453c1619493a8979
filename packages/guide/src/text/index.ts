export * from './fold';
export * from './numerals';
