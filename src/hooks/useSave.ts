import { useCallback, useState } from 'react';
import type { SaveResult, SaveThunk } from '../store/types';
import { useAppDispatch } from './useStore';

interface SaveState {
  save<Value>(thunk: SaveThunk<Value>): Promise<SaveResult<Value>>;
  /** True if the latest save failed. */
  hasSaveFailed: boolean;
}

export function useSave(): SaveState {
  const dispatch = useAppDispatch();
  const [hasSaveFailed, setSaveFailed] = useState(false);
  const save = useCallback(
    async <Value>(thunk: SaveThunk<Value>): Promise<SaveResult<Value>> => {
      const result = await dispatch(thunk);
      setSaveFailed(!result.saved);
      return result;
    },
    [dispatch],
  );
  return { save, hasSaveFailed };
}
