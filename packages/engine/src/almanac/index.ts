export * from './basis';
export * from './birthdays';
export * from './cycles';
export * from './day';
export * from './festivals';
export { SPIRITS, type Spirit } from './spirits';
