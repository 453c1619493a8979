import { useEffect, useState, type PropsWithChildren, type ReactNode } from 'react';

/**
 * Draws its children one frame late, so that what is around them appears without waiting.
 * A deferred render would start over at each store change, and take twice as long.
 */
export function AfterFirstFrame({ children }: PropsWithChildren): ReactNode {
  const [isDue, setDue] = useState(false);
  useEffect(() => {
    const frame = requestAnimationFrame(() => setDue(true));
    return () => cancelAnimationFrame(frame);
  }, []);
  return isDue && children;
}
