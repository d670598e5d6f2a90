import { createSelector } from '@reduxjs/toolkit';
import { COLLECTIONS } from '../storage/collections';
import type { DeckState } from '../types/records';
import type { RootState } from './types';

export const selectDecks = createSelector(
  [(state: RootState) => state.records.decks],
  segments => segments.flat(),
);

/** Returns undefined until the track is first used. */
export function selectDeck(
  state: RootState,
  trackId: string,
): DeckState | undefined {
  return COLLECTIONS.decks.find(state.records.decks, trackId);
}
