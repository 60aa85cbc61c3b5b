import type { TenureRight } from '../claims/claim';

export const LAYER_GROUPS = [
  'tenure',
  'geology',
  'geochemistry',
  'geophysics',
  'historic',
  'land-status',
] as const;
export type LayerGroup = (typeof LAYER_GROUPS)[number];

export const LAYER_PRESETS = ['staking', 'geology', 'field'] as const;
export type LayerPreset = (typeof LAYER_PRESETS)[number];

/** What a layer's features count as in "what is here", the assessment and the targets. */
export const LAYER_ROLES = [
  'occurrences',
  'geochemistry',
  'drill-holes',
  'mines',
  'workings',
  'faults',
  'bedrock',
  'surficial',
] as const;
export type LayerRole = (typeof LAYER_ROLES)[number];

export type PointShape = 'diamond' | 'picks' | 'arrow' | 'circle' | 'square' | 'triangle' | 'ring';

export interface LegendClass {
  /** Matches `FeatureRecord.category`. */
  category: string;
  label: string;
  color: string;
  /** The effect of a feature of this class on staking, and the rights that it applies to. */
  restriction?: {
    effect: 'closed' | 'conditional' | 'designated';
    tenureRights: readonly TenureRight[];
  };
}

export type LayerSymbol =
  /** Rows of the `claims` table: coloured by expiry, or hatched for leases and patents. */
  | { kind: 'tenure' }
  | { kind: 'grid' }
  /** An `arrow` is rotated by the feature's `value`; `isSizedByValue` reads it as a percentile. */
  | { kind: 'point'; shape: PointShape; isSizedByValue?: boolean; classes: LegendClass[] }
  | { kind: 'line'; isDashed: boolean; classes: LegendClass[] }
  /** Lines in an area layer, such as the streams of `water`, take the colour of their class. */
  | { kind: 'area'; fill: 'solid' | 'tint' | 'hatch' | 'outline'; classes: LegendClass[] }
  /** Place names: part of the app's own base map, and absent from the layer list. */
  | { kind: 'labels' }
  /** Points weighted by `importance`. */
  | { kind: 'heatmap' }
  /** Images streamed through the server. `ramp` lists the legend's colours from low to high. */
  | { kind: 'raster'; ramp: string[] }
  /** Drawn from Mapbox's terrain data. The server has no tiles for these. */
  | { kind: 'hillshade' }
  | { kind: 'contours' }
  | { kind: 'terrain' };

export interface FieldDefinition {
  /** A key of `FeatureRecord.attributes`. */
  key: string;
  label: string;
  unit?: string;
}

export interface Licence {
  name: string;
  url: string | null;
  attribution: string;
}

export interface LayerDefinition {
  id: string;
  name: string;
  /** One short line for the layer list. */
  description: string;
  /** What one feature is called, such as `Mineral occurrence`. */
  featureLabel: string;
  group: LayerGroup;
  role?: LayerRole;
  /** Set when each feature is a copy of the feature with the same ID in that layer. */
  copiedFromLayerId?: string;
  isPro: boolean;
  isVisibleByDefault: boolean;
  presets: readonly LayerPreset[];
  symbol: LayerSymbol;
  /** Tiles exist from `minZoom` to `maxZoom`. The map overzooms past `maxZoom`. */
  minZoom: number;
  maxZoom: number;
  /** Labelled attributes in display order. The record lists the others under "All fields". */
  fields: readonly FieldDefinition[];
  publisher: string;
  licence: Licence;
}
