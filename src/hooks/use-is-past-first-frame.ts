import { useEffect, useState } from 'react';

/**
 * False in a component's first frame. Unlike a deferred value, it cannot be held back by other
 * updates, which a moving map makes throughout.
 */
export function useIsPastFirstFrame(): boolean {
  const [isPastFirstFrame, setIsPastFirstFrame] = useState(false);
  useEffect(() => {
    const frameId = requestAnimationFrame(() => setIsPastFirstFrame(true));
    return () => cancelAnimationFrame(frameId);
  }, []);
  return isPastFirstFrame;
}
