import type { ScreenTable } from '../routes';

export const READINGS_SCREENS: ScreenTable = {};
