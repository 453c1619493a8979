import { DAY_MS, type Instant } from '../civil';

const J2000 = Date.UTC(2000, 0, 1, 12);
const RADIANS = Math.PI / 180;

/** Minutes by which a sundial runs ahead of mean time: Smart's series, good to a few seconds. */
export function equationOfTime(instant: Instant): number {
  const centuries = (instant - J2000) / (36_525 * DAY_MS);
  const longitude = (280.46646 + 36_000.76983 * centuries) * RADIANS;
  const anomaly = (357.52911 + 35_999.05029 * centuries) * RADIANS;
  const eccentricity = 0.016708634 - 0.000042037 * centuries;
  const tilt = Math.tan(((23.439291 - 0.0130042 * centuries) * RADIANS) / 2) ** 2;
  const angle =
    tilt * Math.sin(2 * longitude) -
    2 * eccentricity * Math.sin(anomaly) * (1 - 2 * tilt * Math.cos(2 * longitude)) -
    0.5 * tilt ** 2 * Math.sin(4 * longitude) -
    1.25 * eccentricity ** 2 * Math.sin(2 * anomaly);
  return (4 * angle) / RADIANS;
}
