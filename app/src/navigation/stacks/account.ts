import type { ScreenTable } from '../routes';

export const ACCOUNT_SCREENS: ScreenTable = {};
