import type { CalendarDate } from '../time/calendar-date';
import { buildCsv } from './build-csv';
import { buildGeoJson } from './build-geojson';
import { buildGpx } from './build-gpx';
import { buildKml } from './build-kml';
import { normalizeGeometry } from './geometry';
import type { ExportRow } from './rows';

/** Each is also its file extension. */
export const EXPORT_FORMATS = ['kml', 'gpx', 'geojson', 'csv'] as const;
export type ExportFormat = (typeof EXPORT_FORMATS)[number];

const WRITERS: Record<
  ExportFormat,
  { mimeType: string; build(rows: ExportRow[], title: string): string }
> = {
  kml: { mimeType: 'application/vnd.google-earth.kml+xml', build: buildKml },
  gpx: { mimeType: 'application/gpx+xml', build: buildGpx },
  geojson: { mimeType: 'application/geo+json', build: buildGeoJson },
  csv: { mimeType: 'text/csv', build: buildCsv },
};

const MAX_FILE_STEM_LENGTH = 60;

export interface ExportFile {
  fileName: string;
  mimeType: string;
  content: string;
}

/** `Rivière / "A"` becomes `riviere-a`. */
function toFileStem(title: string): string {
  const words = title
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .match(/[a-z0-9]+/g);
  return words?.join('-').slice(0, MAX_FILE_STEM_LENGTH) ?? 'export';
}

export function buildExport(
  format: ExportFormat,
  rows: ExportRow[],
  title: string,
  date: CalendarDate,
): ExportFile {
  const { mimeType, build } = WRITERS[format];
  const normalizedRows = rows.map((row) => ({ ...row, geometry: normalizeGeometry(row.geometry) }));
  return {
    fileName: `${toFileStem(title)}-${date}.${format}`,
    mimeType,
    content: build(normalizedRows, title),
  };
}
