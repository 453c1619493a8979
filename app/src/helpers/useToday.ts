import { MINUTE_MS, type CivilDate } from '@astrology/engine/civil';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { localToday } from './dates';

function watchClock(onTick: () => void): () => void {
  const timer = setInterval(onTick, MINUTE_MS);
  const waking = AppState.addEventListener('change', onTick);
  return () => {
    clearInterval(timer);
    waking.remove();
  };
}

/** Today's date, kept right on a screen that stays open past midnight. */
export const useToday = (): CivilDate => useSyncExternalStore(watchClock, localToday);
