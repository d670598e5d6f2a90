import { useRef } from 'react';
import { startMockTest } from '../store/mockTestThunks';
import { useRootNavigation } from './useRootNavigation';
import { useSave } from './useSave';

interface MockTestStart {
  startTest(): Promise<void>;
  resumeTest(mockAttemptId: string): void;
  hasSaveFailed: boolean;
}

/** Replaces the current screen with the runner. A double tap starts one test. */
export function useMockTestStart(trackId: string): MockTestStart {
  const navigation = useRootNavigation();
  const { save, hasSaveFailed } = useSave();
  const isStartingRef = useRef(false);

  async function startTest(): Promise<void> {
    if (isStartingRef.current) {
      return;
    }
    isStartingRef.current = true;
    const result = await save(startMockTest(trackId));
    if (!result.saved) {
      isStartingRef.current = false;
    } else if (navigation.isFocused()) {
      navigation.replace('MockTestRunner', { mockAttemptId: result.value });
    }
  }

  function resumeTest(mockAttemptId: string): void {
    if (!isStartingRef.current) {
      isStartingRef.current = true;
      navigation.replace('MockTestRunner', { mockAttemptId });
    }
  }

  return { startTest, resumeTest, hasSaveFailed };
}
