import { runInThisContext } from 'node:vm';

// Jest gives each test file a copy of `process.env`, which `Date` does not observe.
const processEnv = runInThisContext('process.env');
const originalTimeZone = Intl.DateTimeFormat().resolvedOptions().timeZone;

/** Sets the IANA time zone of `Date` until the current test ends. */
export function setTimeZone(timeZone: string): void {
  processEnv.TZ = timeZone;
}

afterEach(() => setTimeZone(originalTimeZone));
