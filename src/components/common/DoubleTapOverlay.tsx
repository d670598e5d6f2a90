import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { DOUBLE_TAP_INTERVAL_MS } from '../../hooks/useDoubleTapGuard';

/** Covers its parent just after mounting, so that the second tap of a double tap reaches no control in it. */
export function DoubleTapOverlay(): ReactElement | null {
  const [isActive, setActive] = useState(true);

  useEffect(() => {
    const timeoutId = setTimeout(
      () => setActive(false),
      DOUBLE_TAP_INTERVAL_MS,
    );
    return () => clearTimeout(timeoutId);
  }, []);

  return isActive ? (
    <View
      testID="double-tap-overlay"
      // A view that draws nothing would be flattened away, and receive no touch.
      collapsable={false}
      style={StyleSheet.absoluteFill}
    />
  ) : null;
}
