import { mkdir, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import {
  buildSymbolPaths,
  CLOSED_TENURE_COLOR,
  getImageName,
  HATCH_PATH,
  HATCH_SIZE,
  SYMBOL_SIZE,
} from '@mining-claims/app/src/layers/symbol-shapes';
import { listLayers } from '@mining-claims/core/layers/catalog';
import type { LayerDefinition, PointShape } from '@mining-claims/core/layers/layer-definition';
import { PROVINCE_CODES } from '@mining-claims/core/provinces/province-config';
import sharp from 'sharp';

const PIXEL_RATIO = 3;

type ImageShape = PointShape | 'hatch';

function listImages({ symbol }: LayerDefinition): [ImageShape, string][] {
  if (symbol.kind === 'tenure') return [['hatch', CLOSED_TENURE_COLOR]];
  if (symbol.kind === 'area' && symbol.fill === 'hatch')
    return symbol.classes.map(({ color }) => ['hatch', color]);
  if (symbol.kind !== 'point') return [];
  const shapes: PointShape[] = symbol.shape === 'arrow' ? ['arrow', 'ring'] : [symbol.shape];
  return shapes.flatMap((shape) =>
    symbol.classes.map(({ color }): [ImageShape, string] => [shape, color]),
  );
}

function buildSvg(shape: ImageShape, color: string): string {
  const size = shape === 'hatch' ? HATCH_SIZE : SYMBOL_SIZE;
  const paths =
    shape === 'hatch'
      ? [{ d: HATCH_PATH, fill: 'none', stroke: `${color}B3`, strokeWidth: 1 }]
      : buildSymbolPaths(shape, color);
  const elements = paths.map(
    ({ d, fill, stroke, strokeWidth }) =>
      `<path d="${d}" fill="${fill}" stroke="${stroke}" stroke-width="${strokeWidth}"/>`,
  );
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${size * PIXEL_RATIO}" height="${size * PIXEL_RATIO}" viewBox="0 0 ${size} ${size}" stroke-linecap="round" stroke-linejoin="round">${elements.join('')}</svg>`;
}

/** Renders one PNG for each shape and colour in the catalog, and the module that lists them. */
export async function generateMapImages(assetDirectory: string): Promise<void> {
  const outputDirectory = path.join(assetDirectory, 'map-images');
  await rm(outputDirectory, { recursive: true, force: true });
  await mkdir(outputDirectory, { recursive: true });
  const images = PROVINCE_CODES.flatMap(listLayers).flatMap(listImages);
  const svgsByName = new Map(
    images.map(([shape, color]) => [getImageName(shape, color), buildSvg(shape, color)]),
  );
  for (const [name, svg] of svgsByName)
    await sharp(Buffer.from(svg)).toFile(path.join(outputDirectory, `${name}.png`));

  const entries = [...svgsByName.keys()]
    .sort()
    .map((name) => `  '${name}': require('./${name}.png'),\n`);
  await writeFile(
    path.join(outputDirectory, 'index.ts'),
    `// Written by \`npm run assets\`.\nexport const MAP_IMAGES: Record<string, number> = {\n${entries.join('')}};\n`,
  );
}
