import { formatCoordinate } from '../coordinates/format-coordinate';
import { listPaths } from '../geometry/nearest-point';
import { toLatLon, type LatLon } from '../geometry/types';
import { buildXml } from './build-xml';
import { listCorners } from './geometry';
import type { ExportRow } from './rows';

// GPX 1.1 fixes the order of elements, and the keys of each object below follow it.

function buildPosition({ lat, lon }: LatLon): object {
  return { '@lat': lat.toFixed(7), '@lon': lon.toFixed(7) };
}

function buildWaypoint(row: ExportRow, name: string, point: LatLon): object {
  return {
    ...buildPosition(point),
    time: row.createdAt ?? undefined,
    name,
    cmt: `UTM ${formatCoordinate(point, 'utm')}`,
    desc: row.description || undefined,
  };
}

function buildWaypoints(row: ExportRow): object[] {
  if (!row.hasCorners) return [buildWaypoint(row, row.name, row.point)];
  return listPaths(row.geometry)
    .flatMap(listCorners)
    .map((corner, index) => buildWaypoint(row, `${row.name} C${index + 1}`, toLatLon(corner)));
}

function buildTrack(row: ExportRow): object {
  return {
    name: row.name,
    desc: row.description || undefined,
    trkseg: listPaths(row.geometry).map((path) => ({
      trkpt: path.map(toLatLon).map(buildPosition),
    })),
  };
}

/** Each row is a waypoint, or one for each corner of a claim. Lines and boundaries are also tracks. */
export function buildGpx(rows: ExportRow[], title: string): string {
  return buildXml({
    gpx: {
      '@xmlns': 'http://www.topografix.com/GPX/1/1',
      '@version': '1.1',
      '@creator': 'Mining Claims Map',
      metadata: { name: title },
      wpt: rows.flatMap(buildWaypoints),
      trk: rows
        .filter(({ geometry }) => geometry.type !== 'Point' && geometry.type !== 'MultiPoint')
        .map(buildTrack),
    },
  });
}
