import type { Position } from 'geojson';
import type { Geometry } from '../geometry/types';
import { buildXml } from './build-xml';
import { listRowValues, type ExportRow } from './rows';

/** KML colours are alpha, blue, green, red. The default polygon is opaque white, which hides the ground. */
const STYLE = {
  '@id': 'record',
  LineStyle: { color: 'ff00a9f2', width: 2 },
  PolyStyle: { color: '3300a9f2' },
};

function buildPath(positions: Position[]): object {
  return { coordinates: positions.map((position) => position.join(',')).join(' ') };
}

function buildLine(positions: Position[]): object {
  return { tessellate: 1, ...buildPath(positions) };
}

function buildPolygon([outerRing = [], ...holes]: Position[][]): object {
  return {
    tessellate: 1,
    outerBoundaryIs: { LinearRing: buildPath(outerRing) },
    innerBoundaryIs: holes.map((hole) => ({ LinearRing: buildPath(hole) })),
  };
}

function buildGeometry({ type, coordinates }: Geometry): object {
  switch (type) {
    case 'Point':
      return { Point: buildPath([coordinates]) };
    case 'MultiPoint':
      return { MultiGeometry: { Point: coordinates.map((position) => buildPath([position])) } };
    case 'LineString':
      return { LineString: buildLine(coordinates) };
    case 'MultiLineString':
      return { MultiGeometry: { LineString: coordinates.map(buildLine) } };
    case 'Polygon':
      return { Polygon: buildPolygon(coordinates) };
    case 'MultiPolygon':
      return { MultiGeometry: { Polygon: coordinates.map(buildPolygon) } };
  }
}

function buildPlacemark(row: ExportRow): object {
  const values = Object.entries(listRowValues(row)).filter(([, value]) => value !== null);
  return {
    name: row.name,
    description: row.description || undefined,
    styleUrl: `#${STYLE['@id']}`,
    ExtendedData: { Data: values.map(([name, value]) => ({ '@name': name, value })) },
    ...buildGeometry(row.geometry),
  };
}

export function buildKml(rows: ExportRow[], title: string): string {
  return buildXml({
    kml: {
      '@xmlns': 'http://www.opengis.net/kml/2.2',
      Document: { name: title, Style: STYLE, Placemark: rows.map(buildPlacemark) },
    },
  });
}
