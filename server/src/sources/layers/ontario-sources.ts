import { parseCommodities } from '@mining-claims/core/features/commodities';
import { METRES_PER_FOOT } from '@mining-claims/core/text/format-measure';
import type { FeatureSource, SourceLocation } from '../source-definition';
import {
  classifySurficialUnit,
  classifyWorking,
  describeIceFlow,
  describeOccurrence,
  describeOperatorSample,
  describeWater,
  findCommodities,
  joinValues,
} from './common-describers';
import { defineFeatureSource, matchCategory, type FeatureDescriber } from './define-feature-source';
import { formatInRange, toNumber, toSentenceCase, toTitleCase } from './display-values';
import { classifyOntarioRock } from './rock-classes';
import {
  locateOntarioArchiveMember,
  locateOntarioLayer,
  OPERATOR_LOCATION,
} from '../service-locations';

const INVENTORY_RECORD_URL =
  'https://www.geologyontario.mines.gov.on.ca/persistent-linking?mineral-inventory=';

const MAX_HOLE_LENGTH_METRES = 6000;
const MIN_DRILL_YEAR = 1850;

const LAND_USE_RULES: [string, RegExp][] = [
  ['general', /general use/i],
  ['enhanced', /enhanced/i],
  ['protected', /park|reserve|wilderness|protected/i],
];

function locateGeology(layerId: number): SourceLocation {
  return locateOntarioLayer('GeologyOntario/GeologyOntario_Map', layerId);
}

function locateOpenData(serviceNumber: string, layerId: number): SourceLocation {
  return locateOntarioLayer(`LIO_OPEN_DATA/LIO_Open${serviceNumber}`, layerId);
}

/** Each second field name is that of the shapefile export. */
const describeInventoryRecord: FeatureDescriber = (values) => {
  const mainCommodities = parseCommodities(values.PRIMARY_COMMODITIES ?? values.P_COMMOD ?? null);
  const otherCommodities = parseCommodities(
    values.SECONDARY_COMMODITIES ?? values.S_COMMOD ?? null,
  );
  return {
    ...describeOccurrence(values.STATUS, mainCommodities, otherCommodities),
    recordUrl: values.MDI_IDENT && INVENTORY_RECORD_URL + encodeURIComponent(values.MDI_IDENT),
    attributes: {
      PRIMARY_COMMODITIES: mainCommodities.join(', ') || null,
      SECONDARY_COMMODITIES: null,
      INFO_LINK: null,
    },
  };
};

const describeDrillHole: FeatureDescriber = (values, _row, importDate) => {
  // The database has typing errors that put a hole in the future.
  const maxYear = Number(importDate.slice(0, 4));
  const metresPerUnit = /^f/i.test(values.LENGTH_UNIT ?? '') ? METRES_PER_FOOT : 1;
  const formatLength = (length: string | undefined): string | null =>
    formatInRange((toNumber(length) ?? 0) * metresPerUnit, 0.05, MAX_HOLE_LENGTH_METRES);
  const commodities = parseCommodities(values.ELEMENTS ?? null);
  const holeName = values.COMPANY_HOLE_IDENT ?? values.HOLE_IDENT;
  return {
    name: holeName && `Hole ${holeName}`,
    commodities,
    importance: commodities.length > 0 ? 0.6 : 0.3,
    attributes: {
      LENGTH: formatLength(values.LENGTH),
      OVERBURDEN: formatLength(values.OVERBURDEN),
      AZIMUTH: formatInRange(values.AZIMUTH, 0, 360),
      DIP: formatInRange(values.DIP, -90, 90),
      YEAR_DRILLED: formatInRange(values.YEAR_DRILLED, MIN_DRILL_YEAR, maxYear),
      COMPANY_HOLE_IDENT: null,
      ELEMENTS: null,
      HOLE_TYPE_CODE: null,
      LENGTH_UNIT: null,
    },
  };
};

/** `NEO-TO MESOARCHEAN (2.5 Ga to 3.2 Ga)` becomes `Neo-to Mesoarchean (2.5 Ga to 3.2 Ga)`. */
function formatCapitalWords(text: string | undefined): string | null {
  return (
    text?.replace(/[A-Z]{2,}/g, (word) =>
      word === 'TO' ? 'to' : word.charAt(0) + word.slice(1).toLowerCase(),
    ) ?? null
  );
}

const describeBedrockUnit: FeatureDescriber = (values) => ({
  name: values.UNITNAME_P ?? toSentenceCase(values.ROCKTYPE_P?.split(/[:;]/, 1)[0]),
  category: classifyOntarioRock(values.UNITNAME_P, values.ROCKTYPE_P),
  attributes: {
    UNITNAME_P: null,
    EON_P: formatCapitalWords(values.EON_P),
    ERA_P: formatCapitalWords(values.ERA_P),
    PERIOD_P: formatCapitalWords(values.PERIOD_P),
    PROVINCE_P: formatCapitalWords(values.PROVINCE_P),
  },
});

const GEOSCIENCE_SOURCES = [
  defineFeatureSource({
    id: 'on-occurrences',
    layerId: 'occurrences',
    location: locateGeology(46),
    requiredFields: ['MDI_IDENT'],
    idField: 'MDI_IDENT',
    isConfirmed: true,
    describeFeature: describeInventoryRecord,
  }),
  defineFeatureSource({
    id: 'on-drill-holes',
    layerId: 'drill-holes',
    location: locateGeology(47),
    requiredFields: ['HOLE_IDENT'],
    idField: 'HOLE_IDENT',
    isConfirmed: true,
    describeFeature: describeDrillHole,
  }),
  defineFeatureSource({
    id: 'on-abandoned-mines',
    layerId: 'abandoned-mines',
    location: locateGeology(48),
    describeFeature: (values) => ({ commodities: findCommodities(values) }),
  }),
  defineFeatureSource({
    id: 'on-mine-workings',
    layerId: 'mine-workings',
    location: locateGeology(49),
    describeFeature: (values) => ({ category: classifyWorking(joinValues(values)) }),
  }),
  defineFeatureSource({
    id: 'on-bedrock',
    layerId: 'bedrock',
    location: locateGeology(57),
    requiredFields: ['UNITNAME_P'],
    isConfirmed: true,
    describeFeature: describeBedrockUnit,
  }),
  defineFeatureSource({
    id: 'on-surficial',
    layerId: 'surficial',
    location: locateGeology(52),
    requiredFields: ['UNIT_NAME'],
    isConfirmed: true,
    describeFeature: (values) => ({
      category: classifySurficialUnit(values.UNIT_NAME),
      attributes: { MATERIAL: toSentenceCase(values.MATERIAL) },
    }),
  }),
  ...Object.entries({ faults: 54, 'iron-formations': 55, dikes: 56 }).map(
    ([layerId, serviceLayerId]) =>
      defineFeatureSource({
        id: `on-${layerId}`,
        layerId,
        location: locateGeology(serviceLayerId),
      }),
  ),
  defineFeatureSource({
    id: 'on-geochemistry',
    layerId: 'geochemistry',
    location: OPERATOR_LOCATION,
    describeFeature: describeOperatorSample,
  }),
  defineFeatureSource({
    id: 'on-ice-flow',
    layerId: 'ice-flow',
    location: OPERATOR_LOCATION,
    describeFeature: (values) => describeIceFlow(values),
  }),
];

const LAND_SOURCES = [
  defineFeatureSource({
    id: 'on-exploration-permits',
    layerId: 'exploration-permits',
    location: locateOntarioLayer('MLAS/mlas_op', 27),
    idField: 'EARLY_EXPLORATION_NUMBER',
    needsPermission: true,
    isConfirmed: true,
    describeFeature: (values) => ({
      name: values.PROJECT_NAME ?? values.EARLY_EXPLORATION_NUMBER,
      attributes: { PROJECT_NAME: null, TOWNSHIP_NAME: toTitleCase(values.TOWNSHIP_NAME) },
    }),
  }),
  defineFeatureSource({
    id: 'on-alienations',
    layerId: 'withdrawn-lands',
    location: locateOntarioArchiveMember(/Operational_Alienations\.shp$/i),
    idField: 'ALIENATION',
    idPrefix: 'alienation-',
    needsPermission: true,
    isConfirmed: true,
    describeFeature: (values) => ({ name: values.ALIEN_ID ?? null, category: 'alienation' }),
  }),
  defineFeatureSource({
    id: 'on-non-mining-dispositions',
    layerId: 'withdrawn-lands',
    location: locateOntarioArchiveMember(/Non_Mining_Land_Tenure\.shp$/i),
    idField: 'NON_MINING',
    idPrefix: 'disposition-',
    needsPermission: true,
    isConfirmed: true,
    describeFeature: (values) => ({
      name: values.DISP_LABEL ?? null,
      category: 'disposition',
      importance: 0.2,
      attributes: { DISP_LABEL: null },
    }),
  }),
  ...Object.entries({ park: 4, 'conservation-reserve': 2, federal: 10 }).map(
    ([category, layerId]) =>
      defineFeatureSource({
        id: `on-protected-areas-${category}`,
        layerId: 'protected-areas',
        location: locateOpenData('03', layerId),
        idField: 'OGF_ID',
        isConfirmed: category !== 'federal',
        describeFeature: () => ({ category }),
      }),
  ),
  defineFeatureSource({
    id: 'on-first-nation-reserves',
    layerId: 'first-nation-reserves',
    location: locateOpenData('03', 12),
    idField: 'OGF_ID',
  }),
  defineFeatureSource({
    id: 'on-crown-land-use',
    layerId: 'crown-land-use',
    location: locateOpenData('06', 5),
    idField: 'POLICY_IDENT',
    isConfirmed: true,
    describeFeature: (values) => ({
      category: matchCategory(values.DESIGNATION_ENG, LAND_USE_RULES),
    }),
  }),
  // The 1:100,000 generalisation. The full network has several million rows.
  ...Object.entries({ lines: 21, polygons: 14 }).map(([kind, layerId]) =>
    defineFeatureSource({
      id: `on-water-${kind}`,
      layerId: 'water',
      location: locateOpenData('02', layerId),
      idField: 'OGF_ID',
      idPrefix: `${kind}-`,
      describeFeature: describeWater,
    }),
  ),
];

export const ONTARIO_SOURCES: FeatureSource[] = [...GEOSCIENCE_SOURCES, ...LAND_SOURCES];
