import type { FeatureRecord } from '../features/feature';
import { getFeatureTitle } from '../features/feature-display';
import { getBoundsCentre, getPointBounds } from '../geometry/bounds';
import { formatCompassPoint, measureCourse } from '../geometry/geodesy';
import type { Bounds, LatLon } from '../geometry/types';
import type { LayerDefinition } from '../layers/layer-definition';
import { formatCount, formatNumber } from '../text/format-number';
import type { IndexedEntry } from './search-entry';
import {
  HOLDERS_LAYER_ID,
  isSampleLayer,
  PLACE_NAMES_LAYER_ID,
  SETTLEMENTS_LAYER_ID,
} from './search-layers';

/** A town of the bundled gazetteer. */
export interface Settlement extends LatLon {
  id: string;
  name: string;
  district: string | null;
}

export interface FeatureSummary extends Pick<
  FeatureRecord,
  'id' | 'name' | 'category' | 'commodities' | 'importance' | 'recordUrl' | 'attributes'
> {
  bounds: Bounds;
}

const SETTLEMENT_WEIGHT = 90;
const HOLDER_WEIGHT = 75;
export const CLAIM_WEIGHT = 70;
/** Nearer than this to a town, a feature is described without a distance. */
const SAME_TOWN_METRES = 1500;

export function joinDetails(details: (string | null | undefined)[]): string | null {
  return details.filter(Boolean).join(' · ') || null;
}

function getFeatureWeight(layer: LayerDefinition, importance: number): number {
  if (isSampleLayer(layer)) return Math.round(20 * importance);
  if (layer.id === PLACE_NAMES_LAYER_ID) return Math.round(45 + 45 * importance);
  if (layer.role === 'mines') return Math.round(70 + 15 * importance);
  if (layer.role === 'occurrences') return Math.round(45 + 25 * importance);
  return Math.round(25 + 15 * importance);
}

/** Returns text such as `12 km north of Timmins`. Null for the town itself, or without `settlements`. */
function describeLocality(
  { name, bounds }: FeatureSummary,
  settlements: Settlement[],
): string | null {
  const point = getBoundsCentre(bounds);
  const lonScale = Math.cos((point.lat * Math.PI) / 180);
  let nearestSettlement: Settlement | undefined;
  let nearestSquaredDistance = Infinity;
  for (const settlement of settlements) {
    const squaredDistance =
      ((settlement.lon - point.lon) * lonScale) ** 2 + (settlement.lat - point.lat) ** 2;
    if (squaredDistance >= nearestSquaredDistance) continue;
    nearestSettlement = settlement;
    nearestSquaredDistance = squaredDistance;
  }
  if (!nearestSettlement || nearestSettlement.name === name) return null;
  const { distanceMetres, bearingDegrees } = measureCourse(nearestSettlement, point);
  if (distanceMetres < SAME_TOWN_METRES) return `near ${nearestSettlement.name}`;
  return `${formatNumber(distanceMetres / 1000)} km ${formatCompassPoint(bearingDegrees)} of ${nearestSettlement.name}`;
}

/** True when the publisher's identifier is one that people cite, such as a MINFILE number. */
function hasCitedId(layer: LayerDefinition, { recordUrl }: FeatureSummary): boolean {
  return layer.role === 'occurrences' || layer.role === 'mines' || recordUrl !== null;
}

export function isFeatureIndexed(layer: LayerDefinition, feature: FeatureSummary): boolean {
  return feature.name !== null || hasCitedId(layer, feature);
}

export function createFeatureEntry(
  layer: LayerDefinition,
  feature: FeatureSummary,
  settlements: Settlement[],
): IndexedEntry {
  const { id, category, commodities, bounds } = feature;
  const placeValues = layer.id === PLACE_NAMES_LAYER_ID ? feature.attributes : {};
  return {
    layerId: layer.id,
    id,
    name: getFeatureTitle(layer, feature),
    category,
    commodities,
    detail: joinDetails([
      placeValues['GENERIC TERM'],
      placeValues.LOCATION,
      isSampleLayer(layer) ? null : describeLocality(feature, settlements),
    ]),
    weight: getFeatureWeight(layer, feature.importance),
    bounds,
    aliases: hasCitedId(layer, feature) ? [id] : [],
    context: placeValues.LOCATION ?? '',
  };
}

export function createSettlementEntry(settlement: Settlement): IndexedEntry {
  return {
    layerId: SETTLEMENTS_LAYER_ID,
    id: settlement.id,
    name: settlement.name,
    category: 'settlement',
    commodities: [],
    detail: joinDetails(['Community', settlement.district]),
    weight: SETTLEMENT_WEIGHT,
    bounds: getPointBounds(settlement),
    aliases: [],
    context: settlement.district ?? '',
  };
}

export function createHolderEntry(holder: {
  name: string;
  titleCount: number;
  bounds: Bounds;
}): IndexedEntry {
  return {
    layerId: HOLDERS_LAYER_ID,
    id: holder.name,
    name: holder.name,
    category: '',
    commodities: [],
    detail: joinDetails(['Holder', formatCount(holder.titleCount, 'title')]),
    weight: HOLDER_WEIGHT + Math.round(Math.log10(holder.titleCount)),
    bounds: holder.bounds,
    aliases: [],
    context: '',
  };
}

/** A title with a plain number and no name is found by its key, and needs no entry. */
export const PLAIN_TENURE_ID_PATTERN = '^[1-9][0-9A-Z]*$';

export function createClaimEntry(
  layerId: string,
  { tenureId, name, bounds }: { tenureId: string; name: string | null; bounds: Bounds },
): IndexedEntry {
  return {
    layerId,
    id: tenureId,
    name: name ?? tenureId,
    category: '',
    commodities: [],
    detail: null,
    weight: CLAIM_WEIGHT,
    bounds,
    aliases: new RegExp(PLAIN_TENURE_ID_PATTERN).test(tenureId)
      ? []
      : [tenureId, tenureId.replace(/^[^1-9]+/, '')],
    context: '',
  };
}
