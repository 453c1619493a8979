export * from './palettes';
export * from './paperTheme';
export * from './themedStyles';
export * from './tokens';
