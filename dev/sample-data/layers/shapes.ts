import type { Geometry, Position } from '@mining-claims/core/geometry/types';
import type { ProvinceCode } from '@mining-claims/core/provinces/province-config';
import type { SourceRow } from '@mining-claims/server/sources/source-definition';
import { toDistrictPosition } from '../districts';
import { createRandom, type Random } from '../random';
import { listDistrictModels, type DistrictModel, type LocalPoint } from './district-model';
import { isOnLand } from './land';

export type Attributes = SourceRow['attributes'];
export type RowGenerator = (province: ProvinceCode) => SourceRow[];

/** What a generator draws one district with. Each `add` method ignores a shape that is not on land. */
export interface DistrictCanvas {
  model: DistrictModel;
  random: Random;
  /** Returns a number that no other row of the source has. */
  getNextNumber(): number;
  addPoint(point: LocalPoint, attributes: Attributes): void;
  addLine(points: LocalPoint[], attributes: Attributes): void;
  addArea(ring: LocalPoint[], attributes: Attributes): void;
}

const BLOB_VERTEX_COUNT = 28;

/** Returns a generator that calls `draw` for each district of a province. */
export function drawDistricts(seed: string, draw: (canvas: DistrictCanvas) => void): RowGenerator {
  return (province) => {
    const rows: SourceRow[] = [];
    let lastNumber = 0;
    for (const model of listDistrictModels(province)) {
      const locatePoint = (point: LocalPoint): Position =>
        toDistrictPosition(model.district, ...point);
      const addRow = (positions: Position[], geometry: Geometry, attributes: Attributes): void => {
        if (positions.every((position) => isOnLand(province, position)))
          rows.push({ attributes, geometry });
      };
      draw({
        model,
        random: createRandom(`${seed} ${model.district.name}`),
        getNextNumber: () => ++lastNumber,
        addPoint(point, attributes) {
          const position = locatePoint(point);
          addRow([position], { type: 'Point', coordinates: position }, attributes);
        },
        addLine(points, attributes) {
          const positions = points
            .map(locatePoint)
            .filter((position) => isOnLand(province, position));
          if (positions.length > 1)
            rows.push({ attributes, geometry: { type: 'LineString', coordinates: positions } });
        },
        addArea(ring, attributes) {
          const positions = [...ring, ...ring.slice(0, 1)].map(locatePoint);
          addRow(positions, { type: 'Polygon', coordinates: [positions] }, attributes);
        },
      });
    }
    return rows;
  };
}

export function repeatTimes(count: number, run: (index: number) => void): void {
  for (let index = 0; index < count; index++) run(index);
}

/** Returns a point near `centre`, spread `spreadKm` along the trend and half of that across it. */
export function scatterPoint(random: Random, centre: LocalPoint, spreadKm: number): LocalPoint {
  return [centre[0] + random.getGaussian(spreadKm), centre[1] + random.getGaussian(spreadKm / 2)];
}

/** Returns a point at `radius` times the district's ellipse, `turns` of a full turn around it. */
export function getEllipsePoint(
  { district }: DistrictModel,
  radius: number,
  turns: number,
): LocalPoint {
  return [
    (district.lengthKm / 2) * radius * Math.cos(2 * Math.PI * turns),
    (district.widthKm / 2) * radius * Math.sin(2 * Math.PI * turns),
  ];
}

/** Returns a point drawn evenly from within `maxRadius` times the district's ellipse. */
export function pickPoint({ model, random }: DistrictCanvas, maxRadius = 1): LocalPoint {
  return getEllipsePoint(model, maxRadius * Math.sqrt(random.getNumber()), random.getNumber());
}

/** Samples `getPoint` about every `stepKm` from `startKm` to `endKm`. */
export function traceLine(
  startKm: number,
  endKm: number,
  stepKm: number,
  getPoint: (distanceKm: number) => LocalPoint,
): LocalPoint[] {
  const stepCount = Math.max(1, Math.round((endKm - startKm) / stepKm));
  return Array.from({ length: stepCount + 1 }, (_, index) =>
    getPoint(startKm + ((endKm - startKm) * index) / stepCount),
  );
}

/** An irregular, rounded outline. */
export function createBlob(
  { noise }: DistrictModel,
  [alongKm, acrossKm]: LocalPoint,
  radiusKm: number,
): LocalPoint[] {
  return Array.from({ length: BLOB_VERTEX_COUNT }, (_, index) => {
    const angle = (-2 * Math.PI * index) / BLOB_VERTEX_COUNT;
    const [x, y] = [Math.cos(angle), Math.sin(angle)];
    const reachKm = radiusKm * (1 + 0.4 * noise(alongKm + 0.6 * x, acrossKm + 0.6 * y));
    return [alongKm + 1.3 * reachKm * x, acrossKm + reachKm * y];
  });
}

/** A surveyed lot, whose sides run north and east whatever the district's trend. */
export function createLot(
  { district }: DistrictModel,
  [alongKm, acrossKm]: LocalPoint,
  widthKm: number,
  heightKm: number,
): LocalPoint[] {
  const radians = (district.trendDegrees * Math.PI) / 180;
  const corners = [
    [-1, -1],
    [1, -1],
    [1, 1],
    [-1, 1],
  ] as const;
  return corners.map(([x, y]) => {
    const [eastKm, northKm] = [(x * widthKm) / 2, (y * heightKm) / 2];
    return [
      alongKm + eastKm * Math.sin(radians) + northKm * Math.cos(radians),
      acrossKm + eastKm * Math.cos(radians) - northKm * Math.sin(radians),
    ];
  });
}

export function pickCompany(random: Random): string {
  return `Sample ${random.pickItem(['Gold', 'Minerals', 'Exploration', 'Resources', 'Mines'])} Ltd.`;
}

/** Returns a date from `firstYear` to `lastYear`, as `YYYY-MM-DD`. */
export function pickDate(random: Random, firstYear: number, lastYear: number): string {
  return `${random.getInteger(firstYear, lastYear)}-0${random.getInteger(3, 9)}-${random.getInteger(10, 28)}`;
}
