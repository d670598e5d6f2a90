import { useLayoutEffect, useRef } from 'react';
import { useAdapters } from '../platform/AdaptersContext';

export const DOUBLE_TAP_INTERVAL_MS = 400;

/**
 * Returns a wrapper for the press handlers of controls that appear where the
 * student has just tapped. A wrapped handler ignores a tap that closely follows
 * mounting or a change of `resetKey`.
 */
export function useDoubleTapGuard(
  resetKey?: string,
): (handler: () => void) => () => void {
  const { clock } = useAdapters();
  const resetAtMsRef = useRef(0);

  useLayoutEffect(() => {
    resetAtMsRef.current = clock.getMonotonicMs();
  }, [clock, resetKey]);

  return handler => () => {
    const elapsedMs = clock.getMonotonicMs() - resetAtMsRef.current;
    if (elapsedMs >= DOUBLE_TAP_INTERVAL_MS) {
      handler();
    }
  };
}
