import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useState, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { useAdapters } from '../platform/AdaptersContext';
import {
  MockTestSession,
  type MockTestSnapshot,
} from '../store/MockTestSession';
import type { UnfinishedMockAttempt } from '../types/records';
import { useAppDispatch } from './useStore';

/** Runs `mockAttempt` with the screen awake. Leaving the screen or the foreground pauses and saves it. */
export function useMockTestSession(mockAttempt: UnfinishedMockAttempt): {
  session: MockTestSession;
  snapshot: MockTestSnapshot;
} {
  const { clock, keepAwake } = useAdapters();
  const dispatch = useAppDispatch();
  const [session] = useState(
    () => new MockTestSession(mockAttempt, clock, dispatch),
  );
  const snapshot = useSyncExternalStore(session.subscribe, session.getSnapshot);
  const isRunning = snapshot.timerStatus === 'running';

  useFocusEffect(
    useCallback(() => {
      const pauseInBackground = (appState: string): void => {
        if (appState === 'background' || appState === 'inactive') {
          session.pauseTimer();
        }
      };
      session.startTimer();
      pauseInBackground(AppState.currentState);
      const subscription = AppState.addEventListener(
        'change',
        pauseInBackground,
      );
      return () => {
        subscription.remove();
        session.pauseTimer();
      };
    }, [session]),
  );

  useEffect(() => {
    if (!isRunning) {
      return undefined;
    }
    keepAwake.activate();
    return () => keepAwake.deactivate();
  }, [isRunning, keepAwake]);

  return { session, snapshot };
}
