import { expandBounds } from '@mining-claims/core/geometry/bounds';
import { PROVINCES } from '@mining-claims/core/provinces/provinces';
import { clipOuterRing, NORTH_AMERICA_50M, readPolygons, writeRoundedJson } from './natural-earth';

const MARGIN_METRES = 20_000;

/** Writes, for each province, the land of the other jurisdictions within its bounds. */
export async function generateNeighbourOutlines(outputPath: string): Promise<void> {
  const outlines = Object.values(PROVINCES).map(({ code, bounds }) => {
    const rings = readPolygons(NORTH_AMERICA_50M, 'subunits', code).map((polygon) =>
      clipOuterRing(polygon, expandBounds(bounds, MARGIN_METRES)),
    );
    return [
      code,
      {
        type: 'MultiPolygon',
        coordinates: rings.filter((ring) => ring.length > 0).map((ring) => [ring]),
      },
    ];
  });
  await writeRoundedJson(outputPath, Object.fromEntries(outlines));
}
