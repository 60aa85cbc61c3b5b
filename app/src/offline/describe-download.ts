import { METRES_PER_MILE, type UnitSystem } from '@mining-claims/core/text/format-measure';
import { formatNumber } from '@mining-claims/core/text/format-number';
import type { DownloadProgress, StopReason } from './downloads';

const NO_BREAK_SPACE = '\u00a0';

/** Decimal units, as the phone's storage settings use. */
export function formatByteCount(byteCount: number): string {
  const megabytes = byteCount / 1e6;
  if (megabytes >= 999.5) return `${formatNumber(megabytes / 1000, 1)}${NO_BREAK_SPACE}GB`;
  if (megabytes >= 9.95 || byteCount === 0) return `${formatNumber(megabytes)}${NO_BREAK_SPACE}MB`;
  return `${formatNumber(Math.max(megabytes, 0.1), 1)}${NO_BREAK_SPACE}MB`;
}

export function formatSquareKm(squareKm: number, units: UnitSystem): string {
  const value = units === 'imperial' ? squareKm / (METRES_PER_MILE / 1000) ** 2 : squareKm;
  return `${formatNumber(value, value < 9.95 ? 1 : 0)}${NO_BREAK_SPACE}${units === 'imperial' ? 'mi²' : 'km²'}`;
}

interface StopDescription {
  title: string;
  message: string;
  /** False when the download only waits to be resumed. */
  isFailure: boolean;
}

const STOP_DESCRIPTIONS: Record<Exclude<StopReason, 'paused'>, StopDescription> = {
  'mobile-data': {
    title: 'Paused on mobile data',
    message: 'It resumes by itself when you’re back on Wi-Fi.',
    isFailure: false,
  },
  network: {
    title: 'Connection lost',
    message: 'What has arrived is kept. It resumes by itself when you have a signal.',
    isFailure: false,
  },
  superseded: {
    title: 'A newer pack is out',
    message: 'Pull down to refresh, then resume to get it.',
    isFailure: false,
  },
  server: {
    title: 'The server had a problem',
    message: 'What has arrived is kept. Try again in a moment.',
    isFailure: true,
  },
  'not-entitled': {
    title: 'Downloads need Pro',
    message: 'Sign in to your Pro account, then try again.',
    isFailure: true,
  },
  'disk-full': {
    title: 'Not enough space',
    message: 'Free up space on this phone, then try again.',
    isFailure: true,
  },
  corrupt: {
    title: 'The download was damaged',
    message: 'It didn’t pass its check, so it wasn’t installed. Try again.',
    isFailure: true,
  },
  'base-maps': {
    title: 'The base maps didn’t finish',
    message: 'Mapbox couldn’t be reached or refused the area. Any LiDAR is kept.',
    isFailure: true,
  },
  storage: {
    title: 'Couldn’t save to this phone',
    message: 'Restart the app, then try again.',
    isFailure: true,
  },
};

/** Returns null for a download that is running or that the user paused. */
export function describeStop({
  stopReason,
  missingByteCount,
}: DownloadProgress): StopDescription | null {
  if (stopReason === null || stopReason === 'paused') return null;
  const description = STOP_DESCRIPTIONS[stopReason];
  if (missingByteCount === undefined) return description;
  const message = `Free up ${formatByteCount(missingByteCount)} on this phone, then try again.`;
  return { ...description, message };
}
