import type { Clock } from '@mining-claims/core/time/clock';

const POLL_INTERVAL_MS = 5000;

/** Follows the dev server's clock, which `npm run dev:night` moves forward by a day. */
export function createDevClock(apiUrl: string): Clock {
  let offsetMs = 0;
  async function updateOffset(): Promise<void> {
    try {
      const response = await fetch(`${apiUrl}/dev/clock-offset`);
      if (response.ok) offsetMs = Number(await response.text());
    } catch {
      console.debug('The dev server did not answer; the clock offset is unchanged');
    }
  }
  void updateOffset();
  setInterval(updateOffset, POLL_INTERVAL_MS);
  return { getNow: () => new Date(Date.now() + offsetMs) };
}
