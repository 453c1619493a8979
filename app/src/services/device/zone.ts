import { getCalendars } from 'expo-localization';

export const deviceZone = (): string => getCalendars()[0].timeZone ?? 'Etc/UTC';
