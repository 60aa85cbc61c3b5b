import type { FlatPath } from '@mining-claims/core/tiles/flat-path';
import Pbf from 'pbf';

// The enumerations and field numbers of the Mapbox Vector Tile specification, version 2.1.
export const GEOMETRY_TYPE = { point: 1, line: 2, polygon: 3 } as const;
const COMMAND = { moveTo: 1, lineTo: 2, closePath: 7 };
const TILE_FIELD = { layers: 3 };
const LAYER_FIELD = { name: 1, features: 2, keys: 3, values: 4, extent: 5, version: 15 };
const FEATURE_FIELD = { tags: 2, type: 3, geometry: 4 };
const VALUE_FIELD = { string: 1, double: 3, signedInteger: 6 };

type TagValue = string | number;

export interface TileFeature {
  type: (typeof GEOMETRY_TYPE)[keyof typeof GEOMETRY_TYPE];
  /** In tile units: one path of one point, or lines, or closed rings. */
  geometry: FlatPath[];
  /** Strings and numbers. A null or undefined tag is left out. */
  tags: object;
}

function addToTable<Entry>(table: Map<Entry, number>, entry: Entry): number {
  const index = table.get(entry) ?? table.size;
  if (index === table.size) table.set(entry, index);
  return index;
}

function writeCommand(pbf: Pbf, command: number, count: number): void {
  pbf.writeVarint(8 * count + command);
}

function writeGeometry({ type, geometry }: TileFeature, pbf: Pbf): void {
  const isPolygon = type === GEOMETRY_TYPE.polygon;
  let cursorX = 0;
  let cursorY = 0;
  for (const path of geometry) {
    // `closePath` stands for the last point of a ring.
    const pointCount = path.length / 2 - (isPolygon ? 1 : 0);
    for (let index = 0; index < pointCount; index++) {
      if (index === 0) writeCommand(pbf, COMMAND.moveTo, 1);
      if (index === 1) writeCommand(pbf, COMMAND.lineTo, pointCount - 1);
      const x = path[2 * index] as number;
      const y = path[2 * index + 1] as number;
      pbf.writeSVarint(x - cursorX);
      pbf.writeSVarint(y - cursorY);
      cursorX = x;
      cursorY = y;
    }
    if (isPolygon) writeCommand(pbf, COMMAND.closePath, 1);
  }
}

function writeValue(value: TagValue, pbf: Pbf): void {
  if (typeof value === 'string') pbf.writeStringField(VALUE_FIELD.string, value);
  else if (Number.isSafeInteger(value)) pbf.writeSVarintField(VALUE_FIELD.signedInteger, value);
  else pbf.writeDoubleField(VALUE_FIELD.double, value);
}

/**
 * Returns an uncompressed vector tile with one layer. It does the job of vt-pbf without that
 * library's object for each vertex and string for each tag, which dominate a tenure build.
 */
export function writeVectorTile(name: string, extent: number, features: TileFeature[]): Uint8Array {
  const keys = new Map<string, number>();
  const values = new Map<TagValue, number>();
  const pbf = new Pbf();

  function writeTags(tags: Record<string, TagValue | null | undefined>): void {
    for (const key in tags) {
      const value = tags[key];
      if (value === null || value === undefined) continue;
      pbf.writeVarint(addToTable(keys, key));
      pbf.writeVarint(addToTable(values, value));
    }
  }

  function writeFeature(feature: TileFeature): void {
    pbf.writeMessage(FEATURE_FIELD.tags, writeTags, feature.tags as Record<string, TagValue>);
    pbf.writeVarintField(FEATURE_FIELD.type, feature.type);
    pbf.writeMessage(FEATURE_FIELD.geometry, writeGeometry, feature);
  }

  function writeLayer(): void {
    pbf.writeVarintField(LAYER_FIELD.version, 2);
    pbf.writeStringField(LAYER_FIELD.name, name);
    pbf.writeVarintField(LAYER_FIELD.extent, extent);
    for (const feature of features) pbf.writeMessage(LAYER_FIELD.features, writeFeature, feature);
    for (const key of keys.keys()) pbf.writeStringField(LAYER_FIELD.keys, key);
    for (const value of values.keys()) pbf.writeMessage(LAYER_FIELD.values, writeValue, value);
  }

  pbf.writeMessage(TILE_FIELD.layers, writeLayer, null);
  return pbf.finish();
}
