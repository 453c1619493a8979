export * from './board';
export type { QimenDoor, QimenGod, QimenStar } from './tables';
