import { listTrackProblems } from '../catalog/problems';
import type { DeckSource } from '../domain/decks';

/** Returns the track's current problems, with a shuffle seed taken from `now`. */
export function createDeckSource(trackId: string, now: Date): DeckSource {
  return { trackId, problems: listTrackProblems(trackId), seed: now.getTime() };
}
