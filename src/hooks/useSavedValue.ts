import { useCallback, useEffect, useState } from 'react';
import type { SaveThunk } from '../store/types';
import { useSave } from './useSave';

interface SavedValue<Value> {
  /** Null until the first save succeeds. */
  value: Value | null;
  hasSaveFailed: boolean;
  refreshValue(): Promise<void>;
}

/** Dispatches `createThunk()` on mount and on `refreshValue`, and keeps the value that it saved. */
export function useSavedValue<Value>(
  createThunk: () => SaveThunk<Value>,
): SavedValue<Value> {
  const { save, hasSaveFailed } = useSave();
  const [value, setValue] = useState<Value | null>(null);
  const refreshValue = useCallback(async () => {
    const result = await save(createThunk());
    if (result.saved) {
      setValue(result.value);
    }
  }, [createThunk, save]);

  useEffect(() => {
    refreshValue();
  }, [refreshValue]);

  return { value, hasSaveFailed, refreshValue };
}
