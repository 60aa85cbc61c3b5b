import type { ProvinceCode } from '@mining-claims/core/provinces/province-config';
import type { ClaimKey } from '@mining-claims/core/work-tracker/work-period';
import {
  getClaimSettings,
  selectTrackedClaims,
  type ClaimSettings,
} from '@mining-claims/core/work-tracker/work-settings';
import type { Holder } from '@mining-claims/core/work-tracker/worksheets/worksheet-request';
import { replaceItems, type EditContext } from '../saved-items/sync/edit-items';

/** Starts to track the claim if it is not tracked yet. */
export function saveClaimSettings(
  context: EditContext,
  ownerId: string,
  { province, tenureId }: ClaimKey,
  changes: Partial<ClaimSettings>,
): Promise<void> {
  return replaceItems(context, ownerId, (items) => {
    const trackedClaims = selectTrackedClaims(items, { province, tenureId });
    const settings = { ...getClaimSettings(trackedClaims), ...changes };
    return {
      replacedItems: trackedClaims,
      input: { kind: 'tracked-claim', province, tenureId, photoIds: [], ...settings },
    };
  });
}

export function saveHolder(
  context: EditContext,
  ownerId: string,
  province: ProvinceCode,
  holder: Holder,
): Promise<void> {
  return replaceItems(context, ownerId, (items) => ({
    replacedItems: items.filter((item) => item.kind === 'holder' && item.province === province),
    input: { kind: 'holder', province, photoIds: [], ...holder },
  }));
}
