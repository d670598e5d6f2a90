import { useIsFocused } from '@react-navigation/native';
import { useMemo } from 'react';
import { useDispatch, useSelector, useStore } from 'react-redux';
import type { AppDispatch, RootState } from '../store/types';

export const useAppDispatch = useDispatch.withTypes<AppDispatch>();
export const useAppSelector = useSelector.withTypes<RootState>();

/**
 * Like `useAppSelector`, but while the screen is covered it keeps the value from
 * the moment of losing focus, and store updates do not run `selector`.
 */
export function useFocusedSelector<Value>(
  selector: (state: RootState) => Value,
): Value {
  const store = useStore<RootState>();
  const isFocused = useIsFocused();
  const stateAtBlur = useMemo(
    () => (isFocused ? null : store.getState()),
    [isFocused, store],
  );
  const snapshot = useMemo(
    () => stateAtBlur && { value: selector(stateAtBlur) },
    [selector, stateAtBlur],
  );
  return useAppSelector(state => (snapshot ? snapshot.value : selector(state)));
}
