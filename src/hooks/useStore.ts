import { useNavigation } from '@react-navigation/native';
import { lruMemoize } from '@reduxjs/toolkit';
import { useMemo, useSyncExternalStore } from 'react';
import { useDispatch, useSelector, useStore } from 'react-redux';
import type { AppDispatch, RootState } from '../store/types';

export const useAppDispatch = useDispatch.withTypes<AppDispatch>();
export const useAppSelector = useSelector.withTypes<RootState>();

/** Returns a view of the store whose state advances only while the screen is focused. */
function useFocusedStore() {
  const store = useStore<RootState>();
  // `useIsFocused` would render the whole screen again on every blur and focus.
  const navigation = useNavigation();
  return useMemo(() => {
    let focusedState = store.getState();
    return {
      getState() {
        if (navigation.isFocused()) {
          focusedState = store.getState();
        }
        return focusedState;
      },
      subscribe(listener: () => void) {
        const removeStoreListener = store.subscribe(listener);
        const removeFocusListener = navigation.addListener('focus', listener);
        return () => {
          removeStoreListener();
          removeFocusListener();
        };
      },
    };
  }, [navigation, store]);
}

/**
 * Like `useAppSelector`, but while the screen is covered it keeps the value from
 * the moment of losing focus, and store updates do not run `selector`.
 */
export function useFocusedSelector<Value>(
  selector: (state: RootState) => Value,
): Value {
  const { getState, subscribe } = useFocusedStore();
  const memoizedSelector = useMemo(() => lruMemoize(selector), [selector]);
  return useSyncExternalStore(subscribe, () => memoizedSelector(getState()));
}
