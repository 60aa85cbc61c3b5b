import type { ProvinceCode } from '../provinces/province-config';
import type { HolderDetails, SavedItem, TrackedClaim } from '../saved-items/saved-item';
import { isSameClaim, type ClaimKey } from './work-period';
import type { Holder } from './worksheets/worksheet-request';

// Two phones can each create the item of one claim or holder, so a reader must expect several.

export type ClaimSettings = Pick<TrackedClaim, 'requiredCents' | 'periodStart' | 'reviewedDueDate'>;

/** The ID breaks a tie, so that every phone finds the same order. */
function sortNewestFirst<Item extends SavedItem>(items: Item[]): Item[] {
  return [...items].sort((a, b) => (a.updatedAt + a.id < b.updatedAt + b.id ? 1 : -1));
}

export function selectTrackedClaims(items: SavedItem[], claimKey: ClaimKey): TrackedClaim[] {
  return items
    .filter((item) => item.kind === 'tracked-claim')
    .filter((item) => isSameClaim(item, claimKey));
}

/** Combines the items of one claim: the newest value of each override, and the earliest reviewed date. */
export function getClaimSettings(trackedClaims: TrackedClaim[]): ClaimSettings {
  const claims = sortNewestFirst(trackedClaims);
  return {
    requiredCents: claims.flatMap(({ requiredCents }) => requiredCents ?? [])[0] ?? null,
    periodStart: claims.flatMap(({ periodStart }) => periodStart ?? [])[0] ?? null,
    reviewedDueDate:
      claims.flatMap(({ reviewedDueDate }) => reviewedDueDate ?? []).sort()[0] ?? null,
  };
}

/** Returns the newest contact details of any province, with the client number of `province`. */
export function getHolder(holderDetails: HolderDetails[], province: ProvinceCode): Holder {
  const sortedDetails = sortNewestFirst(holderDetails);
  const { name = '', address = '', phone = '', email = '' } = sortedDetails[0] ?? {};
  const provinceDetails = sortedDetails.find((details) => details.province === province);
  return { name, address, phone, email, clientNumber: provinceDetails?.clientNumber ?? '' };
}
