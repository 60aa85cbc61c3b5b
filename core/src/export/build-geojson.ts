import type { FeatureCollection } from 'geojson';
import { listRowValues, type ExportRow } from './rows';

export function buildGeoJson(rows: ExportRow[]): string {
  const collection: FeatureCollection = {
    type: 'FeatureCollection',
    features: rows.map((row) => ({
      type: 'Feature',
      properties: { name: row.name, description: row.description, ...listRowValues(row) },
      geometry: row.geometry,
    })),
  };
  return JSON.stringify(collection);
}
