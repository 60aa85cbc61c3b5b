import { contours } from 'd3-contour';
import { fromGeojsonVt } from 'vt-pbf';
import { createNoise, type Noise } from '../../../sample-data/noise';

export interface TileAddress {
  z: number;
  x: number;
  y: number;
}

interface TileFeature {
  type: number;
  geometry: number[][][];
  tags: Record<string, string | number>;
}

/** The width of the Web Mercator world. */
const WORLD_METRES = 40_075_017;
const ELEVATION_TILE_SIZE = 128;
const VECTOR_TILE_EXTENT = 4096;
const VECTOR_GRID_SIZE = 96;
/** Samples beyond each tile edge, where the rings of `d3-contour` close out of sight. */
const VECTOR_GRID_MARGIN = 3;
const MVT_LINE = 2;
const MVT_POLYGON = 3;
const MAX_ELEVATION_METRES = 600;
const WOODLAND_LEVEL = 0.05;

const elevationNoise = createNoise('sample elevation', 4, 0.42);
const woodlandNoise = createNoise('sample woodland', 4, 0.5);

/** `x` and `y` are Web Mercator metres from the north-west corner of the world. */
function getElevationMetres(x: number, y: number): number {
  return (MAX_ELEVATION_METRES / 2) * (1 + elevationNoise(x / 14_000, y / 17_000));
}

function getWoodlandLevel(x: number, y: number): number {
  return woodlandNoise(x / 9_000, y / 9_000);
}

/** Samples `field` at the centres of a tile's `size` × `size` cells and of `margin` more on each side. */
function sampleTile(field: Noise, { z, x, y }: TileAddress, size: number, margin = 0): number[] {
  const rowLength = size + 2 * margin;
  const cellMetres = WORLD_METRES / 2 ** z / size;
  return Array.from({ length: rowLength ** 2 }, (_, index) =>
    field(
      (x * size - margin + (index % rowLength) + 0.5) * cellMetres,
      (y * size - margin + Math.floor(index / rowLength) + 0.5) * cellMetres,
    ),
  );
}

/** Returns the rings, in tile coordinates, around the samples that are above `level`. */
function traceRings(samples: number[], level: number): number[][][] {
  const rowLength = VECTOR_GRID_SIZE + 2 * VECTOR_GRID_MARGIN;
  const toTileCoordinate = (gridCoordinate: number): number =>
    Math.round(((gridCoordinate - VECTOR_GRID_MARGIN) * VECTOR_TILE_EXTENT) / VECTOR_GRID_SIZE);
  const { coordinates } = contours().size([rowLength, rowLength]).contour(samples, level);
  return coordinates.flat().map((ring) => ring.map((position) => position.map(toTileCoordinate)));
}

function buildContourFeatures(tile: TileAddress): TileFeature[] {
  const samples = sampleTile(getElevationMetres, tile, VECTOR_GRID_SIZE, VECTOR_GRID_MARGIN);
  const intervalMetres = tile.z < 11 ? 50 : 20;
  return Array.from({ length: MAX_ELEVATION_METRES / intervalMetres }, (_, index) => ({
    type: MVT_LINE,
    geometry: traceRings(samples, index * intervalMetres),
    tags: { ele: index * intervalMetres, index: index % 5 === 0 ? 5 : 1 },
  })).filter(({ geometry }) => geometry.length > 0);
}

/** Returns a tile with the `contour` and `landcover` layers of Mapbox Terrain v2. */
export function renderTerrainTile(tile: TileAddress): ArrayBuffer {
  const samples = sampleTile(getWoodlandLevel, tile, VECTOR_GRID_SIZE, VECTOR_GRID_MARGIN);
  const geometry = traceRings(samples, WOODLAND_LEVEL);
  const layers = {
    contour: { features: buildContourFeatures(tile) },
    landcover: { features: [{ type: MVT_POLYGON, geometry, tags: { class: 'wood' } }] },
  };
  return new Uint8Array(fromGeojsonVt(layers as never, { version: 2 })).buffer;
}

/** Returns a tile in Mapbox's Terrain-RGB encoding: tenths of a metre above −10,000 m, in 24 bits. */
export function renderElevationTile(tile: TileAddress): Promise<ImageBitmap> {
  const image = new ImageData(ELEVATION_TILE_SIZE, ELEVATION_TILE_SIZE);
  const pixels = new DataView(image.data.buffer);
  sampleTile(getElevationMetres, tile, ELEVATION_TILE_SIZE).forEach((metres, index) =>
    pixels.setUint32(4 * index, Math.round(10 * (metres + 10_000)) * 256 + 255),
  );
  return createImageBitmap(image);
}
