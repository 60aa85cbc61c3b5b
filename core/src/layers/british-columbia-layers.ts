import { CREDITS } from './credits';
import {
  CLOSED,
  CONDITIONAL,
  createSingleClass,
  defineLayer,
  defineRestrictionLayer,
} from './define-layer';
import type { FieldDefinition, LayerDefinition, LegendClass } from './layer-definition';
import * as templates from './layer-templates';
import { LAND_COLORS, ROCK_CLASSES } from './legend-classes';
import { NATIONAL_LAYERS } from './national-layers';

const MINFILE_FIELDS: FieldDefinition[] = [
  { key: 'STATUS_DESCRIPTION', label: 'Status' },
  { key: 'DEPOSIT_TYPE_DESCRIPTION1', label: 'Deposit type' },
  { key: 'DEPOSIT_CLASS_DESCRIPTION1', label: 'Deposit class' },
  { key: 'MINFILE_NAME2', label: 'Also known as' },
  { key: 'PRODUCTION_IND', label: 'Recorded production' },
  { key: 'RESERVES_IND', label: 'Recorded reserves' },
  { key: 'TERRANE_DESCRIPTION', label: 'Terrane' },
  { key: 'TECTONIC_BELT_DESCRIPTION', label: 'Tectonic belt' },
  { key: 'MINFILE_NUMBER', label: 'MINFILE number' },
];

const NOTICE_FIELDS: FieldDefinition[] = [
  { key: 'NOW_APPLICATION_STATUS_DESC', label: 'Application status' },
  { key: 'PERMIT_STATUS_CODE_DESC', label: 'Permit status' },
  { key: 'NOW_APPLICATION_TYPE_DESC', label: 'Type of work' },
  { key: 'PERMITTEE_NAME', label: 'Permit holder' },
  { key: 'NOW_APPLICATION_SUBMITTED_DATE', label: 'Submitted' },
  { key: 'AMENDMENT_AUTH_END_DATE', label: 'Authorized until' },
  { key: 'EXP_SURFACE_DRILLING_HA', label: 'Drilling disturbance', unit: 'ha' },
  { key: 'TENURE_NUMBER', label: 'Tenure numbers' },
  { key: 'NOW_NUMBER', label: 'Notice number' },
];

const NOTICE_CLASSES: LegendClass[] = [
  { category: 'approved', label: 'Approved', color: '#E8622C' },
  { category: 'other', label: 'Not approved, or closed', color: '#B5A98F' },
];

const SITE_FIELDS: FieldDefinition[] = [
  { key: 'MTA_SITE_ORDER_RESTR_DESC', label: 'Restriction' },
  { key: 'SITE_MINERAL_IND', label: 'Applies to mineral claims' },
  { key: 'SITE_PLACER_IND', label: 'Applies to placer claims' },
  { key: 'SITE_COAL_IND', label: 'Applies to coal' },
  { key: 'SITE_NUMBER_ID', label: 'Site number' },
];

const RESERVE_CLASSES: LegendClass[] = [
  { category: 'closed', label: 'No registration', color: LAND_COLORS.closed, restriction: CLOSED },
  {
    category: 'closed-mineral',
    label: 'No mineral claims',
    color: '#C47A5A',
    restriction: { effect: 'closed', tenureRights: ['mineral'] },
  },
  {
    category: 'closed-placer',
    label: 'No placer claims',
    color: '#A8709A',
    restriction: { effect: 'closed', tenureRights: ['placer'] },
  },
  { category: 'coal', label: 'Coal reserve only', color: '#66708A' },
  {
    category: 'conditional',
    label: 'Conditional or other reserve',
    color: LAND_COLORS.conditional,
    restriction: CONDITIONAL,
  },
];

export const BRITISH_COLUMBIA_LAYERS: LayerDefinition[] = [
  defineLayer({ ...templates.CLAIMS, ...CREDITS.britishColumbiaRegistry }),
  templates.STAKING_GRID,
  defineLayer({ ...templates.EXPIRED_CLAIMS, ...CREDITS.britishColumbiaRegistry }),
  defineLayer({
    id: 'placer-areas',
    name: 'Designated placer areas',
    description: 'The only ground where placer claims can be registered',
    featureLabel: 'Designated placer area',
    group: 'tenure',
    presets: ['staking'],
    symbol: {
      kind: 'area',
      fill: 'outline',
      classes: createSingleClass('Placer claims allowed', '#3D86E0', {
        effect: 'designated',
        tenureRights: ['placer'],
      }),
    },
    fields: SITE_FIELDS,
    ...CREDITS.britishColumbiaRegistry,
  }),
  defineLayer({
    id: 'work-permits',
    name: 'Work permits',
    description: 'Areas permitted under the Mines Act',
    featureLabel: 'Work permit area',
    group: 'tenure',
    minZoom: 5,
    symbol: { kind: 'area', fill: 'outline', classes: NOTICE_CLASSES },
    fields: NOTICE_FIELDS,
    ...CREDITS.britishColumbiaOpen,
  }),
  defineLayer({
    id: 'notices-of-work',
    name: 'Notices of work',
    description: 'Applications to explore or mine',
    featureLabel: 'Notice of work',
    group: 'tenure',
    minZoom: 5,
    symbol: { kind: 'point', shape: 'triangle', classes: NOTICE_CLASSES },
    fields: NOTICE_FIELDS,
    ...CREDITS.britishColumbiaOpen,
  }),

  defineLayer({
    ...templates.OCCURRENCES,
    description: 'MINFILE showings, prospects and deposits, by commodity',
    fields: MINFILE_FIELDS,
    ...CREDITS.britishColumbiaSurvey,
  }),
  defineLayer({
    ...templates.DRILL_HOLES,
    fields: [
      { key: 'DRILL_START_DT', label: 'Started' },
      { key: 'LENGTH', label: 'Length as reported' },
      { key: 'AZIMUTH', label: 'Azimuth', unit: '°' },
      { key: 'DIP', label: 'Dip', unit: '°' },
      { key: 'AR_NUMBER', label: 'Assessment report' },
      { key: 'HOLE_ID', label: 'Database number' },
    ],
    ...CREDITS.britishColumbiaSurvey,
  }),
  defineLayer({
    ...templates.BEDROCK,
    symbol: {
      kind: 'area',
      fill: 'solid',
      classes: [
        ROCK_CLASSES.volcanic,
        ROCK_CLASSES.volcanicSedimentary,
        ROCK_CLASSES.sedimentary,
        ROCK_CLASSES.intrusive,
        ROCK_CLASSES.ultramafic,
        ROCK_CLASSES.metamorphic,
        ROCK_CLASSES.other,
      ],
    },
    fields: [
      { key: 'ROCK_TYPE_DESCRIPTION', label: 'Rock type' },
      { key: 'ORIGINAL_DESCRIPTION', label: 'Description' },
      { key: 'STRATIGRAPHIC_AGE_NAME', label: 'Age' },
      { key: 'MAXIMUM_AGE_VALUE', label: 'Oldest', unit: 'million years' },
      { key: 'MINIMUM_AGE_VALUE', label: 'Youngest', unit: 'million years' },
      { key: 'TERRANE_NAME', label: 'Terrane' },
      { key: 'MORPHOTECTONIC_BELT', label: 'Belt' },
      { key: 'STRATIGRAPHIC_UNIT_CODE', label: 'Map unit' },
      { key: 'AUTHOR_NAMES', label: 'Mapped by' },
    ],
    ...CREDITS.britishColumbiaSurvey,
  }),
  defineLayer({
    ...templates.SURFICIAL,
    description: 'Terrain mapping; covers about half of the province',
    minZoom: 7,
    fields: [
      { key: 'TERRAIN_POLYGON_LBL', label: 'Terrain label' },
      { key: 'PROJECT_NAME', label: 'Mapping project' },
      { key: 'PROJECT_MAP_SCALE', label: 'Map scale' },
    ],
    ...CREDITS.britishColumbiaOpen,
  }),
  defineLayer({
    ...templates.FAULTS,
    fields: [{ key: 'FAULT_TYPE', label: 'Type' }],
    ...CREDITS.britishColumbiaSurvey,
  }),
  defineLayer({ ...templates.ICE_FLOW, ...CREDITS.britishColumbiaSurvey }),
  defineLayer({
    ...templates.WATER,
    fields: [
      { key: 'STREAM_ORDER', label: 'Stream order' },
      { key: 'AREA_HA', label: 'Area', unit: 'ha' },
    ],
    ...CREDITS.britishColumbiaOpen,
  }),

  defineLayer({
    ...templates.GEOCHEMISTRY,
    name: 'Regional geochemistry',
    description: 'Stream and lake sediment samples, ranked by gold',
    fields: [
      ...templates.GEOCHEMISTRY_FIELDS,
      { key: 'COPPER_AAS_PPM', label: 'Copper', unit: 'ppm' },
      { key: 'MATERIAL', label: 'Material' },
      { key: 'STREAM_ORDER', label: 'Stream order' },
      { key: 'MASTER_ID', label: 'Sample number' },
    ],
    ...CREDITS.britishColumbiaSurvey,
  }),

  defineLayer({ ...templates.LIDAR_HILLSHADE, ...CREDITS.naturalResourcesCanada }),

  defineLayer({ ...templates.MINES, fields: MINFILE_FIELDS, ...CREDITS.britishColumbiaSurvey }),
  defineLayer({
    id: 'assessment-reports',
    name: 'Assessment reports',
    description: 'Past exploration work filed in ARIS',
    featureLabel: 'Assessment report',
    group: 'historic',
    minZoom: 5,
    symbol: { kind: 'point', shape: 'square', classes: createSingleClass('Report', '#6F93C9') },
    fields: [
      { key: 'ASSESSMENT_REPORT_TITLE', label: 'Title' },
      { key: 'REPORT_YEAR', label: 'Year' },
      { key: 'OPERATOR_NAMES', label: 'Operator' },
      { key: 'GENERAL_WORK_TYPES', label: 'Work' },
      { key: 'SPECIFIC_WORK_TYPES', label: 'Work in detail' },
      { key: 'AFFIDAVIT_DATE', label: 'Filed' },
      { key: 'ARIS_NUMBER', label: 'Report number' },
    ],
    ...CREDITS.britishColumbiaAccessOnly,
  }),

  defineRestrictionLayer({
    id: 'mineral-reserves',
    name: 'Mineral reserves',
    description: 'Where registration is barred or has conditions',
    featureLabel: 'Mineral reserve',
    classes: RESERVE_CLASSES,
    fields: SITE_FIELDS,
    ...CREDITS.britishColumbiaRegistry,
  }),
  defineRestrictionLayer({
    id: 'crown-grants',
    name: 'Crown-granted claims',
    description: 'A claim over one lacks the minerals that the grant holds',
    featureLabel: 'Crown-granted claim',
    classes: createSingleClass('Crown grant', '#8C7BA8', CONDITIONAL),
    fields: [
      { key: 'DISTRICT_LOT', label: 'District lot' },
      { key: 'LOT_STATUS', label: 'Status' },
      { key: 'MINING_DIVISION', label: 'Mining division' },
    ],
    ...CREDITS.britishColumbiaAccessOnly,
  }),
  defineRestrictionLayer({
    ...templates.PROTECTED_AREAS,
    classes: [
      {
        category: 'park',
        label: 'Park, protected area or ecological reserve',
        color: LAND_COLORS.park,
        restriction: CLOSED,
      },
      { category: 'conservancy', label: 'Conservancy', color: '#3B7A57', restriction: CLOSED },
      {
        category: 'other',
        label: 'Recreation area or other',
        color: LAND_COLORS.otherProtected,
        restriction: CONDITIONAL,
      },
    ],
    fields: [
      { key: 'PROTECTED_LANDS_DESIGNATION', label: 'Designation' },
      { key: 'OFFICIAL_AREA_HA', label: 'Area', unit: 'ha' },
      { key: 'ESTABLISHMENT_DATE', label: 'Established' },
    ],
    ...CREDITS.britishColumbiaOpen,
  }),
  // Separate from `protected-areas`, which would otherwise need permission as a whole.
  defineRestrictionLayer({
    id: 'national-parks',
    name: 'National parks',
    description: 'Closed to staking',
    featureLabel: 'National park',
    classes: createSingleClass('National park', LAND_COLORS.park, CLOSED),
    ...CREDITS.britishColumbiaAccessOnly,
  }),
  defineRestrictionLayer({ ...templates.FIRST_NATION_RESERVES, ...CREDITS.naturalResourcesCanada }),

  ...NATIONAL_LAYERS,
];
