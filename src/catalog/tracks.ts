import type { Competition, CompetitionId, Track } from '../types/content';
import { CATALOG_INDEX } from './catalogIndex';
import { createIdLookup } from './lookup';

export const COMPETITIONS: readonly Competition[] = CATALOG_INDEX.competitions;
export const TRACKS: readonly Track[] = CATALOG_INDEX.tracks;

export const getCompetition = createIdLookup(
  'competitionId',
  () => COMPETITIONS,
);

export const getTrack = createIdLookup('trackId', () => TRACKS);

export function listTracks(competitionId: CompetitionId): Track[] {
  return TRACKS.filter(track => track.competitionId === competitionId);
}
