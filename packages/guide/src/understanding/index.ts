export * from './understandTurn';
export { languageOf } from './message';
