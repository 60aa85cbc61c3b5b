import type { ProvinceCode } from '@mining-claims/core/provinces/province-config';
import type { TenureSource } from '../source-definition';
import { BRITISH_COLUMBIA_TENURE_SOURCES } from './british-columbia';
import { NOVA_SCOTIA_HISTORY_SOURCE, NOVA_SCOTIA_TENURE_SOURCES } from './nova-scotia';
import { ONTARIO_HISTORY_SOURCE, ONTARIO_TENURE_SOURCES } from './ontario';
import type { TitleHistorySource } from './title-history-source';

const TENURE_SOURCES: Record<ProvinceCode, TenureSource[]> = {
  NS: NOVA_SCOTIA_TENURE_SOURCES,
  ON: ONTARIO_TENURE_SOURCES,
  BC: BRITISH_COLUMBIA_TENURE_SOURCES,
};

const HISTORY_SOURCES: Record<ProvinceCode, TitleHistorySource[]> = {
  NS: [NOVA_SCOTIA_HISTORY_SOURCE],
  ON: [ONTARIO_HISTORY_SOURCE],
  // The published history has neither dates nor holders.
  BC: [],
};

/** Returns every source of titles that hold ground, in reading order. Claims come first. */
export function listTenureSources(province: ProvinceCode): readonly TenureSource[] {
  return TENURE_SOURCES[province];
}

/** Returns the source of the province's published history, if it has one. */
export function listTitleHistorySources(province: ProvinceCode): readonly TitleHistorySource[] {
  return HISTORY_SOURCES[province];
}
