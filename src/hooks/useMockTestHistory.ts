import { useMemo, useState } from 'react';
import {
  filterByMockLabel,
  listMockLabels,
} from '../store/mockTestHistorySelectors';
import { selectSubmittedMockAttempts } from '../store/mockTestSelectors';
import { selectActiveTrack } from '../store/settingsSelectors';
import type { SubmittedMockAttempt } from '../types/records';
import { useAppSelector, useFocusedSelector } from './useStore';

export interface MockTestHistory {
  /** The tests that pass the filter, oldest first. */
  mockAttempts: SubmittedMockAttempt[];
  /** The formats that have a test, starting with the active track's. */
  mockLabels: string[];
  /** Null shows every format. */
  labelFilter: string | null;
  setLabelFilter(mockLabel: string | null): void;
}

/** The filter starts on the active track's format, if that has a test. */
export function useMockTestHistory(): MockTestHistory {
  const allAttempts = useFocusedSelector(selectSubmittedMockAttempts);
  const activeLabel = useAppSelector(selectActiveTrack).mockLabel;
  const testedLabels = listMockLabels(allAttempts);
  const isActiveTested = testedLabels.includes(activeLabel);
  const [labelFilter, setLabelFilter] = useState(
    isActiveTested ? activeLabel : null,
  );
  const mockAttempts = useMemo(
    () =>
      labelFilter === null
        ? allAttempts
        : filterByMockLabel(allAttempts, labelFilter),
    [allAttempts, labelFilter],
  );
  return {
    mockAttempts,
    mockLabels: isActiveTested
      ? [...new Set([activeLabel, ...testedLabels])]
      : testedLabels,
    labelFilter,
    setLabelFilter,
  };
}
