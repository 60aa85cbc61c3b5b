import { CREDITS } from './credits';
import { ALWAYS_DRAWN, createSingleClass, defineLayer } from './define-layer';
import type { LayerDefinition } from './layer-definition';

const MAPBOX_TERRAIN = {
  group: 'geophysics',
  isPro: true,
  minZoom: 0,
  maxZoom: 14,
  ...CREDITS.mapbox,
} satisfies Partial<LayerDefinition>;

/** Layers with one source for all provinces. */
export const NATIONAL_LAYERS: LayerDefinition[] = [
  defineLayer({
    id: 'lidar-coverage',
    name: 'LiDAR coverage',
    description: 'Outlines of the areas that have been flown',
    featureLabel: 'LiDAR project',
    group: 'geophysics',
    isPro: true,
    maxZoom: 10,
    symbol: { kind: 'area', fill: 'outline', classes: createSingleClass('LiDAR flown', '#5B8DD9') },
    fields: [{ key: 'DATETIME', label: 'Flown' }],
    ...CREDITS.naturalResourcesCanada,
  }),
  defineLayer({
    id: 'terrain-hillshade',
    name: 'Terrain hillshade',
    description: 'Shaded relief for the whole province',
    featureLabel: 'Terrain hillshade',
    presets: ['geology', 'field'],
    symbol: { kind: 'hillshade' },
    ...MAPBOX_TERRAIN,
  }),
  defineLayer({
    id: 'contours',
    name: 'Contours',
    description: 'Elevation in metres',
    featureLabel: 'Contour',
    presets: ['field'],
    symbol: { kind: 'contours' },
    ...MAPBOX_TERRAIN,
    minZoom: 9,
    maxZoom: 15,
  }),
  defineLayer({
    id: 'terrain-3d',
    name: '3D terrain',
    description: 'Tilt the map to see the lie of the land',
    featureLabel: '3D terrain',
    symbol: { kind: 'terrain' },
    ...MAPBOX_TERRAIN,
  }),
  defineLayer({
    id: 'place-names',
    name: 'Place names',
    description: 'Towns, lakes, creeks and hills',
    featureLabel: 'Place',
    group: 'land-status',
    symbol: { kind: 'labels' },
    ...ALWAYS_DRAWN,
    minZoom: 3,
    fields: [
      { key: 'GENERIC TERM', label: 'Type' },
      { key: 'LOCATION', label: 'County or district' },
      { key: 'DECISION DATE', label: 'Name approved' },
      { key: 'CGNDB ID', label: 'Gazetteer ID' },
    ],
    ...CREDITS.naturalResourcesCanada,
  }),
];
