import { createPixelGrid, paintPixelCentres, paintTouchedPixels } from './pixel-grid';
import { TILE_MARGIN, type ProjectedArea } from './projected-area';
import type { PlanarPolygon, Point, Tile } from './tile-coordinates';
import { traceRegions } from './trace-regions';

export interface OverviewArea<Properties> extends ProjectedArea {
  /** Areas merge where they share this object, compared by identity. */
  overviewProperties: Properties;
  /** See `Paint.priority`. */
  priority: number;
  /** True paints every pixel that the area touches; false, those whose centres it contains. */
  isAlwaysDrawn: boolean;
}

export interface OverviewRegion<Properties> {
  properties: Properties;
  /** In pixels from the tile's north-west corner. */
  polygons: PlanarPolygon[];
}

export interface OverviewOptions {
  pixelsPerSide: number;
  /** False cuts the regions at the tile's edge, so that those of adjacent tiles do not overlap. */
  hasMargin: boolean;
}

/** Rasterises `areas` and outlines the pixels of equal properties. */
export function buildOverview<Properties>(
  areas: OverviewArea<Properties>[],
  tile: Tile,
  { pixelsPerSide, hasMargin }: OverviewOptions,
): OverviewRegion<Properties>[] {
  const marginPixels = hasMargin ? Math.ceil(pixelsPerSide * TILE_MARGIN) : 0;
  const grid = createPixelGrid({
    scale: pixelsPerSide * 2 ** tile.z,
    left: tile.x * pixelsPerSide - marginPixels,
    top: tile.y * pixelsPerSide - marginPixels,
    width: pixelsPerSide + 2 * marginPixels,
    height: pixelsPerSide + 2 * marginPixels,
  });

  const pixelValues = new Map<Properties, number>();
  for (const area of areas) {
    let value = pixelValues.get(area.overviewProperties);
    if (value === undefined) {
      value = pixelValues.size + 1;
      pixelValues.set(area.overviewProperties, value);
    }
    const paint = { value, priority: area.priority };
    if (area.isAlwaysDrawn) paintTouchedPixels(grid, area, paint);
    else paintPixelCentres(grid, area, paint);
  }

  const polygonsByValue = traceRegions(grid);
  const removeMargin = (ring: Point[]): Point[] =>
    ring.map(([x, y]) => [x - marginPixels, y - marginPixels]);
  return [...pixelValues].flatMap(([properties, value]) => {
    const polygons = polygonsByValue.get(value)?.map((rings) => rings.map(removeMargin));
    return polygons ? [{ properties, polygons }] : [];
  });
}
