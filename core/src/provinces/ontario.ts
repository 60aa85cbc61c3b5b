import { ontarioGrid } from '../grids/ontario-grid';
import type { ProvinceConfig } from './province-config';

const MLAS_SEARCH_URL = 'https://www.mlas.mndm.gov.on.ca/mlas/search/searchIndex.html';

export const ontario: ProvinceConfig = {
  code: 'ON',
  name: 'Ontario',
  tagline: 'Greenstone belts and drill records',
  timeZone: 'America/Toronto',
  bounds: [-95.2, 41.6, -74.3, 56.9],
  grid: ontarioGrid,
  tenureRights: ['mineral'],
  publishesHolders: true,
  registry: {
    name: 'MLAS',
    url: 'https://ontario.ca/page/mining-lands-administration-system',
    getClaimUrl: (tenureId) =>
      `${MLAS_SEARCH_URL}#/search/searchClaimDetails?claimNumber=${encodeURIComponent(tenureId)}`,
  },
  reopening: { daysAfterDueDate: 3, localTime: '10:00', isConfirmed: true },
};
