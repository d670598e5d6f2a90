import type { Adapters } from '../src/platform/adapters';
import type { UserRecords } from '../src/storage/userRecords';

/** Sample data for the preview. Each module in scenarios/ exports `scenarios`, keyed by name. */
export interface Scenario {
  buildRecords(currentDate: Date): UserRecords;
  /** Returns the adapters to replace, such as a storage whose writes fail. */
  overrideAdapters?(adapters: Adapters): Partial<Adapters>;
}
