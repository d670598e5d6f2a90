import { formatLocalDate } from '../domain/localDate';
import { selectToday } from './sessionSelectors';
import { dateChanged } from './sessionSlice';
import type { AppThunk } from './types';

/** Copies the clock's local date into the store. Dispatches nothing if it is unchanged. */
export function refreshToday(): AppThunk {
  return (dispatch, getState, { clock }) => {
    const today = formatLocalDate(clock.getCurrentDate());
    if (today !== selectToday(getState())) {
      dispatch(dateChanged(today));
    }
  };
}
