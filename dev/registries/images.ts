import { boundsSchema, type Bounds } from '@mining-claims/core/geometry/types';
import sharp from 'sharp';
import { createNoise, type Noise } from '../sample-data/noise';
import { toJsonReply, type Answer, type RegistryRequest, type Reply } from './publication';

type Colour = [red: number, green: number, blue: number];

/** Larger images are enlarged from this size, since the fields are smooth. */
const RENDER_SIZE = 256;
const LOT_WIDTH_METRES = 240;
const LOT_DEPTH_METRES = 1_100;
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
  const blendChannel = (channel: 0 | 1 | 2): number =>
    low[channel] + (high[channel] - low[channel]) * (position % 1);
  return [blendChannel(0), blendChannel(1), blendChannel(2)];
}

/** Octaves finer than a pixel would only add speckle. */
function countOctaves(featureMetres: number, pixelMetres: number, maxCount: number): number {
  return Math.min(maxCount, Math.max(1, Math.floor(Math.log2(featureMetres / pixelMetres / 3))));
}

function createTerrain(pixelMetres: number): Surface {
  const featureMetres = 5_000;
  const noise = createNoise('terrain', countOctaves(featureMetres, pixelMetres, 7), 0.4);
  return {
    getHeight(x, y) {
      // Stretched from north to south, as ice leaves it.
      const height = noise((x + 0.25 * y) / featureMetres, (0.6 * y) / featureMetres);
      // Folding at zero cuts valleys, and the lowest ground becomes their flat floor.
      return Math.max(Math.abs(height), 0.04);
    },
    relief: 650,
    getColour: () => [175, 175, 175],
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

/** Rows of lots of uneven width, as outlines on a transparent image. */
function drawParcels([west, south, east, north]: Bounds): Buffer {
  const noise = createNoise('parcels', 1);
  const pixelMetres = (east - west) / RENDER_SIZE;
  const lines: string[] = [];
  const isVisible = pixelMetres < LOT_WIDTH_METRES / 3;
  for (
    let row = Math.floor(south / LOT_DEPTH_METRES);
    isVisible && row * LOT_DEPTH_METRES < north;
    row++
  ) {
    const y = (north - row * LOT_DEPTH_METRES) / pixelMetres;
    lines.push(`M0 ${y}H${RENDER_SIZE}`);
    for (
      let column = Math.floor(west / LOT_WIDTH_METRES);
      column * LOT_WIDTH_METRES < east;
      column++
    ) {
      const x = (column * LOT_WIDTH_METRES - west) / pixelMetres;
      if (noise(column, row) > 0) lines.push(`M${x} ${y}v${-LOT_DEPTH_METRES / pixelMetres}`);
    }
  }
  return Buffer.from(
    `<svg xmlns="http://www.w3.org/2000/svg" width="${RENDER_SIZE}" height="${RENDER_SIZE}"><path d="${lines.join('')}" stroke="#8a6d4b" fill="none"/></svg>`,
  );
}

async function renderImage(layerName: string, bounds: Bounds, size: number): Promise<Reply> {
  const pixelMetres = (bounds[2] - bounds[0]) / RENDER_SIZE;
  const surface = /hillshade|elevation|lidar/i.test(layerName)
    ? createTerrain(pixelMetres)
    : createGeophysics(layerName, pixelMetres);
  const raw = { width: RENDER_SIZE, height: RENDER_SIZE, channels: 3 } as const;
  const image = layerName.includes('NSPRD')
    ? sharp(drawParcels(bounds))
    : sharp(renderPixels(surface, bounds), { raw });
  const body = await image.resize(size).png().toBuffer();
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
