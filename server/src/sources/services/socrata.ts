import { json } from 'node:stream/consumers';
import { z } from 'zod';
import {
  getAttemptPageSize,
  parseReply,
  requestJson,
  requestSource,
  retryRequest,
  withQuery,
} from '../request-source';
import type { SourceRow } from '../source-definition';
import type { ReadSourceOptions, SourceReader } from '../source-reader';
import { convertFeatures, createRowConverter } from '../source-row';
import { featurePageSchema } from './feature-page';

const PAGE_SIZE = 5_000;

const countSchema = z.tuple([z.object({ row_count: z.coerce.number() })]);

function requestCount(
  baseUrl: string,
  options: ReadSourceOptions,
): Promise<{ rowCount: number; lastModified: string | null }> {
  const url = withQuery(`${baseUrl}.json`, { $select: 'count(*) AS row_count' });
  return retryRequest(options, () =>
    requestSource({ url }, options, async (body, headers) => ({
      rowCount: parseReply(countSchema, await json(body), url)[0].row_count,
      lastModified: headers.get('last-modified'),
    })),
  );
}

async function* readPages(
  baseUrl: string,
  rowCount: number,
  options: ReadSourceOptions,
): AsyncGenerator<SourceRow[]> {
  const convertRow = createRowConverter();
  let offset = 0;
  while (offset < rowCount) {
    const { features } = await retryRequest(options, async (attemptNumber) => {
      const url = withQuery(`${baseUrl}.geojson`, {
        $order: ':id',
        $offset: String(offset),
        $limit: String(getAttemptPageSize(PAGE_SIZE, attemptNumber)),
      });
      return parseReply(featurePageSchema, await requestJson({ url }, options), url);
    });
    if (features.length === 0) return;
    offset += features.length;
    yield convertFeatures(features, convertRow);
  }
}

/** `resourceUrl` ends in the data set's ID, with or without a format extension. */
export async function openSocrata(
  resourceUrl: string,
  options: ReadSourceOptions,
): Promise<SourceReader> {
  const baseUrl = resourceUrl.replace(/\.(geo)?json$/, '');
  const { rowCount, lastModified } = await requestCount(baseUrl, options);
  return {
    rowCount,
    fields: null,
    fingerprint: lastModified && `${lastModified} ${rowCount}`,
    readBatches: () => readPages(baseUrl, rowCount, options),
    recountRows: async () => (await requestCount(baseUrl, options)).rowCount,
  };
}
