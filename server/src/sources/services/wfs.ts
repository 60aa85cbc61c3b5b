import { text } from 'node:stream/consumers';
import { XMLParser } from 'fast-xml-parser';
import { z } from 'zod';
import {
  getAttemptPageSize,
  parseReply,
  requestJson,
  requestSource,
  retryRequest,
  withQuery,
} from '../request-source';
import type { SourceLocation, SourceRow } from '../source-definition';
import { SourceError } from '../source-error';
import type { ReadSourceOptions, SourceReader } from '../source-reader';
import { convertFeatures, createRowConverter, toFieldName } from '../source-row';
import { featurePageSchema } from './feature-page';

type WfsLocation = Extract<SourceLocation, { protocol: 'wfs' }>;

const PAGE_SIZE = 2_000;

const xmlParser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  removeNSPrefix: true,
  isArray: (name) => name === 'element',
});

const hitsSchema = z
  .object({ FeatureCollection: z.object({ numberMatched: z.coerce.number() }) })
  .transform((reply) => reply.FeatureCollection.numberMatched);

const columnSchema = z.object({ name: z.string(), type: z.string().default('') });
const columnsSchema = z
  .object({
    schema: z.object({
      complexType: z.object({
        complexContent: z.object({
          extension: z.object({ sequence: z.object({ element: z.array(columnSchema) }) }),
        }),
      }),
    }),
  })
  .transform((reply) => reply.schema.complexType.complexContent.extension.sequence.element);

function buildUrl(location: WfsLocation, parameters: Record<string, string>): string {
  return withQuery(location.serviceUrl, {
    service: 'WFS',
    version: '2.0.0',
    typeNames: location.typeName,
    ...parameters,
  });
}

function buildGetFeatureUrl(location: WfsLocation, parameters: Record<string, string>): string {
  const { cqlFilter } = location;
  return buildUrl(location, {
    request: 'GetFeature',
    ...(cqlFilter && { CQL_FILTER: cqlFilter }),
    ...parameters,
  });
}

function requestXml<Schema extends z.ZodType>(
  url: string,
  schema: Schema,
  options: ReadSourceOptions,
): Promise<z.output<Schema>> {
  return retryRequest(options, () =>
    requestSource({ url }, options, async (body) =>
      parseReply(schema, xmlParser.parse(await text(body)), url),
    ),
  );
}

function requestPage(
  location: WfsLocation,
  startIndex: number,
  options: ReadSourceOptions,
): Promise<SourceRow[]> {
  return retryRequest(options, async (attemptNumber) => {
    const url = buildGetFeatureUrl(location, {
      outputFormat: 'application/json',
      srsName: 'EPSG:4326',
      sortBy: location.sortBy,
      startIndex: String(startIndex),
      count: String(getAttemptPageSize(PAGE_SIZE, attemptNumber)),
    });
    const { features } = parseReply(featurePageSchema, await requestJson({ url }, options), url);
    return convertFeatures(features, createRowConverter());
  });
}

/**
 * Each page starts with the last row of the one before. Otherwise a deletion and an insertion during
 * the download would shift the pages and skip a row, with the count unchanged.
 */
async function* readPages(
  location: WfsLocation,
  rowCount: number,
  options: ReadSourceOptions,
): AsyncGenerator<SourceRow[]> {
  const sortField = toFieldName(location.sortBy);
  let receivedCount = 0;
  let lastRow: SourceRow | undefined;
  while (receivedCount < rowCount) {
    const rows = await requestPage(location, Math.max(0, receivedCount - 1), options);
    if (lastRow && rows.shift()?.attributes[sortField] !== lastRow.attributes[sortField])
      throw new SourceError(
        `${location.typeName} changed during the download: row ${receivedCount} no longer has ${sortField} ${lastRow.attributes[sortField]}`,
      );
    if (rows.length === 0) return;
    receivedCount += rows.length;
    lastRow = rows.at(-1);
    yield rows;
  }
}

export async function openWfs(
  location: WfsLocation,
  options: ReadSourceOptions,
): Promise<SourceReader> {
  function countRows(): Promise<number> {
    return requestXml(buildGetFeatureUrl(location, { resultType: 'hits' }), hitsSchema, options);
  }
  const describeUrl = buildUrl(location, { request: 'DescribeFeatureType' });
  const columns = await requestXml(describeUrl, columnsSchema, options);
  const rowCount = await countRows();
  return {
    rowCount,
    fields: columns
      .filter(({ type }) => !type.startsWith('gml:'))
      .map(({ name }) => toFieldName(name)),
    fingerprint: null,
    readBatches: () => readPages(location, rowCount, options),
    recountRows: countRows,
  };
}
