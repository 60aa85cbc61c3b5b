import { CREDITS } from './credits';
import {
  ALWAYS_DRAWN,
  CLOSED,
  createSingleClass,
  defineLayer,
  type LayerTemplate,
} from './define-layer';
import { LAYER_PRESETS } from './layer-definition';
import {
  COMMODITY_CLASSES,
  GOLD_PERCENTILE_CLASSES,
  LAND_COLORS,
  MINE_CLASSES,
  NO_GOLD_RESULT_CLASS,
  SURFICIAL_CLASSES,
} from './legend-classes';

// A province's catalog completes each template with its publisher, licence and fields.

export const CLAIMS: LayerTemplate = {
  id: 'claims',
  name: 'Claims',
  description: 'Coloured by expiry',
  featureLabel: 'Claim',
  group: 'tenure',
  symbol: { kind: 'tenure' },
  ...ALWAYS_DRAWN,
};

export const EXPIRED_CLAIMS: LayerTemplate = {
  id: 'expired-claims',
  name: 'Expired claims',
  description: 'Lapsed in the last two years; may have been restaked',
  featureLabel: 'Expired claim',
  group: 'tenure',
  isPro: true,
  presets: ['staking'],
  symbol: {
    kind: 'area',
    fill: 'tint',
    classes: [
      { category: 'recent', label: 'Lapsed in the last 90 days', color: '#2F6FDE' },
      { category: 'older', label: 'Lapsed earlier', color: '#8FA9D6' },
    ],
  },
  fields: [
    { key: 'TENURE_NUMBER', label: 'Tenure number' },
    { key: 'HOLDER', label: 'Last holder' },
    { key: 'TENURE_RIGHT', label: 'Right' },
    { key: 'ISSUE_DATE', label: 'Held from' },
    { key: 'LAPSE_DATE', label: 'Lapsed' },
    { key: 'CELL_COUNT', label: 'Cells' },
  ],
};

export const AVAILABLE_GROUND: LayerTemplate = {
  id: 'available-ground',
  name: 'Available ground',
  description: 'Cells with no title or closure at the last update',
  featureLabel: 'Available ground',
  group: 'tenure',
  presets: ['staking'],
  minZoom: 9,
  symbol: {
    kind: 'area',
    fill: 'tint',
    classes: [
      { category: 'available', label: 'No title or closure found', color: '#8FD14F' },
      { category: 'conditional', label: 'Check with the registry', color: LAND_COLORS.conditional },
    ],
  },
};

export const OCCURRENCES: LayerTemplate = {
  id: 'occurrences',
  name: 'Mineral occurrences',
  description: 'Showings, prospects and deposits, by commodity',
  featureLabel: 'Mineral occurrence',
  group: 'geology',
  role: 'occurrences',
  isVisibleByDefault: true,
  presets: LAYER_PRESETS,
  symbol: { kind: 'point', shape: 'diamond', classes: COMMODITY_CLASSES },
};

export const MINES: LayerTemplate = {
  id: 'mines',
  name: 'Mines',
  description: 'Producing and past-producing mines',
  featureLabel: 'Mine',
  group: 'historic',
  role: 'mines',
  copiedFromLayerId: 'occurrences',
  presets: ['geology', 'field'],
  symbol: { kind: 'point', shape: 'picks', classes: MINE_CLASSES },
};

export const DRILL_HOLES: LayerTemplate = {
  id: 'drill-holes',
  name: 'Drill holes',
  description: 'Collars of reported holes; not every hole is reported',
  featureLabel: 'Drill hole',
  group: 'geology',
  role: 'drill-holes',
  presets: ['field'],
  minZoom: 5,
  maxZoom: 14,
  symbol: { kind: 'point', shape: 'ring', classes: createSingleClass('Drill hole', '#4A78B8') },
};

/** Each province supplies the symbol, since its rock classes differ. */
export const BEDROCK: Omit<LayerTemplate, 'symbol'> = {
  id: 'bedrock',
  name: 'Bedrock geology',
  description: 'Formations, by rock type',
  featureLabel: 'Bedrock unit',
  group: 'geology',
  role: 'bedrock',
  presets: ['geology'],
};

export const SURFICIAL: LayerTemplate = {
  id: 'surficial',
  name: 'Surficial geology',
  description: 'Till, sand, gravel and clay over the bedrock',
  featureLabel: 'Surficial unit',
  group: 'geology',
  role: 'surficial',
  minZoom: 5,
  symbol: { kind: 'area', fill: 'solid', classes: SURFICIAL_CLASSES },
};

export const FAULTS: LayerTemplate = {
  id: 'faults',
  name: 'Faults',
  description: 'Mapped faults and shear zones',
  featureLabel: 'Fault',
  group: 'geology',
  role: 'faults',
  presets: ['geology', 'field'],
  minZoom: 5,
  symbol: { kind: 'line', isDashed: false, classes: createSingleClass('Fault', '#85695A') },
};

export const WATER: LayerTemplate = {
  id: 'water',
  name: 'Water and streams',
  description: 'Lakes, rivers and creeks',
  featureLabel: 'Water',
  group: 'geology',
  isVisibleByDefault: true,
  presets: LAYER_PRESETS,
  symbol: {
    kind: 'area',
    fill: 'solid',
    classes: [
      { category: 'stream', label: 'Stream', color: '#7FB2D6' },
      { category: 'waterbody', label: 'Lake or river', color: '#A9CDE6' },
    ],
  },
};

export const ICE_FLOW: LayerTemplate = {
  id: 'ice-flow',
  name: 'Glacial ice flow',
  description: 'Trace float and till anomalies back up-ice',
  featureLabel: 'Ice-flow indicator',
  group: 'geology',
  minZoom: 5,
  symbol: { kind: 'point', shape: 'arrow', classes: createSingleClass('Ice flow', '#3D86E0') },
  fields: [
    { key: 'INDICATOR', label: 'Indicator' },
    { key: 'AZIMUTH', label: 'Direction of flow', unit: '°' },
  ],
};

export const GEOCHEMISTRY_FIELDS = [
  { key: 'GOLD_PPB', label: 'Gold', unit: 'ppb' },
  { key: 'GOLD_PERCENTILE', label: 'Gold percentile in its survey' },
  { key: 'SURVEY', label: 'Survey' },
];

export const GEOCHEMISTRY: LayerTemplate = {
  id: 'geochemistry',
  name: 'Gold geochemistry',
  description: 'Till, soil and sediment samples, ranked within each survey',
  featureLabel: 'Geochemical sample',
  group: 'geochemistry',
  role: 'geochemistry',
  presets: ['geology'],
  symbol: {
    kind: 'point',
    shape: 'circle',
    isSizedByValue: true,
    classes: [...GOLD_PERCENTILE_CLASSES, NO_GOLD_RESULT_CLASS],
  },
  fields: GEOCHEMISTRY_FIELDS,
};

export const HEATMAP: LayerTemplate = {
  id: 'heatmap',
  name: 'Prospecting heatmap',
  description: 'Where several kinds of evidence agree',
  featureLabel: 'Prospecting target',
  group: 'geochemistry',
  isPro: true,
  symbol: { kind: 'heatmap' },
};

export const FIRST_NATION_RESERVES = {
  id: 'first-nation-reserves',
  name: 'First Nation reserves',
  description: 'Reserve lands, closed to staking',
  featureLabel: 'First Nation reserve',
  classes: createSingleClass('First Nation reserve', LAND_COLORS.reserve, CLOSED),
};

/** Each province supplies the classes, since its designations differ. */
export const PROTECTED_AREAS = {
  id: 'protected-areas',
  name: 'Parks and protected areas',
  description: 'Closed to staking, or open only on conditions',
  featureLabel: 'Protected area',
};

export const LIDAR_HILLSHADE: LayerTemplate = {
  id: 'lidar-hillshade',
  name: 'LiDAR hillshade',
  description: 'Bare ground under the trees: pits, trenches and structure',
  featureLabel: 'LiDAR hillshade',
  group: 'geophysics',
  isPro: true,
  minZoom: 10,
  maxZoom: 16,
  symbol: { kind: 'raster', ramp: ['#2B2B2B', '#F2F2F2'] },
};

export const STAKING_GRID = defineLayer({
  id: 'staking-grid',
  name: 'Staking grid',
  description: 'The cells that claims are made of',
  featureLabel: 'Grid cell',
  group: 'tenure',
  isVisibleByDefault: true,
  presets: ['staking', 'field'],
  minZoom: 11,
  symbol: { kind: 'grid' },
  ...CREDITS.computedGrid,
});
