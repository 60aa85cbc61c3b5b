import type { Geometry } from '@mining-claims/core/geometry/types';
import { BrokenRowCounter } from '../import/import-guard';
import type { SourceRowCountTable } from '../import/tables';
import type { FeatureRow, FeatureSource, SourceRow } from '../sources/source-definition';
import { getErrorMessage } from '../sources/source-error';
import { cleanGeometry } from './clean-geometry';
import type { LayerRun } from './commit-staged-layer';
import { prefixSourceId, type OpenedSource } from './layer-sources';

const EMPTY_GEOMETRY: Geometry = { type: 'MultiPoint', coordinates: [] };

interface ParseOptions extends Pick<LayerRun, 'province' | 'importDate'> {
  /** True to yield a row without a usable geometry with an empty one. It still counts as broken. */
  includesUnlocatedRows: boolean;
}

/** Filled in while the rows are read. */
export interface ParseReport {
  brokenRows: BrokenRowCounter;
  sourceCounts: SourceRowCountTable[];
}

function parseFeature(
  source: FeatureSource,
  row: SourceRow,
  { province, importDate }: ParseOptions,
): FeatureRow | null {
  const feature = source.parseRow(row, importDate);
  return feature && { ...feature, geometry: cleanGeometry(feature.geometry, province) };
}

async function* parseSource(
  { source, contents }: OpenedSource,
  options: ParseOptions,
  report: ParseReport,
): AsyncGenerator<FeatureRow> {
  const brokenRows = new BrokenRowCounter();
  let rowCount = 0;
  for await (const row of contents.rows) {
    rowCount++;
    let feature: FeatureRow | null = null;
    try {
      feature = parseFeature(source, row, options);
    } catch (error) {
      brokenRows.add(`${getErrorMessage(error)} (row ${rowCount})`);
      if (options.includesUnlocatedRows)
        feature = source.parseRow({ ...row, geometry: EMPTY_GEOMETRY }, options.importDate);
    }
    if (feature) yield feature;
  }
  brokenRows.assertMinority(rowCount);
  report.brokenRows.add(brokenRows.firstMessage, brokenRows.count);
  report.sourceCounts.push({ sourceId: source.id, rowCount });
}

/** Yields the features of all sources. Throws when a source fails or most of its rows are broken. */
export async function* parseSources(
  sources: OpenedSource[],
  options: ParseOptions,
  report: ParseReport,
): AsyncGenerator<FeatureRow> {
  for (const opened of sources) {
    try {
      yield* parseSource(opened, options, report);
    } catch (error) {
      throw prefixSourceId(error, opened.source);
    }
  }
}
