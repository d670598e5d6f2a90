import type { KeyValueStorage } from '../platform/adapters';
import { getBackupKey, getQuarantineKey, getSegmentKey } from './keys';
import type { SegmentFault } from './readRecords';
import { serializeSegment } from './serialization';

/**
 * In one write, moves each invalid value to a backup key and marks each
 * unreadable key as quarantined. No stored value is lost.
 */
export async function isolateFaults(
  storage: KeyValueStorage,
  faults: readonly SegmentFault[],
): Promise<void> {
  if (faults.length === 0) {
    return;
  }
  const existingKeys = await storage.getAllKeys();
  const entries: Record<string, string> = {};
  for (const fault of faults) {
    const key = getSegmentKey(fault);
    if (fault.status === 'invalid') {
      entries[getBackupKey(key, existingKeys)] = fault.value;
      entries[key] = serializeSegment([]);
    } else {
      entries[getQuarantineKey(key)] = 'true';
    }
  }
  await storage.setMany(entries);
}
