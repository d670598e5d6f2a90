import { useState } from 'react';
import { useAdapters } from '../platform/AdaptersContext';

const DOUBLE_TAP_INTERVAL_MS = 400;

/**
 * Returns a wrapper for the press handlers of controls that appear where the
 * student has just tapped. A wrapped handler ignores the second tap of a double tap.
 */
export function useDoubleTapGuard(): (handler: () => void) => () => void {
  const { clock } = useAdapters();
  const [mountedAtMs] = useState(() => clock.getMonotonicMs());
  return handler => () => {
    if (clock.getMonotonicMs() - mountedAtMs >= DOUBLE_TAP_INTERVAL_MS) {
      handler();
    }
  };
}
