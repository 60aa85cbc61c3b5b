import type { Clock } from '@mining-claims/core/time/clock';

export interface FakeClock extends Clock {
  /** `instant` is an ISO 8601 timestamp. */
  setNow(instant: string): void;
}

export function createFakeClock(initialInstant: string): FakeClock {
  let now = initialInstant;
  return {
    getNow: () => new Date(now),
    setNow(instant) {
      now = instant;
    },
  };
}
