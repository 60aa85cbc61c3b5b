import type { ProvinceCode } from '@mining-claims/core/provinces/province-config';
import { PROVINCES } from '@mining-claims/core/provinces/provinces';
import type { FeatureSource } from '../source-definition';
import { defineFeatureSource, matchCategory, type FeatureDescriber } from './define-feature-source';
import { toNumber } from './display-values';

const GAZETTEER_URL =
  'https://ftp.maps.canada.ca/pub/nrcan_rncan/vector/geobase_cgn_toponyme/prov_csv_eng';
const STAC_SEARCH_URL = 'https://datacube.services.geo.ca/stac/api/search';

/** The range of the gazetteer's `Relevance at Scale`: the smallest map scale that shows a name. */
const MIN_RELEVANCE = 50_000;
const MAX_RELEVANCE = 30_000_000;
const SETTLEMENT_IMPORTANCE_BONUS = 0.1;

const PLACE_RULES: [string, RegExp][] = [
  ['settlement', /populated/i],
  ['water', /water|maritime/i],
  ['terrain', /terrain|ice|volcanic/i],
];

const describePlace: FeatureDescriber = (values) => {
  const name = values['GEOGRAPHICAL NAME'];
  if (name === undefined) throw new Error('GEOGRAPHICAL NAME is empty');
  const category = matchCategory(values['GENERIC CATEGORY'], PLACE_RULES);
  const relevance = Math.max(MIN_RELEVANCE, toNumber(values['RELEVANCE AT SCALE']) ?? 0);
  const prominence = Math.min(
    1,
    Math.log(relevance / MIN_RELEVANCE) / Math.log(MAX_RELEVANCE / MIN_RELEVANCE),
  );
  return {
    name,
    category,
    importance:
      prominence * (1 - SETTLEMENT_IMPORTANCE_BONUS) +
      (category === 'settlement' ? SETTLEMENT_IMPORTANCE_BONUS : 0),
    attributes: {
      'GEOGRAPHICAL NAME': null,
      'TOPONYMIC FEATURE ID': null,
      'RELEVANCE AT SCALE': null,
      'PROVINCE - TERRITORY': null,
      LATITUDE: null,
      LONGITUDE: null,
    },
  };
};

export function listNationalSources(province: ProvinceCode): FeatureSource[] {
  const code = province.toLowerCase();
  const bbox = PROVINCES[province].bounds.join(',');
  return [
    defineFeatureSource({
      id: `${code}-lidar-coverage`,
      layerId: 'lidar-coverage',
      location: {
        protocol: 'stac',
        searchUrl: `${STAC_SEARCH_URL}?collections=hrdem-lidar&bbox=${bbox}&limit=100`,
      },
      idField: 'ID',
      describeFeature: (values) => ({ name: values.ID?.replace(/[-_]+/g, ' ') }),
    }),
    defineFeatureSource({
      id: `${code}-place-names`,
      layerId: 'place-names',
      location: { protocol: 'file', url: `${GAZETTEER_URL}/cgn_${code}_csv_eng.zip` },
      requiredFields: ['CGNDB ID', 'GEOGRAPHICAL NAME'],
      idField: 'CGNDB ID',
      isConfirmed: true,
      describeFeature: describePlace,
    }),
  ];
}
