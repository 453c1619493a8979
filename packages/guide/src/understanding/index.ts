export * from './understandTurn';
