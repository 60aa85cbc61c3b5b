import type { Geometry, Position } from '@mining-claims/core/geometry/types';
import type { SourceRow } from './source-definition';

/** Converts a position of the source's coordinate system to WGS 84. */
export type Projection = (position: Position) => Position;

/** The number of array levels around a position, by geometry type. */
const NESTING_DEPTHS = new Map<unknown, number>([
  ['Point', 0],
  ['MultiPoint', 1],
  ['LineString', 1],
  ['MultiLineString', 2],
  ['Polygon', 2],
  ['MultiPolygon', 3],
]);

export function isRecord(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

export function toFieldName(name: string): string {
  return name.trim().toUpperCase();
}

function toAttributeValue(value: unknown): SourceRow['attributes'][string] {
  if (value === null || value === undefined) return null;
  // PostgreSQL text cannot hold NUL, with which some DBF writers pad their fields.
  if (typeof value === 'string')
    return (value.includes('\0') ? value.replaceAll('\0', '') : value).trim() || null;
  if (typeof value === 'number') return Number.isFinite(value) ? value : null;
  if (typeof value === 'boolean') return value;
  return value instanceof ArrayBuffer || value instanceof Uint8Array ? null : JSON.stringify(value);
}

function toPosition(value: unknown[], project?: Projection): Position | null {
  const [x, y] = value;
  if (!Number.isFinite(x) || !Number.isFinite(y)) return null;
  const planarPosition = (value.length === 2 ? value : [x, y]) as Position;
  const position = project ? project(planarPosition) : planarPosition;
  return Math.abs(position[0]) <= 180 && Math.abs(position[1]) <= 90 ? position : null;
}

function toCoordinates(value: unknown, depth: number, project?: Projection): unknown[] | null {
  if (!Array.isArray(value) || value.length === 0) return null;
  if (depth === 0) return toPosition(value, project);
  const children = value.map((child) => toCoordinates(child, depth - 1, project));
  return children.includes(null) ? null : children;
}

/** Drops Z and M. Returns null for an empty, malformed or out-of-range GeoJSON geometry. */
export function toGeometry(value: unknown, project?: Projection): Geometry | null {
  if (!isRecord(value)) return null;
  const depth = NESTING_DEPTHS.get(value.type);
  if (depth === undefined) return null;
  const coordinates = toCoordinates(value.coordinates, depth, project);
  return coordinates && ({ type: value.type, coordinates } as Geometry);
}

/** Converts the `properties` and `geometry` of a GeoJSON feature. */
export type RowConverter = (properties: unknown, geometry: unknown) => SourceRow;

export function createRowConverter(project?: Projection): RowConverter {
  // Every row repeats the same names, and converting each again dominated the time of a large file.
  const fieldNames = new Map<string, string>();
  return (properties, geometry) => {
    const attributes: SourceRow['attributes'] = {};
    if (isRecord(properties)) {
      for (const name in properties) {
        let fieldName = fieldNames.get(name);
        if (fieldName === undefined) fieldNames.set(name, (fieldName = toFieldName(name)));
        attributes[fieldName] = toAttributeValue(properties[name]);
      }
    }
    return { attributes, geometry: toGeometry(geometry, project) };
  };
}

export function convertFeatures(features: unknown[], convertRow: RowConverter): SourceRow[] {
  return features.map((feature) =>
    isRecord(feature) ? convertRow(feature.properties, feature.geometry) : convertRow(null, null),
  );
}
