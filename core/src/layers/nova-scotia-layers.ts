import { CREDITS } from './credits';
import {
  CLOSED,
  CONDITIONAL,
  createSingleClass,
  defineLayer,
  defineRestrictionLayer,
} from './define-layer';
import type { FieldDefinition, LayerDefinition } from './layer-definition';
import * as templates from './layer-templates';
import { FOLD_CLASSES, GEOPHYSICS_RAMP, LAND_COLORS, ROCK_CLASSES } from './legend-classes';
import { NATIONAL_LAYERS } from './national-layers';
import { NOVA_SCOTIA_HISTORIC_LAYERS } from './nova-scotia-historic-layers';

const OCCURRENCE_FIELDS: FieldDefinition[] = [
  { key: 'STATUS', label: 'Status' },
  { key: 'COMM_PRIM', label: 'Main commodity' },
  { key: 'COUNTY', label: 'County' },
  { key: 'OCC_NUM', label: 'Occurrence number' },
];

const GEOPHYSICS_LAYERS = [
  { id: 'aeromagnetics', name: 'Aeromagnetics', description: 'Total magnetic field' },
  { id: 'radiometrics', name: 'Radiometrics', description: 'Airborne gamma ray, total count' },
  { id: 'gravity', name: 'Gravity', description: 'Bouguer anomaly' },
  { id: 'vlf-em', name: 'VLF-EM', description: 'Conductors in three survey areas' },
].map((layer) =>
  defineLayer({
    ...layer,
    featureLabel: layer.name,
    group: 'geophysics',
    minZoom: 5,
    maxZoom: 13,
    symbol: { kind: 'raster', ramp: GEOPHYSICS_RAMP },
    ...CREDITS.novaScotiaDigitalProduct,
  }),
);

export const NOVA_SCOTIA_LAYERS: LayerDefinition[] = [
  defineLayer({ ...templates.CLAIMS, ...CREDITS.novaScotiaRegistry }),
  templates.STAKING_GRID,
  defineLayer({ ...templates.AVAILABLE_GROUND, ...CREDITS.novaScotiaRegistry }),
  defineLayer({ ...templates.EXPIRED_CLAIMS, ...CREDITS.novaScotiaRegistry }),

  defineLayer({ ...templates.OCCURRENCES, fields: OCCURRENCE_FIELDS, ...CREDITS.novaScotiaSurvey }),
  defineLayer({ ...templates.DRILL_HOLES, ...CREDITS.novaScotiaSurvey }),
  defineLayer({
    ...templates.BEDROCK,
    symbol: {
      kind: 'area',
      fill: 'solid',
      classes: [
        ROCK_CLASSES.goldenville,
        ROCK_CLASSES.halifax,
        ROCK_CLASSES.felsicIntrusive,
        ROCK_CLASSES.maficIntrusive,
        ROCK_CLASSES.volcanic,
        ROCK_CLASSES.metamorphic,
        ROCK_CLASSES.mesozoic,
        ROCK_CLASSES.carboniferous,
        ROCK_CLASSES.olderSedimentary,
        ROCK_CLASSES.other,
      ],
    },
    fields: [
      { key: 'UNIT_DESC', label: 'Description' },
      { key: 'AGE_DESC', label: 'Age' },
      { key: 'AGE_MAX', label: 'Oldest' },
      { key: 'AGE_MIN', label: 'Youngest' },
      { key: 'FORMATION', label: 'Formation' },
      { key: 'GROUP_', label: 'Group' },
      { key: 'PARENT', label: 'Part of' },
      { key: 'TXT_LABEL', label: 'Map unit' },
    ],
    ...CREDITS.novaScotiaSurvey,
  }),
  defineLayer({
    ...templates.SURFICIAL,
    fields: [
      { key: 'UNIT_DESC', label: 'Material' },
      { key: 'THICKNESS', label: 'Thickness' },
      { key: 'TOPOGRAPHY', label: 'Landform' },
      { key: 'ORIGIN', label: 'Origin' },
      { key: 'UNIT_TYPE', label: 'Type of deposit' },
      { key: 'PERIOD', label: 'Period' },
      { key: 'STAGE', label: 'Stage' },
      { key: 'GLACIATION', label: 'Glaciation' },
    ],
    ...CREDITS.novaScotiaSurvey,
  }),
  defineLayer({ ...templates.FAULTS, ...CREDITS.novaScotiaSurvey }),
  defineLayer({
    id: 'anticlines',
    name: 'Anticlines',
    description: 'Fold axes; the gold districts lie along anticlines',
    featureLabel: 'Fold axis',
    group: 'geology',
    presets: ['geology'],
    minZoom: 5,
    symbol: { kind: 'line', isDashed: true, classes: FOLD_CLASSES },
    ...CREDITS.novaScotiaDigitalProduct,
  }),
  defineLayer({
    id: 'coal-seams',
    name: 'Coal seams',
    description: 'Where seams reach the surface',
    featureLabel: 'Coal seam',
    group: 'geology',
    minZoom: 5,
    symbol: { kind: 'line', isDashed: false, classes: createSingleClass('Coal seam', '#66708A') },
    ...CREDITS.novaScotiaDigitalProduct,
  }),
  defineLayer({ ...templates.ICE_FLOW, ...CREDITS.novaScotiaSurvey }),
  defineLayer({
    ...templates.WATER,
    fields: [{ key: 'FEAT_DESC', label: 'Type' }],
    ...CREDITS.novaScotiaOpen,
  }),

  defineLayer({ ...templates.GEOCHEMISTRY, ...CREDITS.novaScotiaDigitalProduct }),
  defineLayer({ ...templates.HEATMAP, ...CREDITS.novaScotiaSurvey }),

  ...GEOPHYSICS_LAYERS,
  defineLayer({ ...templates.LIDAR_HILLSHADE, ...CREDITS.novaScotiaLidar }),

  defineLayer({ ...templates.MINES, fields: OCCURRENCE_FIELDS, ...CREDITS.novaScotiaSurvey }),
  ...NOVA_SCOTIA_HISTORIC_LAYERS,

  defineRestrictionLayer({
    id: 'restricted-lands',
    name: 'Restricted lands',
    description: 'Where the registry bars staking or sets conditions',
    featureLabel: 'Restricted land',
    classes: [
      { category: 'closed', label: 'No staking', color: LAND_COLORS.closed, restriction: CLOSED },
      {
        category: 'non-mineral',
        label: 'Gypsum or limestone registration',
        color: '#8C7BA8',
        restriction: CLOSED,
      },
      {
        category: 'conditional',
        label: 'Conditional staking',
        color: LAND_COLORS.conditional,
        restriction: CONDITIONAL,
      },
    ],
    ...CREDITS.novaScotiaRegistry,
  }),
  defineRestrictionLayer({
    ...templates.PROTECTED_AREAS,
    classes: [
      {
        category: 'park',
        label: 'Park, wilderness area or nature reserve',
        color: LAND_COLORS.park,
        restriction: CLOSED,
      },
      {
        category: 'other',
        label: 'Other protected land',
        color: LAND_COLORS.otherProtected,
        restriction: CONDITIONAL,
      },
    ],
    fields: [
      { key: 'PROTECT1', label: 'Designation' },
      { key: 'STATUS', label: 'Status' },
      { key: 'OWNER', label: 'Owner' },
      { key: 'AUTHORITY', label: 'Authority' },
      { key: 'HA_GIS', label: 'Area', unit: 'ha' },
    ],
    ...CREDITS.novaScotiaOpen,
  }),
  defineRestrictionLayer({ ...templates.FIRST_NATION_RESERVES, ...CREDITS.novaScotiaRegistry }),
  defineLayer({
    id: 'treasure-licence-area',
    name: 'Treasure licence area',
    description: 'Oak Island treasure licences',
    featureLabel: 'Treasure licence',
    group: 'land-status',
    symbol: {
      kind: 'area',
      fill: 'tint',
      classes: createSingleClass('Treasure licence', '#C77DBB'),
    },
    ...CREDITS.novaScotiaRegistry,
  }),
  defineLayer({
    id: 'crown-land',
    name: 'Crown land',
    description: 'Provincially owned surface',
    featureLabel: 'Crown land',
    group: 'land-status',
    presets: ['field'],
    minZoom: 6,
    symbol: { kind: 'area', fill: 'tint', classes: createSingleClass('Crown land', '#A3BF6B') },
    fields: [
      { key: 'HECTARES', label: 'Area', unit: 'ha' },
      { key: 'DNR_ID', label: 'Parcel number' },
    ],
    ...CREDITS.novaScotiaOpen,
  }),
  defineLayer({
    id: 'property-parcels',
    name: 'Property parcels',
    description: 'Lot lines, to see whose permission you need',
    featureLabel: 'Property parcel',
    group: 'land-status',
    minZoom: 13,
    maxZoom: 17,
    symbol: { kind: 'raster', ramp: ['#8A8A8A'] },
    ...CREDITS.novaScotiaParcels,
  }),

  ...NATIONAL_LAYERS,
];
