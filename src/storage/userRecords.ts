import type { Settings } from '../types/records';
import {
  buildSegmentedRecords,
  COLLECTIONS,
  type RecordByType,
  type RecordType,
} from './collections';
import { serializeChangedSegments } from './serialization';

type RecordLists = { [Type in RecordType]: RecordByType[Type][] };

/** Everything that is stored for the student, as plain lists with the oldest record first. */
export interface UserRecords extends Omit<RecordLists, 'settings'> {
  settings: Settings;
}

export const DEFAULT_SETTINGS: Settings = {
  activeTrackId: 'amc8-1-5',
  onboarded: false,
  hapticsOn: true,
  reminderOn: false,
  reminderTime: '16:00',
};

export function createEmptyRecords(): UserRecords {
  return {
    settings: { ...DEFAULT_SETTINGS },
    attempts: [],
    decks: [],
    missions: [],
    missedItems: [],
    badges: [],
    lessonCompletions: [],
    unfinishedMockAttempts: [],
    submittedMockAttempts: [],
  };
}

/** Returns the entries which, written to empty storage, load as `records`. */
export function serializeRecords(records: UserRecords): Record<string, string> {
  const lists: RecordLists = { ...records, settings: [records.settings] };
  return serializeChangedSegments(
    buildSegmentedRecords(recordType =>
      COLLECTIONS[recordType].append([], lists[recordType]),
    ),
  );
}
