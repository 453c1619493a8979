import type { ScreenTable } from '../routes';

export const CHARTS_STACK: ScreenTable = {};

export const CHARTS_SCREENS: ScreenTable = {};
