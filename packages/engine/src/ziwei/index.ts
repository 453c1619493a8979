// Casting is in ./cast, so that reading a chart never loads iztro.
export * from './chart';
export * from './names';
