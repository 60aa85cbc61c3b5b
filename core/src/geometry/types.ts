import type * as GeoJSON from 'geojson';
import { z } from 'zod';

/** Degrees in WGS 84, which this project treats as equal to NAD83. */
export const latLonSchema = z.object({
  lat: z.number().min(-90).max(90),
  lon: z.number().min(-180).max(180),
});
export type LatLon = z.infer<typeof latLonSchema>;

/** The GeoJSON coordinate order. */
export type Position = [lon: number, lat: number];

export const boundsSchema = z.tuple([z.number(), z.number(), z.number(), z.number()]);
export type Bounds = [west: number, south: number, east: number, north: number];

export type AreaGeometry = GeoJSON.Polygon | GeoJSON.MultiPolygon;
export type Geometry = Exclude<GeoJSON.Geometry, GeoJSON.GeometryCollection>;

const positionSchema = z.array(z.number());
const lineSchema = z.array(positionSchema);
const polygonSchema = z.object({ type: z.literal('Polygon'), coordinates: z.array(lineSchema) });
const multiPolygonSchema = z.object({
  type: z.literal('MultiPolygon'),
  coordinates: z.array(z.array(lineSchema)),
});

export const areaGeometrySchema = z.discriminatedUnion('type', [polygonSchema, multiPolygonSchema]);

export const geometrySchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('Point'), coordinates: positionSchema }),
  z.object({ type: z.literal('MultiPoint'), coordinates: lineSchema }),
  z.object({ type: z.literal('LineString'), coordinates: lineSchema }),
  z.object({ type: z.literal('MultiLineString'), coordinates: z.array(lineSchema) }),
  polygonSchema,
  multiPolygonSchema,
]);

export function toPosition({ lat, lon }: LatLon): Position {
  return [lon, lat];
}

export function toLatLon(position: GeoJSON.Position): LatLon {
  const [lon, lat] = position as Position;
  return { lat, lon };
}

export function isAreaGeometry(geometry: Geometry): geometry is AreaGeometry {
  return geometry.type === 'Polygon' || geometry.type === 'MultiPolygon';
}

/** Returns each polygon of `geometry` as its rings: the outer ring, then the holes. */
export function listPolygons(geometry: AreaGeometry): Position[][][] {
  return (
    geometry.type === 'Polygon' ? [geometry.coordinates] : geometry.coordinates
  ) as Position[][][];
}
