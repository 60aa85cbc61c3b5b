import { toBoundsPolygon } from '@mining-claims/core/geometry/bounds';
import type { SourceRow } from '@mining-claims/server/sources/source-definition';
import type { Polygon } from 'geojson';

export async function collectRows(contents: { rows: AsyncIterable<SourceRow> }) {
  const rows: SourceRow[] = [];
  for await (const row of contents.rows) rows.push(row);
  return rows;
}

/** The ring is counter-clockwise. */
export function createSquare(west: number, south: number, size: number): Polygon {
  return toBoundsPolygon([west, south, west + size, south + size]);
}
