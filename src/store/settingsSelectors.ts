import { getTrack } from '../catalog/tracks';
import { COLLECTIONS, SETTINGS_ID } from '../storage/collections';
import { DEFAULT_SETTINGS } from '../storage/userRecords';
import type { Track } from '../types/content';
import type { Settings } from '../types/records';
import type { RootState } from './types';

export function selectSettings({ records }: RootState): Settings {
  return (
    COLLECTIONS.settings.find(records.settings, SETTINGS_ID) ?? DEFAULT_SETTINGS
  );
}

export function selectActiveTrack(state: RootState): Track {
  return getTrack(selectSettings(state).activeTrackId);
}
