import type { KeyValueStorage } from '../src/platform/adapters';

/** Android stores a larger value, but cannot read it back. */
const MAX_READABLE_BYTES = 2 * 1024 * 1024;
const MAX_BYTES_PER_CODE_UNIT = 3;

function exceedsReadLimit(value: string): boolean {
  return (
    value.length * MAX_BYTES_PER_CODE_UNIT > MAX_READABLE_BYTES &&
    new TextEncoder().encode(value).length > MAX_READABLE_BYTES
  );
}

/** In-memory storage with switches for the failures of a real device. */
export class MemoryStorage implements KeyValueStorage {
  /** Makes `getAllKeys` and `getItem` reject. */
  failReads = false;
  /** Makes `setMany` and `removeMany` reject without changing anything. */
  failWrites = false;
  /** Keys that are listed, but for which `getItem` rejects. */
  readonly unreadableKeys = new Set<string>();

  private readonly values: Map<string, string>;

  constructor(entries: Record<string, string> = {}) {
    this.values = new Map(Object.entries(entries));
  }

  async getAllKeys(): Promise<string[]> {
    if (this.failReads) {
      throw new Error('getAllKeys failed: failReads is set');
    }
    return [...this.values.keys()];
  }

  async getItem(key: string): Promise<string | null> {
    if (this.failReads || this.unreadableKeys.has(key)) {
      throw new Error(`getItem failed: key "${key}" is unreadable`);
    }
    const value = this.values.get(key) ?? null;
    if (value !== null && exceedsReadLimit(value)) {
      throw new Error(
        `getItem failed: key "${key}" exceeds ${MAX_READABLE_BYTES} bytes`,
      );
    }
    return value;
  }

  async setMany(entries: Record<string, string>): Promise<void> {
    if (this.failWrites) {
      throw new Error('setMany failed: failWrites is set');
    }
    for (const [key, value] of Object.entries(entries)) {
      this.values.set(key, value);
    }
  }

  async removeMany(keys: string[]): Promise<void> {
    if (this.failWrites) {
      throw new Error('removeMany failed: failWrites is set');
    }
    keys.forEach(key => this.values.delete(key));
  }

  /** Returns a copy of the contents, regardless of the failure switches. */
  getEntries(): Record<string, string> {
    return Object.fromEntries(this.values);
  }
}
