import { useRef, useState } from 'react';
import { selectUnfinishedMockAttempts } from '../store/mockTestSelectors';
import { startMockTest } from '../store/mockTestThunks';
import type { Track } from '../types/content';
import type { UnfinishedMockAttempt } from '../types/records';
import { useRootNavigation } from './useRootNavigation';
import { useSave } from './useSave';
import { useAppSelector } from './useStore';

interface MockTestStart {
  /** Those of every track that shares this test, such as the four AMC 8 bands. */
  unfinishedAttempts: UnfinishedMockAttempt[];
  startTest(): Promise<void>;
  resumeTest(mockAttemptId: string): void;
  hasSaveFailed: boolean;
}

/** Replaces the current screen with the runner. A double tap starts one test. */
export function useMockTestStart(track: Track): MockTestStart {
  const navigation = useRootNavigation();
  const { save, hasSaveFailed } = useSave();
  const isStartingRef = useRef(false);
  const storedAttempts = useAppSelector(selectUnfinishedMockAttempts);
  // Keeps a new test from showing as unfinished during the screen transition.
  const [attemptsBeforeStart, setAttemptsBeforeStart] = useState<
    UnfinishedMockAttempt[] | null
  >(null);
  const unfinishedAttempts = (attemptsBeforeStart ?? storedAttempts).filter(
    ({ trackId }) => track.mockSourceTrackIds.includes(trackId),
  );

  async function startTest(): Promise<void> {
    if (isStartingRef.current) {
      return;
    }
    isStartingRef.current = true;
    setAttemptsBeforeStart(storedAttempts);
    const result = await save(startMockTest(track.id));
    if (result.saved && navigation.isFocused()) {
      navigation.replace('MockTestRunner', { mockAttemptId: result.value });
      return;
    }
    isStartingRef.current = false;
    setAttemptsBeforeStart(null);
  }

  function resumeTest(mockAttemptId: string): void {
    if (!isStartingRef.current) {
      isStartingRef.current = true;
      navigation.replace('MockTestRunner', { mockAttemptId });
    }
  }

  return { unfinishedAttempts, startTest, resumeTest, hasSaveFailed };
}
