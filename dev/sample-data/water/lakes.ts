import type { Position } from '@mining-claims/core/geometry/types';
import { contours } from 'd3-contour';
import type { Polygon } from 'geojson';
import { toDistrictPosition, type District } from '../districts';
import { createNoise } from '../noise';
import { WATER_MARGIN_KM } from './rivers';

const SHORE_LEVEL = 0.36;
/** Smaller contours are specks of the sampling grid. */
const MIN_RING_LENGTH = 11;

/** Cuts every corner of a closed ring (Chaikin's algorithm). */
function smoothRing(ring: Position[]): Position[] {
  const positions = ring.slice(1).flatMap(([x2, y2], index): Position[] => {
    const [x1, y1] = ring[index] as Position;
    return [0.25, 0.75].map((t) => [x1 + t * (x2 - x1), y1 + t * (y2 - y1)]);
  });
  return [...positions, ...positions.slice(0, 1)];
}

/** Lakes are where a noise field rises above a level. It falls away beyond the district's margin. */
export function generateLakes(district: District): Polygon[] {
  // Finer and with smaller lakes where screenshots are taken; elsewhere fewer rows import faster.
  const [stepKm, featureKm] = district.isShowcase ? [0.11, 3.6] : [0.3, 6];
  const noise = createNoise(`${district.name} water`, district.isShowcase ? 4 : 3, 0.5);
  const halfLengthKm = district.lengthKm / 2 + WATER_MARGIN_KM;
  const halfWidthKm = district.widthKm / 2 + WATER_MARGIN_KM;
  const columnCount = Math.ceil((2 * halfLengthKm) / stepKm);
  const rowCount = Math.ceil((2 * halfWidthKm) / stepKm);

  const levels = Array.from({ length: columnCount * rowCount }, (_, index) => {
    const alongKm = (index % columnCount) * stepKm - halfLengthKm;
    const acrossKm = Math.floor(index / columnCount) * stepKm - halfWidthKm;
    const radius = Math.hypot(alongKm / halfLengthKm, acrossKm / halfWidthKm);
    return noise((0.75 * alongKm) / featureKm, acrossKm / featureKm) - radius ** 12;
  });

  function toShoreline(ring: Position[]): Position[] {
    return smoothRing(ring).map(([column, row]) =>
      toDistrictPosition(district, column * stepKm - halfLengthKm, row * stepKm - halfWidthKm),
    );
  }
  const { coordinates } = contours().size([columnCount, rowCount]).contour(levels, SHORE_LEVEL);
  return (coordinates as Position[][][])
    .filter(([shore = []]) => shore.length >= MIN_RING_LENGTH)
    .map((rings) => ({ type: 'Polygon', coordinates: rings.map(toShoreline) }));
}
