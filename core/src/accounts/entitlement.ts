/** `unverified` is Pro that the server has not confirmed for too long: tools lock, saving does not. */
export type Entitlement = 'free' | 'pro' | 'unverified';

const MILLISECONDS_PER_HOUR = 3_600_000;

export interface Verification {
  user: { isPro: boolean };
  /** When the server last confirmed `user`, by the phone's clock. */
  verifiedAt: string;
  offlineEntitlementHours: number;
}

/** Counts the distance from `verifiedAt` in either direction, since a phone's clock can be set back. */
export function countOfflineHoursLeft(
  { verifiedAt, offlineEntitlementHours }: Verification,
  now: Date,
): number {
  const elapsedHours = Math.abs(now.getTime() - Date.parse(verifiedAt)) / MILLISECONDS_PER_HOUR;
  return offlineEntitlementHours - elapsedHours;
}

/** `proExpiresAt` is ignored: a subscription renews while its phone has no signal. */
export function getEntitlement(verification: Verification | null, now: Date): Entitlement {
  if (!verification?.user.isPro) return 'free';
  return countOfflineHoursLeft(verification, now) > 0 ? 'pro' : 'unverified';
}
