import { CREDITS } from './credits';
import { createSingleClass, defineLayer } from './define-layer';
import type { LayerDefinition } from './layer-definition';
import { FOLD_CLASSES, WORKING_CLASSES } from './legend-classes';

/** E. R. Faribault's plans of the gold districts. */
const HISTORIC_SURVEY = {
  group: 'historic',
  isPro: true,
  minZoom: 8,
  maxZoom: 13,
  ...CREDITS.novaScotiaDigitalProduct,
} satisfies Partial<LayerDefinition>;

export const NOVA_SCOTIA_HISTORIC_LAYERS: LayerDefinition[] = [
  defineLayer({
    id: 'abandoned-mines',
    name: 'Abandoned mines',
    description: 'Shafts, adits and pits; many are open and dangerous',
    featureLabel: 'Abandoned mine opening',
    group: 'historic',
    role: 'workings',
    presets: ['field'],
    maxZoom: 14,
    symbol: { kind: 'point', shape: 'triangle', classes: WORKING_CLASSES },
    fields: [
      { key: 'OPENING_TY', label: 'Opening' },
      { key: 'DEGREE_HAZ', label: 'Hazard' },
      { key: 'PROTECTION', label: 'Protection' },
      { key: 'S_LOCATION', label: 'Location' },
      { key: 'SHAFTID', label: 'Opening number' },
    ],
    ...CREDITS.novaScotiaSurvey,
  }),
  defineLayer({
    id: 'historic-mining-areas',
    name: 'Historic mining areas',
    description: 'Former gold, iron and coal districts',
    featureLabel: 'Historic mining area',
    group: 'historic',
    symbol: {
      kind: 'area',
      fill: 'outline',
      classes: [
        { category: 'gold', label: 'Gold district', color: '#B89B1E' },
        { category: 'iron', label: 'Iron district', color: '#A8574E' },
        { category: 'coal', label: 'Coal district', color: '#66708A' },
      ],
    },
    ...CREDITS.novaScotiaDigitalProduct,
  }),
  defineLayer({
    id: 'mine-tailings',
    name: 'Mine tailings',
    description: 'Tailings and waste rock; may hold arsenic and mercury',
    featureLabel: 'Tailings or waste rock',
    group: 'historic',
    minZoom: 8,
    maxZoom: 13,
    symbol: { kind: 'area', fill: 'solid', classes: createSingleClass('Tailings', '#CDA27A') },
    ...CREDITS.novaScotiaDigitalProduct,
  }),
  defineLayer({
    id: 'coal-workings',
    name: 'Coal workings',
    description: 'The extent of underground coal mines',
    featureLabel: 'Coal working',
    group: 'historic',
    minZoom: 5,
    symbol: { kind: 'area', fill: 'tint', classes: createSingleClass('Coal working', '#66708A') },
    fields: [
      { key: 'COAL_AREA', label: 'Coalfield' },
      { key: 'COUNTY', label: 'County' },
    ],
    ...CREDITS.novaScotiaUnstated,
  }),
  defineLayer({
    id: 'historic-shafts',
    name: '1898–1919 survey: shafts',
    description: 'Shafts on the old gold district plans',
    featureLabel: 'Historic shaft',
    role: 'workings',
    symbol: { kind: 'point', shape: 'square', classes: createSingleClass('Shaft', '#A0522D') },
    ...HISTORIC_SURVEY,
  }),
  defineLayer({
    id: 'historic-veins',
    name: '1898–1919 survey: veins',
    description: 'Quartz leads on the old gold district plans',
    featureLabel: 'Historic vein',
    symbol: { kind: 'line', isDashed: false, classes: createSingleClass('Quartz vein', '#E8622C') },
    ...HISTORIC_SURVEY,
  }),
  defineLayer({
    id: 'historic-faults',
    name: '1898–1919 survey: faults',
    description: 'Faults on the old gold district plans',
    featureLabel: 'Historic fault',
    role: 'faults',
    symbol: { kind: 'line', isDashed: true, classes: createSingleClass('Fault', '#4A78B8') },
    ...HISTORIC_SURVEY,
  }),
  defineLayer({
    id: 'historic-anticlines',
    name: '1898–1919 survey: anticlines',
    description: 'Fold axes on the old gold district plans',
    featureLabel: 'Historic fold axis',
    symbol: { kind: 'line', isDashed: true, classes: FOLD_CLASSES },
    ...HISTORIC_SURVEY,
  }),
];
