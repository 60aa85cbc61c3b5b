import { britishColumbiaGrid } from '../grids/british-columbia-grid';
import type { ProvinceConfig } from './province-config';

const MTO_URL = 'https://www.mtonline.gov.bc.ca/';

export const britishColumbia: ProvinceConfig = {
  code: 'BC',
  name: 'British Columbia',
  tagline: 'Mineral and placer claims',
  // The province has stayed on UTC−7 since 2026-03-08, but older zone data still moves
  // America/Vancouver to UTC−8 in winter. Dawson Creek has been on UTC−7 all year since 1972.
  timeZone: 'America/Dawson_Creek',
  bounds: [-139.1, 48.2, -114, 60.01],
  grid: britishColumbiaGrid,
  tenureRights: ['mineral', 'placer'],
  publishesHolders: true,
  registry: { name: 'Mineral Titles Online', url: MTO_URL, getClaimUrl: () => MTO_URL },
  reopening: { daysAfterDueDate: 1, localTime: '10:00', isConfirmed: false },
};
