import { parseCommodities } from '@mining-claims/core/features/commodities';
import type { FeatureSource, SourceLocation } from '../source-definition';
import {
  classifySurficialUnit,
  describeIceFlow,
  describeOccurrence,
  describeWater,
} from './common-describers';
import {
  defineFeatureSource,
  matchCategory,
  type DisplayValues,
  type FeatureDescriber,
} from './define-feature-source';
import { formatInRange, formatRounded, toSentenceCase, toTitleCase } from './display-values';
import { describeGoldSample, readGoldResult } from './gold-results';
import { classifyBritishColumbiaRock } from './rock-classes';
import { locateBritishColumbiaLayer, OPERATOR_LOCATION } from './service-locations';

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

/** Reserve codes that mark where placer claims (`T`) and leases (`L`) are allowed. */
const PLACER_DESIGNATION_CODES = ['T', 'L'];
const NO_REGISTRATION_CODE = 'N';

const GOLD_METHODS: [string, RegExp][] = [
  ['fire assay', /_FA_|FIRE/],
  ['neutron activation', /_INAA?_/],
  ['ICP', /_ICP/],
];

function locateMineralLayer(tableName: string, sortBy?: string): SourceLocation {
  return locateBritishColumbiaLayer(`WHSE_MINERAL_TENURE.${tableName}`, { sortBy });
}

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

const describeNotice: FeatureDescriber = (values) => {
  const isApproved =
    values.NOW_APPLICATION_STATUS_DESC === 'Approved' &&
    values.PERMIT_STATUS_CODE_DESC !== 'Closed';
  return {
    name: toTitleCase(values.MINE_NAME),
    category: isApproved ? 'approved' : 'other',
    importance: isApproved ? 0.6 : 0.2,
    attributes: { MINE_NAME: null, NOW_APPLICATION_GUID: null },
  };
};

/** A reserve applies to a right unless its indicator says otherwise. */
function classifyReserve(values: DisplayValues): string {
  const isMineral = values.SITE_MINERAL_IND !== 'No';
  const isPlacer = values.SITE_PLACER_IND !== 'No';
  if (!isMineral && !isPlacer) return values.SITE_COAL_IND === 'Yes' ? 'coal' : 'conditional';
  if (values.MTA_SITE_ORDER_RESTR_CODE !== NO_REGISTRATION_CODE) return 'conditional';
  if (isMineral && isPlacer) return 'closed';
  return isMineral ? 'closed-mineral' : 'closed-placer';
}

function isPlacerDesignation(values: DisplayValues): boolean {
  return PLACER_DESIGNATION_CODES.includes(values.MTA_SITE_ORDER_RESTR_CODE ?? '');
}

const SITE_SOURCE = {
  requiredFields: ['SITE_NUMBER_ID', 'MTA_SITE_ORDER_RESTR_CODE'],
  idField: 'SITE_NUMBER_ID',
  isConfirmed: true,
};
const REMOVED_SITE_FIELDS = { MTA_SITE_ORDER_RESTR_CODE: null };

const GEOSCIENCE_SOURCES = [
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

const LAND_SOURCES = [
  ...Object.entries({ 'notices-of-work': 'POINT', 'work-permits': 'POLY' }).map(
    ([layerId, shape]) =>
      defineFeatureSource({
        id: `bc-${layerId}`,
        layerId,
        location: locateMineralLayer(`HSP_NOTICE_OF_WORK_PA_${shape}_SV`),
        requiredFields: ['NOW_NUMBER'],
        idField: 'NOW_NUMBER',
        isConfirmed: true,
        describeFeature: describeNotice,
      }),
  ),
  defineFeatureSource({
    id: 'bc-mineral-reserves',
    layerId: 'mineral-reserves',
    location: locateMineralLayer('MTA_SITE_SP'),
    ...SITE_SOURCE,
    describeFeature: (values) => {
      if (isPlacerDesignation(values)) return null;
      const category = classifyReserve(values);
      return {
        category,
        importance: category.startsWith('closed') ? 0.8 : 0.4,
        attributes: REMOVED_SITE_FIELDS,
      };
    },
  }),
  defineFeatureSource({
    id: 'bc-placer-areas',
    layerId: 'placer-areas',
    location: locateBritishColumbiaLayer('WHSE_MINERAL_TENURE.MTA_SITE_SP', {
      cqlFilter: "MTA_SITE_ORDER_RESTR_CODE IN ('T','L')",
    }),
    ...SITE_SOURCE,
    describeFeature: (values) =>
      isPlacerDesignation(values) ? { attributes: REMOVED_SITE_FIELDS } : null,
  }),
  defineFeatureSource({
    id: 'bc-crown-grants',
    layerId: 'crown-grants',
    location: locateMineralLayer('MTA_CROWN_GRANT_MIN_CLAIM_SVW'),
    needsPermission: true,
  }),
  defineFeatureSource({
    id: 'bc-parks',
    layerId: 'protected-areas',
    location: locateBritishColumbiaLayer('WHSE_TANTALIS.TA_PARK_ECORES_PA_SVW', {
      sortBy: 'ADMIN_AREA_SID',
    }),
    idField: 'ADMIN_AREA_SID',
    idPrefix: 'park-',
    isConfirmed: true,
    describeFeature: (values) => ({
      category: matchCategory(values.PROTECTED_LANDS_DESIGNATION, [
        ['park', /provincial park|ecological reserve|protected area/i],
      ]),
      attributes: {
        PROTECTED_LANDS_DESIGNATION: toSentenceCase(values.PROTECTED_LANDS_DESIGNATION),
        OFFICIAL_AREA_HA: formatRounded(values.OFFICIAL_AREA_HA),
      },
    }),
  }),
  defineFeatureSource({
    id: 'bc-conservancies',
    layerId: 'protected-areas',
    location: locateBritishColumbiaLayer('WHSE_TANTALIS.TA_CONSERVANCY_AREAS_SVW', {
      sortBy: 'ADMIN_AREA_SID',
    }),
    idField: 'ADMIN_AREA_SID',
    idPrefix: 'conservancy-',
    isConfirmed: true,
    describeFeature: () => ({
      category: 'conservancy',
    }),
  }),
  defineFeatureSource({
    id: 'bc-national-parks',
    layerId: 'national-parks',
    location: locateBritishColumbiaLayer('WHSE_ADMIN_BOUNDARIES.CLAB_NATIONAL_PARKS', {
      sortBy: 'NATIONAL_PARK_ID',
    }),
    idField: 'NATIONAL_PARK_ID',
    needsPermission: true,
    isConfirmed: true,
  }),
  defineFeatureSource({
    id: 'bc-first-nation-reserves',
    layerId: 'first-nation-reserves',
    location: locateBritishColumbiaLayer('WHSE_ADMIN_BOUNDARIES.CLAB_INDIAN_RESERVES'),
  }),
  defineFeatureSource({
    id: 'bc-water-streams',
    layerId: 'water',
    // The whole network has about 4.9 million rows.
    location: locateBritishColumbiaLayer('WHSE_BASEMAPPING.FWA_STREAM_NETWORKS_SP', {
      cqlFilter: 'STREAM_ORDER>=3',
    }),
    idField: 'LINEAR_FEATURE_ID',
    idPrefix: 'stream-',
    describeFeature: describeWater,
  }),
  ...['lakes', 'rivers'].map((kind) =>
    defineFeatureSource({
      id: `bc-water-${kind}`,
      layerId: 'water',
      location: locateBritishColumbiaLayer(`WHSE_BASEMAPPING.FWA_${kind.toUpperCase()}_POLY`),
      idField: 'WATERBODY_POLY_ID',
      idPrefix: `${kind}-`,
      describeFeature: (values, row) => ({
        ...describeWater(values, row),
        attributes: { AREA_HA: formatRounded(values.AREA_HA) },
      }),
    }),
  ),
];

export const BRITISH_COLUMBIA_SOURCES: FeatureSource[] = [...GEOSCIENCE_SOURCES, ...LAND_SOURCES];
