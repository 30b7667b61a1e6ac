import type { Page } from 'playwright-core';

/** A Wednesday in term, hours from midnight at both demo schools: noon in Paris. */
const START = Date.parse('2027-05-19T10:00:00Z');

const offsetMs = START - Date.now();

/** Runs a server from that moment on, so that no test depends on when it is run. */
export const SHIFTED_CLOCK = {
  NODE_OPTIONS: `--import=${new URL('shiftClock.js', import.meta.url)}`,
  CLOCK_OFFSET_MS: String(offsetMs),
};

/** The time on such a server, until a test moves its clock. */
export const serverNow = () => Date.now() + offsetMs;

/** For a test of what the device's own clock shows, which midnight would change. */
export const onServerTime = (page: Page) =>
  page.clock.setSystemTime(serverNow());
