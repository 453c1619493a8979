export * from './generals';
export * from './inquiry';
export * from './luoshu';
export * from './moment';
export * from './relatives';
export * from './trigrams';
