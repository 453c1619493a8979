import type { ScreenTable } from '../routes';

export const LIBRARY_STACK: ScreenTable = {};

export const LIBRARY_SCREENS: ScreenTable = {};
