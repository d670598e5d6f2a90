import type { LocalDate } from '../types/records';
import type { LoadState } from './sessionSlice';
import type { RootState } from './types';

export function selectLoadState(state: RootState): LoadState {
  return state.session.loadState;
}

export function selectToday(state: RootState): LocalDate {
  return state.session.today;
}
