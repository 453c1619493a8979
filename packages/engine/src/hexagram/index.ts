export * from './figure';
export * from './liuyao';
export * from './meihua';
export { KING_WEN, type HexagramName } from './tables';
export * from './yarrow';
