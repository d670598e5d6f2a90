import type { KeyValueStorage } from '../platform/adapters';
import {
  buildSegmentedRecords,
  COLLECTIONS,
  type RecordByType,
  type RecordType,
  type SegmentedRecords,
} from './collections';
import {
  getQuarantineKey,
  getSegmentKey,
  parseSegmentKey,
  type SegmentAddress,
} from './keys';
import type { Segments } from './segments';
import { parseSegment } from './serialization';

/** Why the records of a segment are missing from a snapshot. */
export type SegmentFault = SegmentAddress &
  (
    | { status: 'unreadable' }
    | { status: 'invalid'; value: string }
    | { status: 'newerVersion' }
  );

export interface StorageSnapshot {
  records: SegmentedRecords;
  faults: SegmentFault[];
}

interface StoredSegment extends SegmentAddress {
  /** Null if the read failed. */
  value: string | null;
  isQuarantined: boolean;
}

/** Reads each key separately, so that one failure does not hide the other values. */
async function readSegments(
  storage: KeyValueStorage,
): Promise<StoredSegment[]> {
  const keys = new Set(await storage.getAllKeys());
  const addresses = [...keys].flatMap(key => parseSegmentKey(key) ?? []);
  return Promise.all(
    addresses.map(async address => {
      const key = getSegmentKey(address);
      return {
        ...address,
        value: await storage.getItem(key).catch(() => null),
        isQuarantined: keys.has(getQuarantineKey(key)),
      };
    }),
  );
}

/**
 * Only the last segment receives new records. An empty segment follows an
 * unreadable one, so that its key is never written.
 */
function countSegments(storedSegments: readonly StoredSegment[]): number {
  const minimumCounts = storedSegments.map(
    ({ segmentIndex, value }) => segmentIndex + (value === null ? 2 : 1),
  );
  return Math.max(0, ...minimumCounts);
}

function parseCollection<Type extends RecordType>(
  recordType: Type,
  storedSegments: readonly StoredSegment[],
): { segments: Segments<RecordByType[Type]>; faults: SegmentFault[] } {
  const faults: SegmentFault[] = [];
  const segments: RecordByType[Type][][] = Array.from(
    { length: countSegments(storedSegments) },
    () => [],
  );
  for (const { segmentIndex, value, isQuarantined } of storedSegments) {
    if (value === null) {
      if (!isQuarantined) {
        faults.push({ recordType, segmentIndex, status: 'unreadable' });
      }
      continue;
    }
    const parsed = parseSegment(recordType, value);
    if (parsed.status === 'valid') {
      segments[segmentIndex] = parsed.items;
    } else {
      faults.push({ recordType, segmentIndex, ...parsed });
    }
  }
  // A quarantined segment that is readable again can hold records that were
  // created a second time in its absence.
  if (storedSegments.some(segment => segment.isQuarantined)) {
    return { segments: COLLECTIONS[recordType].deduplicate(segments), faults };
  }
  return { segments, faults };
}

/** Returns every readable record and writes nothing. Rejects only if the keys cannot be listed. */
export async function readRecords(
  storage: KeyValueStorage,
): Promise<StorageSnapshot> {
  const storedSegments = await readSegments(storage);
  const faults: SegmentFault[] = [];
  const records = buildSegmentedRecords(recordType => {
    const collection = parseCollection(
      recordType,
      storedSegments.filter(segment => segment.recordType === recordType),
    );
    faults.push(...collection.faults);
    return collection.segments;
  });
  return { records, faults };
}
