import type { Clock } from '../src/platform/adapters';

/** A clock that changes only through `advanceTime` and `setCurrentDate`. */
export class FakeClock implements Clock {
  private epochMs: number;
  private monotonicMs = 0;

  /** A string with a time and no offset, such as `2027-01-09T16:00`, is local time. */
  constructor(date: Date | string) {
    this.epochMs = new Date(date).getTime();
  }

  getCurrentDate(): Date {
    return new Date(this.epochMs);
  }

  getMonotonicMs(): number {
    return this.monotonicMs;
  }

  /** Moves both the wall clock and the monotonic clock forward. */
  advanceTime(elapsedMs: number): void {
    this.epochMs += elapsedMs;
    this.monotonicMs += elapsedMs;
  }

  /** Moves only the wall clock, as a change in the system settings does. */
  setCurrentDate(date: Date | string): void {
    this.epochMs = new Date(date).getTime();
  }
}
