import { configureStore, type Store } from '@reduxjs/toolkit';
import { recordsLoaded } from './events';
import { reduceRecords } from './recordsReducer';
import { createSerialQueue } from './serialQueue';
import { sessionSlice } from './sessionSlice';
import { refreshToday } from './sessionThunks';
import type {
  AppDispatch,
  RootState,
  StoreAdapters,
  ThunkServices,
} from './types';

export type AppStore = Store<RootState> & { dispatch: AppDispatch };

/** Returns a store in the `loading` state. Dispatch `loadRecords()` next. */
export function createAppStore({
  storage,
  clock,
  notifier,
}: StoreAdapters): AppStore {
  const services: ThunkServices = {
    storage,
    clock,
    notifier,
    storageQueue: createSerialQueue(),
    reminderQueue: createSerialQueue(),
  };
  const store = configureStore({
    reducer: { records: reduceRecords, session: sessionSlice.reducer },
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument: services },
        // These development checks would traverse the whole history on every event.
        immutableCheck: { ignoredPaths: ['records'] },
        serializableCheck: {
          ignoredPaths: ['records'],
          ignoredActions: [recordsLoaded.type],
        },
      }),
  });
  store.dispatch(refreshToday());
  return store;
}
