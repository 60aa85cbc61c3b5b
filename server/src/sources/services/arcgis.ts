import { z } from 'zod';
import { convertEsriGeometry } from '../esri-geometry';
import { getAttemptPageSize, retryRequest } from '../request-source';
import type { SourceRow } from '../source-definition';
import { SourceError, TransientSourceError } from '../source-error';
import type { ReadSourceOptions, SourceReader } from '../source-reader';
import { createRowConverter, toFieldName } from '../source-row';
import {
  describeLayer,
  requestArcGis,
  type ArcGisLayer,
  type ArcGisLocation,
} from './arcgis-client';

const countSchema = z.object({ count: z.number() });
const objectIdsSchema = z.object({ objectIds: z.array(z.number()).nullable() });
const pageSchema = z.object({
  features: z.array(z.object({ attributes: z.unknown(), geometry: z.unknown().optional() })),
  exceededTransferLimit: z.boolean().nullish(),
});

interface LayerQuery {
  layer: ArcGisLayer;
  filter: string;
  options: ReadSourceOptions;
}

/** The object IDs above `afterId`, up to and including `throughId`. */
interface IdRange {
  afterId?: number;
  throughId?: number;
}

interface Page {
  rows: SourceRow[];
  highestId: number | undefined;
  exceededTransferLimit: boolean;
}

function buildWhere({ layer, filter }: LayerQuery, { afterId, throughId }: IdRange = {}): string {
  const conditions = [`(${filter})`];
  if (afterId !== undefined) conditions.push(`${layer.objectIdField} > ${afterId}`);
  if (throughId !== undefined) conditions.push(`${layer.objectIdField} <= ${throughId}`);
  return conditions.join(' AND ');
}

function sendQuery<Schema extends z.ZodType>(
  { layer, options }: LayerQuery,
  parameters: Record<string, string>,
  schema: Schema,
): Promise<z.output<Schema>> {
  return requestArcGis(`${layer.url}/query`, parameters, schema, options);
}

async function listObjectIds(query: LayerQuery, afterId?: number): Promise<number[]> {
  const parameters = { where: buildWhere(query, { afterId }), returnIdsOnly: 'true' };
  const { objectIds } = await retryRequest(query.options, () =>
    sendQuery(query, parameters, objectIdsSchema),
  );
  return (objectIds ?? []).sort((a, b) => a - b);
}

function ignoreTransientError(error: unknown): null {
  if (error instanceof TransientSourceError) return null;
  throw error;
}

/** Count and ID queries can each fail on a layer whose features can be read. */
async function countRows(query: LayerQuery): Promise<number | null> {
  const parameters = { where: buildWhere(query), returnCountOnly: 'true' };
  const reply = await retryRequest(query.options, () =>
    sendQuery(query, parameters, countSchema),
  ).catch(ignoreTransientError);
  return reply?.count ?? (await listObjectIds(query).catch(ignoreTransientError))?.length ?? null;
}

async function requestPage(
  query: LayerQuery,
  range: IdRange,
  pagingParameters: Record<string, string> = {},
): Promise<Page> {
  const { features, exceededTransferLimit } = await sendQuery(
    query,
    { where: buildWhere(query, range), outFields: '*', outSR: '4326', ...pagingParameters },
    pageSchema,
  );
  const { url, objectIdField } = query.layer;
  const idField = toFieldName(objectIdField);
  const convertRow = createRowConverter();
  const rowsById = new Map<number, SourceRow>();
  for (const feature of features) {
    const { attributes } = convertRow(feature.attributes, null);
    const id = attributes[idField];
    if (typeof id !== 'number') throw new SourceError(`${url} sent a row without ${objectIdField}`);
    if (id > (range.afterId ?? -Infinity) && id <= (range.throughId ?? Infinity))
      rowsById.set(id, { attributes, geometry: convertEsriGeometry(feature.geometry) });
  }
  if (features.length > 0 && rowsById.size === 0)
    throw new SourceError(`${url} repeats a page: ${objectIdField} stays at ${range.afterId}`);
  return {
    rows: [...rowsById.values()],
    highestId: [...rowsById.keys()].sort((a, b) => a - b).at(-1),
    exceededTransferLimit: exceededTransferLimit === true,
  };
}

/** For a layer that cannot sort or page. It reads the rows above `firstAfterId`. */
async function* readByIdRanges(
  query: LayerQuery,
  firstAfterId?: number,
): AsyncGenerator<SourceRow[]> {
  const objectIds = await listObjectIds(query, firstAfterId);
  let startIndex = 0;
  while (startIndex < objectIds.length) {
    yield await retryRequest(query.options, async (attemptNumber) => {
      const pageSize = getAttemptPageSize(query.layer.pageSize, attemptNumber);
      const endIndex = Math.min(startIndex + pageSize, objectIds.length);
      const afterId = objectIds[startIndex - 1] ?? firstAfterId;
      const { rows } = await requestPage(query, { afterId, throughId: objectIds[endIndex - 1] });
      if (rows.length < endIndex - startIndex)
        throw new TransientSourceError(
          `${query.layer.url} sent ${rows.length} rows for ${endIndex - startIndex} object IDs`,
        );
      startIndex = endIndex;
      return rows;
    });
  }
}

/** Pages by object ID, because offsets are ignored or fail on some servers. */
async function* readByKeyset(
  query: LayerQuery,
  expectedCount: number | null,
): AsyncGenerator<SourceRow[]> {
  let afterId: number | undefined;
  let receivedCount = 0;
  for (;;) {
    const page = await retryRequest(query.options, (attemptNumber) =>
      requestPage(
        query,
        { afterId },
        {
          orderByFields: query.layer.objectIdField,
          resultRecordCount: String(getAttemptPageSize(query.layer.pageSize, attemptNumber)),
        },
      ),
    );
    if (page.rows.length === 0) {
      // An empty page with the flag set gives no key to continue from.
      if (page.exceededTransferLimit) yield* readByIdRanges(query, afterId);
      return;
    }
    yield page.rows;
    afterId = page.highestId;
    receivedCount += page.rows.length;
    // Some servers omit the flag, and some answer a request past the last page with no JSON.
    if (!page.exceededTransferLimit && receivedCount === expectedCount) return;
  }
}

export async function openArcGis(
  location: ArcGisLocation,
  options: ReadSourceOptions,
): Promise<SourceReader> {
  const layer = await describeLayer(location, options);
  const query: LayerQuery = { layer, filter: location.where ?? '1=1', options };
  const rowCount = await countRows(query);
  return {
    rowCount,
    fields: layer.fieldNames.map(toFieldName),
    fingerprint: layer.lastEditDate === null ? null : `${layer.lastEditDate} ${rowCount}`,
    readBatches: () => (layer.canPage ? readByKeyset(query, rowCount) : readByIdRanges(query)),
    recountRows: () => countRows(query),
  };
}
