const MILLISECONDS_PER_HOUR = 3_600_000;

export function subtractHours(instant: Date, hourCount: number): Date {
  return new Date(instant.getTime() - hourCount * MILLISECONDS_PER_HOUR);
}
