import { z } from 'zod';
import {
  COLLECTIONS,
  RECORD_TYPES,
  type RecordByType,
  type RecordType,
  type SegmentedRecords,
} from './collections';
import { getSegmentKey } from './keys';

const FORMAT_VERSION = 1;

/** Half of Android's 2 MB read limit. Stored text is ASCII apart from typed minus signs. */
const MAX_VALUE_LENGTH = 1_000_000;

const envelopeSchema = z.object({
  version: z.int().positive(),
  records: z.unknown().optional(),
});

export type ParsedSegment<Item> =
  | { status: 'valid'; items: Item[] }
  | { status: 'invalid'; value: string }
  | { status: 'newerVersion' };

export function serializeSegment(records: readonly unknown[]): string {
  const value = JSON.stringify({ version: FORMAT_VERSION, records });
  if (value.length > MAX_VALUE_LENGTH) {
    throw new RangeError(
      `Segment length ${value.length} exceeds ${MAX_VALUE_LENGTH}`,
    );
  }
  return value;
}

/** Returns the storage entries of the segments that are not shared with `previousRecords`. */
export function serializeChangedSegments(
  records: SegmentedRecords,
  previousRecords?: SegmentedRecords,
): Record<string, string> {
  const entries: Record<string, string> = {};
  for (const recordType of RECORD_TYPES) {
    const previousSegments = previousRecords?.[recordType];
    if (records[recordType] === previousSegments) {
      continue;
    }
    records[recordType].forEach((segment, segmentIndex) => {
      if (segment !== previousSegments?.[segmentIndex]) {
        const key = getSegmentKey({ recordType, segmentIndex });
        entries[key] = serializeSegment(segment);
      }
    });
  }
  return entries;
}

function parseJson(value: string): unknown {
  try {
    return JSON.parse(value);
  } catch {
    return undefined;
  }
}

export function parseSegment<Type extends RecordType>(
  recordType: Type,
  value: string,
): ParsedSegment<RecordByType[Type]> {
  const envelope = parseJson(value);
  if (!z.validate(envelopeSchema, envelope)) {
    return { status: 'invalid', value };
  }
  if (envelope.version > FORMAT_VERSION) {
    return { status: 'newerVersion' };
  }
  if (!COLLECTIONS[recordType].isValidSegment(envelope.records)) {
    return { status: 'invalid', value };
  }
  return { status: 'valid', items: envelope.records };
}
