import { findLegendClass, listLegendClasses } from '../layers/catalog';
import type { FieldDefinition, LayerDefinition } from '../layers/layer-definition';
import type { FeatureRecord } from './feature';

export interface LabelledValue {
  label: string;
  value: string;
}

export function getFeatureTitle(
  layer: LayerDefinition,
  feature: Pick<FeatureRecord, 'name'>,
): string {
  return feature.name ?? layer.featureLabel;
}

/** The kind of feature, with its legend class where the layer has several: `Mine · Past producer`. */
export function getFeatureSubtitle(
  layer: LayerDefinition,
  feature: Pick<FeatureRecord, 'category'>,
): string {
  const legendClass = findLegendClass(layer, feature.category);
  if (!legendClass || listLegendClasses(layer).length === 1) return layer.featureLabel;
  const { label } = legendClass;
  const namesKind = label.toLowerCase().includes(layer.featureLabel.toLowerCase());
  return namesKind ? label : `${layer.featureLabel} · ${label}`;
}

/** The commodities, then each of the layer's fields that the feature has, with its unit. */
export function listLabelledValues(
  layer: LayerDefinition,
  { attributes, commodities }: Pick<FeatureRecord, 'attributes' | 'commodities'>,
): LabelledValue[] {
  const values = layer.fields.flatMap((field) => {
    const value = attributes[field.key];
    return value === undefined ? [] : [{ label: field.label, value: appendUnit(value, field) }];
  });
  if (commodities.length === 0) return values;
  const commodityList = commodities.join(', ');
  return [
    { label: 'Commodities', value: commodityList },
    // The main commodities say nothing new when there are no others.
    ...values.filter(({ value }) => value !== commodityList),
  ];
}

/** The attributes for "All fields": those without a label, sorted by the publisher's field name. */
export function listOtherValues(
  layer: LayerDefinition,
  { attributes }: Pick<FeatureRecord, 'attributes'>,
): LabelledValue[] {
  const labelledKeys = new Set(layer.fields.map((field) => field.key));
  return Object.entries(attributes)
    .filter(([key]) => !labelledKeys.has(key))
    .sort(([keyA], [keyB]) => (keyA < keyB ? -1 : 1))
    .map(([key, value]) => ({ label: formatFieldName(key), value }));
}

function appendUnit(value: string, { unit }: FieldDefinition): string {
  // Text such as `Below detection` takes no unit.
  if (unit === undefined || !/\d$/.test(value)) return value;
  return unit === '°' ? `${value}°` : `${value} ${unit}`;
}

/** `HOLE_TYPE` is `Hole type`. */
function formatFieldName(key: string): string {
  const words = key.replaceAll('_', ' ').trim();
  return words.charAt(0) + words.slice(1).toLowerCase();
}
