import { useCallback, useEffect } from 'react';
import { refreshToday } from '../store/sessionThunks';
import { useForegroundEffect } from './useForegroundEffect';
import { useAppDispatch } from './useStore';

// Polling, unlike a timeout set for midnight, also follows clock and time-zone changes.
const POLL_INTERVAL_MS = 5000;

/** Keeps the store's local date equal to the device's. */
export function useTodayRefresh(): void {
  const dispatch = useAppDispatch();
  const refreshDate = useCallback(() => dispatch(refreshToday()), [dispatch]);
  useForegroundEffect(refreshDate);
  useEffect(() => {
    const intervalId = setInterval(refreshDate, POLL_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [refreshDate]);
}
