import { novaScotiaGrid } from '../grids/nova-scotia-grid';
import type { ProvinceConfig } from './province-config';

export const novaScotia: ProvinceConfig = {
  code: 'NS',
  name: 'Nova Scotia',
  tagline: 'Gold districts and historic surveys',
  timeZone: 'America/Halifax',
  bounds: [-66.5, 43.3, -59.6, 47.3],
  grid: novaScotiaGrid,
  tenureRights: ['mineral'],
  publishesHolders: false,
  registry: {
    name: 'NovaROC',
    url: 'https://novaroc.novascotia.ca/novaroc/',
    getClaimUrl: () =>
      'https://novaroc.novascotia.ca/novaroc/page/viewer/mineralSearch/searchForm.jsf',
  },
  reopening: null,
};
