import type { FeatureSource } from '../source-definition';
import { describeWater } from './common-describers';
import {
  defineFeatureSource,
  matchCategory,
  type DisplayValues,
  type FeatureDescriber,
} from './define-feature-source';
import { formatRounded, toSentenceCase, toTitleCase } from './display-values';
import { locateBritishColumbiaLayer, locateMineralLayer } from '../service-locations';

/** Reserve codes that mark where placer claims (`T`) and leases (`L`) are allowed. */
const PLACER_DESIGNATION_CODES = ['T', 'L'];
const NO_REGISTRATION_CODE = 'N';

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

export const BRITISH_COLUMBIA_LAND_SOURCES: FeatureSource[] = [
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
      describeFeature: (values, row, importDate) => ({
        ...describeWater(values, row, importDate),
        attributes: { AREA_HA: formatRounded(values.AREA_HA) },
      }),
    }),
  ),
];
