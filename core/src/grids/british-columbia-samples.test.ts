import { readFileSync } from 'node:fs';
import path from 'node:path';
import { describe, expect, test } from 'vitest';
import { measureCourse } from '../geometry/geodesy';
import { listPolygons, toLatLon } from '../geometry/types';
import { britishColumbiaGrid as grid } from './british-columbia-grid';
import { listCoveredCellKeys } from './covered-cells';
import { fromGridPosition, measureCellsHectares, toGridPosition } from './staking-grid';

function readCellClaims() {
  const filePath = path.join(process.env.SAMPLES_DIRECTORY, 'bc/claims.geojson');
  const { features } = JSON.parse(readFileSync(filePath, 'utf8'));
  return features.filter((claim) => claim.properties.TENURE_NUMBER_ID >= 500_000);
}

function measureMetresToCorner(vertex) {
  const corner = fromGridPosition(grid, toGridPosition(grid, vertex).map(Math.round));
  return measureCourse(toLatLon(vertex), toLatLon(corner)).distanceMetres;
}

describe.runIf(process.env.SAMPLES_DIRECTORY)('real British Columbia cell claims', () => {
  test('have a median distance from vertex to cell corner under 1 m', () => {
    const distances = readCellClaims()
      .flatMap((claim) => listPolygons(claim.geometry).flat(2))
      .map(measureMetresToCorner)
      .sort((a, b) => a - b);

    expect(distances[Math.floor(distances.length / 2)]).toBeLessThan(1);
  });

  test('cover cells that add up to their registered area', () => {
    const claims = readCellClaims();

    const matchingClaims = claims.filter(({ geometry, properties }) => {
      const cellKeys = listCoveredCellKeys(grid, { geometry, isLegacy: false });
      return (
        Math.abs(measureCellsHectares(grid, cellKeys) / properties.AREA_IN_HECTARES - 1) < 0.005
      );
    });

    expect(matchingClaims.length / claims.length).toBeGreaterThan(0.99);
  });
});
