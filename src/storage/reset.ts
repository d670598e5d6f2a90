import type { KeyValueStorage } from '../platform/adapters';
import { RESET_MARKER_KEY } from './keys';

/** SQLite on older Android versions accepts at most 999 parameters in a statement. */
const REMOVAL_BATCH_SIZE = 500;

/** Commits to a reset: after this write, `finishPendingReset` removes everything. */
export function beginReset(storage: KeyValueStorage): Promise<void> {
  return storage.setMany({ [RESET_MARKER_KEY]: 'true' });
}

/** If a reset has begun, removes every key. The marker goes last, so an interrupted call can be repeated. */
export async function finishPendingReset(
  storage: KeyValueStorage,
): Promise<void> {
  const keys = await storage.getAllKeys();
  if (!keys.includes(RESET_MARKER_KEY)) {
    return;
  }
  const userKeys = keys.filter(key => key !== RESET_MARKER_KEY);
  for (let start = 0; start < userKeys.length; start += REMOVAL_BATCH_SIZE) {
    await storage.removeMany(userKeys.slice(start, start + REMOVAL_BATCH_SIZE));
  }
  await storage.removeMany([RESET_MARKER_KEY]);
}
