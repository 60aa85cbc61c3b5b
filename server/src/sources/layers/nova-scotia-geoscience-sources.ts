import { parseCommodities } from '@mining-claims/core/features/commodities';
import type { FeatureSource } from '../source-definition';
import {
  classifySurficialUnit,
  classifyWorking,
  describeFoldAxis,
  describeIceFlow,
  describeOccurrence,
  describeOperatorSample,
} from './common-describers';
import {
  defineFeatureSource,
  type DisplayValues,
  type FeatureDescriber,
} from './define-feature-source';
import { toSentenceCase } from './display-values';
import { describeGoldSample, readGoldResult } from './gold-results';
import { classifyNovaScotiaRock } from './rock-classes';
import {
  locateArcGisLayer,
  locateNovaScotiaGeoscience,
  OPERATOR_LOCATION,
} from '../service-locations';

const HOSTED_URL = 'https://dawson.novascotia.ca/arcgis/rest/services/Hosted';
const ARCGIS_ONLINE_URL = 'https://services.arcgis.com/TS1HHBYLM10d1SZH/arcgis/rest/services';
const RECORDS_URL = 'https://gesner.novascotia.ca';
const BEDROCK_SERVICE = 'geoscience/bedrockgeologyprovscale_new';
const SURFICIAL_SERVICE = 'surficial/Surficial_Geology_Units';

const GOLD_SURVEYS: [layerId: number, survey: string][] = [
  [331, 'Meguma till, 1986–89'],
  [357, 'Meguma soil, 1986–89'],
  [258, 'South Mountain Batholith till, 1984–89'],
  [20, 'Northern Nova Scotia fine fraction, 1986–87'],
  [37, 'Northern Nova Scotia heavy fraction, 1986–87'],
  [91, 'Eastern Cape Breton sediment, 1983–85'],
  [114, 'Southern Nova Scotia sediment, 1977–78'],
  [134, 'Southeastern Cape Breton vegetation, 1991'],
  [180, 'Southwestern Nova Scotia vegetation, 1991'],
  [253, 'Eastern Meguma vegetation, 1987'],
];

const ICE_FLOW_INDICATORS: [id: string, layerId: number, indicator: string][] = [
  ['striations', 9, 'Striation'],
  ['drumlins', 3, 'Drumlin'],
  ['roches-moutonnees', 7, 'Roche moutonnée'],
];

const HISTORIC_AREA_LAYER_IDS = { gold: 6, iron: 7, coal: 8 };

const OCCURRENCE_TYPES: DisplayValues = {
  M: 'Metallic',
  I: 'Industrial',
  B: 'Metallic and industrial',
  C: 'Coal',
};

/** The geological maps write `none` and `unknown` for a missing value. */
function removePlaceholders(values: DisplayValues): Record<string, null> {
  const fields = Object.keys(values).filter((field) =>
    /^(none|unknown)$/.test(values[field] ?? ''),
  );
  return Object.fromEntries(fields.map((field) => [field, null]));
}

function getRecordUrl(pathAndQuery: string, recordId: string | undefined): string | null {
  return recordId ? `${RECORDS_URL}/${pathAndQuery}${encodeURIComponent(recordId)}` : null;
}

const describeMineralOccurrence: FeatureDescriber = (values) => {
  const mainCommodities = parseCommodities(values.COMM_PRIM ?? null);
  const commodities = parseCommodities(values.COMM_LIST ?? null);
  return {
    ...describeOccurrence(
      values.STATUS,
      values.COMM_PRIM ? mainCommodities : commodities,
      commodities,
    ),
    recordUrl: getRecordUrl('modb/queryView/singlereport.aspx?Occ_number=', values.OCC_NUM),
    attributes: {
      COMM_PRIM: mainCommodities.join(', ') || null,
      OCC_TYPE: null,
      OCCURRENCE_TYPE: OCCURRENCE_TYPES[values.OCC_TYPE ?? ''] ?? values.OCC_TYPE ?? null,
      COMM_LIST: null,
      HOTLINK: null,
    },
  };
};

const describeOpening: FeatureDescriber = (values) => {
  const category = classifyWorking(values.OPENING_TY);
  return {
    category,
    commodities: parseCommodities(values.COMMODITY ?? null),
    importance: category === 'shaft' ? 0.6 : 0.4,
    recordUrl: getRecordUrl('amosearch/singlereport.aspx?ShaftID=', values.SHAFTID),
    attributes: {
      OPENING_TY: toSentenceCase(values.OPENING_TY),
      DEGREE_HAZ: toSentenceCase(values.DEGREE_HAZ) ?? 'Not rated',
      COMMODITY: null,
    },
  };
};

export const NOVA_SCOTIA_GEOSCIENCE_SOURCES: FeatureSource[] = [
  defineFeatureSource({
    id: 'ns-occurrences',
    layerId: 'occurrences',
    location: locateArcGisLayer(
      `${HOSTED_URL}/mineral_occurrence_database_d002ns_UT83/FeatureServer`,
      1,
    ),
    requiredFields: ['OCC_NUM'],
    idField: 'OCC_NUM',
    isConfirmed: true,
    describeFeature: describeMineralOccurrence,
  }),
  defineFeatureSource({
    id: 'ns-abandoned-mines',
    layerId: 'abandoned-mines',
    location: locateArcGisLayer(
      `${HOSTED_URL}/Abandoned_Mine_Openings_Degree_of_Hazard_d010ns_ut83/FeatureServer`,
      4,
    ),
    requiredFields: ['SHAFTID'],
    idField: 'SHAFTID',
    isConfirmed: true,
    describeFeature: describeOpening,
  }),
  defineFeatureSource({
    id: 'ns-drill-holes',
    layerId: 'drill-holes',
    location: locateArcGisLayer(
      `${ARCGIS_ONLINE_URL}/db_NS_Drillhole_Database__d003ns_UT83/FeatureServer`,
      0,
    ),
  }),
  defineFeatureSource({
    id: 'ns-bedrock',
    layerId: 'bedrock',
    location: locateNovaScotiaGeoscience(BEDROCK_SERVICE, 11),
    requiredFields: ['UNIT_NAME'],
    isConfirmed: true,
    describeFeature: (values) => ({
      name: toSentenceCase(values.UNIT_NAME),
      category: classifyNovaScotiaRock(values.UNIT_NAME, values.UNIT_DESC, values.AGE_DESC),
      attributes: {
        UNIT_NAME: null,
        UNIT_DESC: toSentenceCase(values.UNIT_DESC),
        ...removePlaceholders(values),
      },
    }),
  }),
  defineFeatureSource({
    id: 'ns-surficial',
    layerId: 'surficial',
    location: locateNovaScotiaGeoscience(SURFICIAL_SERVICE, 16),
    requiredFields: ['UNIT'],
    isConfirmed: true,
    // The map's lakes have no unit. The water layer draws them.
    describeFeature: (values) =>
      values.UNIT === 'none'
        ? null
        : {
            name: values.UNIT?.replace(/ \(not differentiated.*/, ''),
            category: classifySurficialUnit(values.UNIT),
            attributes: { UNIT: null, ...removePlaceholders(values) },
          },
  }),
  defineFeatureSource({
    id: 'ns-faults',
    layerId: 'faults',
    location: locateNovaScotiaGeoscience(BEDROCK_SERVICE, 9),
    describeFeature: (values) => ({ attributes: removePlaceholders(values) }),
  }),
  defineFeatureSource({
    id: 'ns-anticlines',
    layerId: 'anticlines',
    location: locateNovaScotiaGeoscience('geoscience/south_west_point', 54),
    describeFeature: describeFoldAxis,
  }),
  ...ICE_FLOW_INDICATORS.map(([id, layerId, indicator]) =>
    defineFeatureSource({
      id: `ns-ice-flow-${id}`,
      layerId: 'ice-flow',
      location: locateNovaScotiaGeoscience(SURFICIAL_SERVICE, layerId),
      describeFeature: (values) => describeIceFlow(values, indicator),
    }),
  ),
  // First, so that it parses an operator's file, which belongs to none of the surveys below.
  defineFeatureSource({
    id: 'ns-geochemistry',
    layerId: 'geochemistry',
    location: OPERATOR_LOCATION,
    describeFeature: describeOperatorSample,
  }),
  ...GOLD_SURVEYS.map(([layerId, survey]) =>
    defineFeatureSource({
      id: `ns-geochemistry-${layerId}`,
      layerId: 'geochemistry',
      location: locateNovaScotiaGeoscience('geoscience/geochemistry', layerId),
      // Each of these layers is titled "Gold (ppb)".
      describeFeature: (values, row) =>
        describeGoldSample(values, readGoldResult(row.attributes, true), survey),
    }),
  ),
  ...Object.entries(HISTORIC_AREA_LAYER_IDS).map(([category, layerId]) =>
    defineFeatureSource({
      id: `ns-historic-${category}-areas`,
      layerId: 'historic-mining-areas',
      location: locateNovaScotiaGeoscience('index/Grids_and_Map_Sheet_Index', layerId),
      describeFeature: () => ({ category, commodities: parseCommodities(category) }),
    }),
  ),
  defineFeatureSource({
    id: 'ns-coal-seams',
    layerId: 'coal-seams',
    location: locateNovaScotiaGeoscience('coal/Coal_Seams_and_Workings', 4),
    describeFeature: () => ({ commodities: ['Coal'] }),
  }),
  defineFeatureSource({
    id: 'ns-coal-workings',
    layerId: 'coal-workings',
    location: locateArcGisLayer(`${ARCGIS_ONLINE_URL}/Coal_Workings_n120ns_ut83/FeatureServer`, 0),
    needsPermission: true,
    isConfirmed: true,
    describeFeature: () => ({ commodities: ['Coal'] }),
  }),
  ...['mine-tailings', 'historic-shafts', 'historic-veins', 'historic-faults'].map((layerId) =>
    defineFeatureSource({ id: `ns-${layerId}`, layerId, location: OPERATOR_LOCATION }),
  ),
  defineFeatureSource({
    id: 'ns-historic-anticlines',
    layerId: 'historic-anticlines',
    location: OPERATOR_LOCATION,
    describeFeature: describeFoldAxis,
  }),
];
