import type { TenureRight } from '../claims/claim';
import { LAYER_PRESETS, type LayerDefinition, type LegendClass } from './layer-definition';

const LAYER_DEFAULTS = {
  isPro: false,
  isVisibleByDefault: false,
  presets: [],
  minZoom: 3,
  maxZoom: 12,
  fields: [],
} satisfies Partial<LayerDefinition>;

type DefaultedKey = keyof typeof LAYER_DEFAULTS;
type LayerInput = Omit<LayerDefinition, DefaultedKey> &
  Partial<Pick<LayerDefinition, DefaultedKey>>;

/** The part of a layer that is the same in every province. */
export type LayerTemplate = Omit<LayerInput, 'publisher' | 'licence'>;

export function defineLayer(layer: LayerInput): LayerDefinition {
  return { ...LAYER_DEFAULTS, ...layer };
}

/** Blank ground reads as open, so closed ground is drawn by default, in every preset and at every zoom. */
export const ALWAYS_DRAWN = {
  isVisibleByDefault: true,
  presets: LAYER_PRESETS,
  minZoom: 0,
} satisfies Partial<LayerDefinition>;

/** Defines a layer of closed or conditional ground. */
export function defineRestrictionLayer({
  classes,
  ...layer
}: Omit<LayerInput, 'group' | 'symbol'> & { classes: LegendClass[] }): LayerDefinition {
  const symbol = { kind: 'area', fill: 'hatch', classes } as const;
  return defineLayer({ ...layer, ...ALWAYS_DRAWN, group: 'land-status', symbol });
}

const STAKEABLE_RIGHTS: readonly TenureRight[] = ['mineral', 'placer'];

type Restriction = NonNullable<LegendClass['restriction']>;

export const CLOSED: Restriction = { effect: 'closed', tenureRights: STAKEABLE_RIGHTS };
export const CONDITIONAL: Restriction = { effect: 'conditional', tenureRights: STAKEABLE_RIGHTS };

/** The category of a layer that has one legend class. */
export const DEFAULT_CATEGORY = 'default';

export function createSingleClass(
  label: string,
  color: string,
  restriction?: Restriction,
): LegendClass[] {
  return [{ category: DEFAULT_CATEGORY, label, color, ...(restriction && { restriction }) }];
}
