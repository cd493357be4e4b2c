import { runInThisContext } from 'node:vm';

// Jest hands tests a copy of `process.env`; only the real one changes the zone.
const { env } = runInThisContext('process');
const originalTimeZone = Intl.DateTimeFormat().resolvedOptions().timeZone;

/** Changes the zone of every `Date` until the current test ends. */
export function setTimeZone(timeZone: string) {
  env.TZ = timeZone;
}

afterEach(() => setTimeZone(originalTimeZone));
