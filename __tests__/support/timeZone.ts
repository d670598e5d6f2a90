import { runInThisContext } from 'node:vm';

// Jest gives each test file a copy of `process.env`, which `Date` does not observe.
const processEnv = runInThisContext('process.env');
const DEFAULT_TIME_ZONE = 'UTC';

/** Sets the IANA time zone of `Date` until the current test ends. */
export function setTimeZone(timeZone: string): void {
  processEnv.TZ = timeZone;
}

export function resetTimeZone(): void {
  setTimeZone(DEFAULT_TIME_ZONE);
}
