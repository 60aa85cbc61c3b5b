import { z } from 'zod';
import { describeUrl, parseReply, requestJson, retryRequest } from '../request-source';
import type { SourceRow } from '../source-definition';
import { SourceError } from '../source-error';
import type { ReadSourceOptions, SourceReader } from '../source-reader';
import { createRowConverter } from '../source-row';
import { featurePageSchema } from './feature-page';

const pageSchema = featurePageSchema.extend({
  features: z.array(
    z.object({
      id: z.string(),
      collection: z.string().nullish(),
      properties: z.record(z.string(), z.unknown()),
      geometry: z.unknown(),
    }),
  ),
  links: z.array(z.object({ rel: z.string(), href: z.string() })).default([]),
  numberMatched: z.number().nullish(),
  context: z.object({ matched: z.number().nullish() }).nullish(),
});
type Page = z.infer<typeof pageSchema>;

function requestPage(url: string, options: ReadSourceOptions): Promise<Page> {
  return retryRequest(options, async () =>
    parseReply(pageSchema, await requestJson({ url }, options), url),
  );
}

async function* readPages(
  searchUrl: string,
  firstPage: Page,
  options: ReadSourceOptions,
): AsyncGenerator<SourceRow[]> {
  const convertRow = createRowConverter();
  const visitedUrls = new Set([searchUrl]);
  let page = firstPage;
  while (page.features.length > 0) {
    yield page.features.map(({ id, collection, properties, geometry }) =>
      convertRow({ ...properties, id, collection }, geometry),
    );
    const nextLink = page.links.find(({ rel }) => rel === 'next');
    if (!nextLink) return;
    const { href, hostname } = new URL(nextLink.href, searchUrl);
    if (visitedUrls.has(href) || hostname !== new URL(searchUrl).hostname)
      throw new SourceError(
        `${describeUrl(searchUrl)} links to a page already read or on another host: ${href}`,
      );
    visitedUrls.add(href);
    page = await requestPage(href, options);
  }
}

/** A row has the item's properties, and its `ID` and `COLLECTION`. */
export async function openStac(
  searchUrl: string,
  options: ReadSourceOptions,
): Promise<SourceReader> {
  const firstPage = await requestPage(searchUrl, options);
  return {
    rowCount: firstPage.numberMatched ?? firstPage.context?.matched ?? null,
    fields: null,
    fingerprint: null,
    readBatches: () => readPages(searchUrl, firstPage, options),
  };
}
