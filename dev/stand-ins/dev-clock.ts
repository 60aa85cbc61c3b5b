import type { Clock } from '@mining-claims/core/time/clock';

const POLL_INTERVAL_MS = 5000;

/** Follows the dev server's clock, which `npm run dev:night` moves forward by a day. */
export function createDevClock(apiUrl: string): Clock {
  let offsetMs = 0;
  function updateOffset(): void {
    fetch(`${apiUrl}/dev/clock-offset`)
      .then(async (response) => (offsetMs = Number(await response.text()) || 0))
      .catch(() => console.debug('The dev server did not answer; the clock offset is unchanged'));
  }
  updateOffset();
  setInterval(updateOffset, POLL_INTERVAL_MS);
  return { getNow: () => new Date(Date.now() + offsetMs) };
}
