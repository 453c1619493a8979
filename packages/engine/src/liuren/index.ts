export * from './board';
export { lessonsOf, type Lesson } from './lessons';
export * from './transmissions';
