import { useEffect, useState } from 'react';
import { hasCompass, watchHeading } from '../../services/device/heading';

/** The phone's heading in degrees. Undefined until the sensor first reports, and always without one. */
export function useHeading(): { hasSensor: boolean; heading: number | undefined } {
  const [hasSensor, setHasSensor] = useState(false);
  const [heading, setHeading] = useState<number>();
  useEffect(() => {
    hasCompass().then(setHasSensor, () => setHasSensor(false));
  }, []);
  useEffect(() => (hasSensor ? watchHeading(setHeading) : undefined), [hasSensor]);
  return { hasSensor, heading };
}
