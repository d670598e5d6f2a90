import { isRecordType, type RecordType } from './collections';

/** Exists from the start of a reset until every other key is removed. */
export const RESET_MARKER_KEY = 'resetPending';

const SEGMENT_KEY_PATTERN = /^(\w+)(?::([1-9]\d{0,4}))?$/;

export interface SegmentAddress {
  recordType: RecordType;
  segmentIndex: number;
}

/** Returns `attempts`, `attempts:1`, `attempts:2` and so on. */
export function getSegmentKey({
  recordType,
  segmentIndex,
}: SegmentAddress): string {
  return segmentIndex === 0 ? recordType : `${recordType}:${segmentIndex}`;
}

/** Returns null if `key` does not name a segment. */
export function parseSegmentKey(key: string): SegmentAddress | null {
  const [, name = '', index = '0'] = SEGMENT_KEY_PATTERN.exec(key) ?? [];
  return isRecordType(name)
    ? { recordType: name, segmentIndex: Number(index) }
    : null;
}

/** Returns the marker key which records that the user chose to continue without `segmentKey`. */
export function getQuarantineKey(segmentKey: string): string {
  return `quarantine:${segmentKey}`;
}

/** Returns a backup key for `segmentKey` that is not in `existingKeys`. */
export function getBackupKey(
  segmentKey: string,
  existingKeys: readonly string[],
): string {
  const prefix = `backup:${segmentKey}#`;
  const backupCount = existingKeys.filter(key => key.startsWith(prefix)).length;
  return `${prefix}${backupCount + 1}`;
}
