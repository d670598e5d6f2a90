import { useEffect } from 'react';
import { AppState } from 'react-native';

/** Calls `callback`, which must be memoized, on mount and on every return to the foreground. */
export function useForegroundEffect(callback: () => void): void {
  useEffect(() => {
    callback();
    const subscription = AppState.addEventListener('change', appState => {
      if (appState === 'active') {
        callback();
      }
    });
    return () => subscription.remove();
  }, [callback]);
}
