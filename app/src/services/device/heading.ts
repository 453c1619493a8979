import { mod } from '@astrology/engine/ganzhi';
import { Magnetometer } from 'expo-sensors';

/** Android 12 allows no faster rate without a further permission. */
const UPDATE_MS = 200;
/** The share of each new reading that is taken. The field is smoothed, not the angle, which jumps at north. */
const SMOOTHING = 0.4;

export const hasCompass = (): Promise<boolean> => Magnetometer.isAvailableAsync();

/**
 * Degrees clockwise from magnetic north to the top of a phone held flat. On both platforms x points to the
 * phone's right and y to its top. Returns how to stop.
 */
export function watchHeading(onHeading: (degrees: number) => void): () => void {
  const field = { x: 0, y: 0 };
  Magnetometer.setUpdateInterval(UPDATE_MS);
  const subscription = Magnetometer.addListener(({ x, y }) => {
    // A sensor that is not calibrated yet reports no field at all.
    if (x === 0 && y === 0) return;
    field.x += SMOOTHING * (x - field.x);
    field.y += SMOOTHING * (y - field.y);
    onHeading(mod(Math.round((Math.atan2(-field.x, field.y) * 180) / Math.PI), 360));
  });
  return () => subscription.remove();
}
