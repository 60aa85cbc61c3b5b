import { boundsSchema, type Bounds } from '@mining-claims/core/geometry/types';
import sharp from 'sharp';
import { createNoise, type Noise } from '../sample-data/noise';
import { toJsonReply, type Answer, type RegistryRequest, type Reply } from './publication';

type Colour = [red: number, green: number, blue: number];

/** Larger images are enlarged from this size, since the fields are smooth. */
const RENDER_SIZE = 256;
/** The customary palette of geophysical grids, from low to high. */
const PALETTE: Colour[] = [
  [38, 60, 190],
  [30, 160, 235],
  [60, 200, 130],
  [190, 225, 60],
  [255, 205, 40],
  [250, 120, 35],
  [230, 40, 60],
  [245, 130, 215],
];

const WMS_ERROR_REPLY: Reply = {
  headers: { 'content-type': 'text/xml' },
  body: '<ServiceExceptionReport version="1.3.0"><ServiceException>Internal error</ServiceException></ServiceExceptionReport>',
};
const EXPORT_ERROR_REPLY = toJsonReply({ error: { code: 500, message: 'Error exporting map' } });

interface Surface {
  /** From −1 to 1, at Web Mercator metres. */
  getHeight: Noise;
  /** Scales a slope per metre to a change in brightness. */
  relief: number;
  getColour(height: number): Colour;
}

function getPaletteColour(height: number): Colour {
  const position = Math.min(Math.max(0.5 + 0.85 * height, 0), 0.999) * (PALETTE.length - 1);
  const [low, high] = PALETTE.slice(Math.floor(position)) as [Colour, Colour];
  const blend = (channel: 0 | 1 | 2): number =>
    low[channel] + (high[channel] - low[channel]) * (position % 1);
  return [blend(0), blend(1), blend(2)];
}

/** Octaves finer than a pixel would only add speckle. */
function countOctaves(featureMetres: number, pixelMetres: number, maxCount: number): number {
  return Math.min(maxCount, Math.max(1, Math.floor(Math.log2(featureMetres / pixelMetres / 3))));
}

function createTerrain(pixelMetres: number): Surface {
  const featureMetres = 4_000;
  const noise = createNoise('terrain', countOctaves(featureMetres, pixelMetres, 8), 0.45);
  return {
    // Stretched from north to south, as ice leaves it.
    getHeight: (x, y) => noise((x + 0.25 * y) / featureMetres, (0.6 * y) / featureMetres),
    relief: 150,
    getColour: () => [185, 185, 185],
  };
}

function createGeophysics(seed: string, pixelMetres: number): Surface {
  const featureMetres = 22_000;
  const noise = createNoise(seed, countOctaves(featureMetres, pixelMetres, 5), 0.55);
  return {
    // Stretched along a north-east strike.
    getHeight: (x, y) => noise((0.4 * x + 0.2 * y) / featureMetres, (y - 0.5 * x) / featureMetres),
    relief: 450,
    getColour: getPaletteColour,
  };
}

/** Lit from the north-west. Each pixel depends only on its position, so tiles join without seams. */
function renderPixels(surface: Surface, [west, south, east, north]: Bounds): Uint8ClampedArray {
  const [stepX, stepY] = [(east - west) / RENDER_SIZE, (north - south) / RENDER_SIZE];
  const getRowHeights = (row: number): number[] =>
    Array.from({ length: RENDER_SIZE + 1 }, (_, column) =>
      surface.getHeight(west + column * stepX, north - row * stepY),
    );
  const pixels = new Uint8ClampedArray(RENDER_SIZE * RENDER_SIZE * 3);
  let heights = getRowHeights(0);
  for (let row = 0; row < RENDER_SIZE; row++) {
    const southernHeights = getRowHeights(row + 1);
    for (let column = 0; column < RENDER_SIZE; column++) {
      const height = heights[column] ?? 0;
      const slope = ((southernHeights[column + 1] ?? 0) - height) / stepX;
      const brightness = 1 + 0.5 * Math.tanh(surface.relief * slope);
      const colour = surface.getColour(height).map((channel) => channel * brightness);
      pixels.set(colour, (row * RENDER_SIZE + column) * 3);
    }
    heights = southernHeights;
  }
  return pixels;
}

async function renderImage(layerName: string, bounds: Bounds, size: number): Promise<Reply> {
  const pixelMetres = (bounds[2] - bounds[0]) / RENDER_SIZE;
  const surface = /hillshade|elevation|lidar/i.test(layerName)
    ? createTerrain(pixelMetres)
    : createGeophysics(layerName, pixelMetres);
  const raw = { width: RENDER_SIZE, height: RENDER_SIZE, channels: 3 } as const;
  const body = await sharp(renderPixels(surface, bounds), { raw }).resize(size).png().toBuffer();
  return { headers: { 'content-type': 'image/png' }, body };
}

/** Answers ArcGIS `export` and `exportImage`, and WMS `GetMap`, for any layer in EPSG:3857. */
export function answerImage({ url, parameters }: RegistryRequest): Answer | null {
  const query = new Map([...parameters].map(([name, value]) => [name.toLowerCase(), value]));
  const isWms = query.get('request') === 'GetMap';
  if (!isWms && !/\/export(Image)?$/.test(url)) return null;
  const errorReply = isWms ? WMS_ERROR_REPLY : EXPORT_ERROR_REPLY;
  const bounds = boundsSchema.safeParse(query.get('bbox')?.split(',').map(Number)).data;
  const size = Number.parseInt(query.get('width') ?? query.get('size') ?? '', 10);
  return {
    sourceIds: [],
    isPage: true,
    errorReply,
    getReply: () =>
      bounds && size > 0 ? renderImage(`${url} ${query.get('layers')}`, bounds, size) : errorReply,
  };
}
