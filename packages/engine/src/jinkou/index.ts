export * from './board';
export { JINKOU_POSITIONS, type JinkouPosition, type MonthSpirit, type Movement } from './tables';
