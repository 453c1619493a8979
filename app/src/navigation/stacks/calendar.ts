import type { ScreenTable } from '../routes';

export const CALENDAR_STACK: ScreenTable = {};

export const CALENDAR_SCREENS: ScreenTable = {};
