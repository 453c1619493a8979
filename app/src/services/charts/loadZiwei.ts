import type { castZiwei } from '@astrology/engine/ziwei/cast';

/** iztro is large, so it stays out of the app's start. */
export const loadZiwei = async (): Promise<typeof castZiwei> =>
  (await import('@astrology/engine/ziwei/cast')).castZiwei;

/** In a browser the adapter is a download. Fetching it early lets a later cast work offline; a failure is met again then. */
export const preloadZiwei = (): void => void loadZiwei().catch(() => undefined);
