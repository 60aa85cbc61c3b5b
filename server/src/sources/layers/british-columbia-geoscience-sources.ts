import { parseCommodities } from '@mining-claims/core/features/commodities';
import type { FeatureSource } from '../source-definition';
import { classifySurficialUnit, describeIceFlow, describeOccurrence } from './common-describers';
import { defineFeatureSource, type FeatureDescriber } from './define-feature-source';
import { formatInRange, toSentenceCase, toTitleCase } from './display-values';
import { describeGoldSample, readGoldResult } from './gold-results';
import { classifyBritishColumbiaRock } from './rock-classes';
import {
  locateBritishColumbiaLayer,
  locateMineralLayer,
  OPERATOR_LOCATION,
} from '../service-locations';

const DRILL_HOLE_ARCHIVE_URL =
  'https://cmscontent.nrs.gov.bc.ca/geoscience/PublicationCatalogue/GeoFile/BCGS_GF2025-11.zip';
const REPORT_URL = 'https://apps.nrs.gov.bc.ca/pub/aris/detail/';
const MINFILE_RECORD_URL = 'https://minfile.gov.bc.ca/Summary.aspx?minfilno=';

const COMMODITY_NUMBERS = [1, 2, 3, 4, 5, 6, 7, 8];
const REMOVED_COMMODITY_FIELDS = Object.fromEntries(
  COMMODITY_NUMBERS.flatMap((number) => [
    [`COMMODITY_CODE${number}`, null],
    [`COMMODITY_DESCRIPTION${number}`, null],
  ]),
);

const GOLD_METHODS: [string, RegExp][] = [
  ['fire assay', /_FA_|FIRE/],
  ['neutron activation', /_INAA?_/],
  ['ICP', /_ICP/],
];

const describeMinfileRecord: FeatureDescriber = (values) => {
  // MINFILE lists commodities by importance.
  const commodities = parseCommodities(
    ...COMMODITY_NUMBERS.map((number) => values[`COMMODITY_DESCRIPTION${number}`] ?? null),
  );
  return {
    ...describeOccurrence(values.STATUS_DESCRIPTION, commodities.slice(0, 1), commodities),
    name: toTitleCase(values.MINFILE_NAME1),
    recordUrl:
      values.MINFILE_SUMMARY_URL ??
      (values.MINFILE_NUMBER && MINFILE_RECORD_URL + encodeURIComponent(values.MINFILE_NUMBER)),
    attributes: {
      ...REMOVED_COMMODITY_FIELDS,
      MINFILE_NAME1: null,
      MINFILE_NAME2: toTitleCase(values.MINFILE_NAME2),
      MINFILE_SUMMARY_URL: null,
      DEPOSIT_TYPE_CODE1: null,
      STATUS_CODE: null,
    },
  };
};

/** Results compare only within one material and one analytical method. */
const describeRegionalSample: FeatureDescriber = (values, row) => {
  const result = readGoldResult(row.attributes);
  const material = toSentenceCase(values.MATERIAL ?? values.MAT) ?? 'Regional survey';
  const method = GOLD_METHODS.find(([, pattern]) => pattern.test(result?.field ?? ''))?.[0];
  return describeGoldSample(values, result, method ? `${material}, ${method}` : material);
};

export const BRITISH_COLUMBIA_GEOSCIENCE_SOURCES: FeatureSource[] = [
  defineFeatureSource({
    id: 'bc-occurrences',
    layerId: 'occurrences',
    location: locateMineralLayer('MINFIL_MINERAL_FILE'),
    requiredFields: ['MINFILE_NUMBER'],
    idField: 'MINFILE_NUMBER',
    isConfirmed: true,
    describeFeature: describeMinfileRecord,
  }),
  defineFeatureSource({
    id: 'bc-drill-holes',
    layerId: 'drill-holes',
    location: {
      protocol: 'file',
      url: DRILL_HOLE_ARCHIVE_URL,
      memberPattern: /vw_data_collars_location_sp_ll84/i,
    },
    requiredFields: ['HOLE_ID'],
    idField: 'HOLE_ID',
    isConfirmed: true,
    describeFeature: (values) => ({
      name: `Hole ${values.HOLE_NAME ?? values.HOLE_ID ?? 'without a name'}`,
      recordUrl: values.AR_NUMBER && REPORT_URL + encodeURIComponent(values.AR_NUMBER),
      attributes: {
        HOLE_NAME: null,
        LENGTH: formatInRange(values.LENGTH, 0.05, 20_000),
        AZIMUTH: formatInRange(values.AZIMUTH, 0, 360),
        DIP: formatInRange(values.DIP, -90, 90),
      },
    }),
  }),
  defineFeatureSource({
    id: 'bc-bedrock',
    layerId: 'bedrock',
    location: locateMineralLayer('GEOL_BEDROCK_UNIT_POLY_SVW'),
    requiredFields: ['ROCK_CLASS'],
    isConfirmed: true,
    describeFeature: (values) => ({
      name: values.STRATIGRAPHIC_NAME ?? toSentenceCase(values.ROCK_CLASS),
      category: classifyBritishColumbiaRock(values.ROCK_CLASS),
      attributes: {
        STRATIGRAPHIC_NAME: null,
        ROCK_CLASS: null,
        ROCK_TYPE_DESCRIPTION: toSentenceCase(values.ROCK_TYPE_DESCRIPTION ?? values.ROCK_CLASS),
      },
    }),
  }),
  defineFeatureSource({
    id: 'bc-surficial',
    layerId: 'surficial',
    location: locateBritishColumbiaLayer('WHSE_TERRESTRIAL_ECOLOGY.STE_TER_INVENTORY_POLYS_SVW'),
    requiredFields: ['DOMINANT_SURFICIAL_MATERIAL'],
    isConfirmed: true,
    describeFeature: (values) => ({
      name: toSentenceCase(values.DOMINANT_SURFICIAL_MATERIAL),
      category: classifySurficialUnit(values.DOMINANT_SURFICIAL_MATERIAL),
      attributes: { DOMINANT_SURFICIAL_MATERIAL: null },
    }),
  }),
  defineFeatureSource({
    id: 'bc-faults',
    layerId: 'faults',
    location: locateMineralLayer('GEOL_FAULT_LINE'),
    isConfirmed: true,
    describeFeature: (values) => ({
      attributes: { FAULT_TYPE: toSentenceCase(values.FAULT_TYPE) },
    }),
  }),
  defineFeatureSource({
    id: 'bc-geochemistry',
    layerId: 'geochemistry',
    location: locateMineralLayer('GEOL_REG_GEOCHMCL_SURV_PNT_SP'),
    idField: 'MASTER_ID',
    isConfirmed: true,
    describeFeature: describeRegionalSample,
  }),
  defineFeatureSource({
    id: 'bc-ice-flow',
    layerId: 'ice-flow',
    location: OPERATOR_LOCATION,
    describeFeature: (values) => describeIceFlow(values),
  }),
  defineFeatureSource({
    id: 'bc-assessment-reports',
    layerId: 'assessment-reports',
    location: locateMineralLayer('ARIS_MINERAL_REPORTS'),
    requiredFields: ['ARIS_NUMBER'],
    idField: 'ARIS_NUMBER',
    needsPermission: true,
    isConfirmed: true,
    describeFeature: (values) => ({
      name: toTitleCase(values.PROPERTY_NAME),
      recordUrl: values.ARIS_REPORT_URL,
      attributes: { PROPERTY_NAME: null, ARIS_REPORT_URL: null },
    }),
  }),
];
