import type { ScreenTable } from '../routes';

export const CHAT_STACK: ScreenTable = {};

export const CHAT_SCREENS: ScreenTable = {};
