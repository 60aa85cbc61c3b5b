import { z } from 'zod';
import { describeUrl, parseReply, requestJson, retryRequest, withQuery } from '../request-source';
import type { SourceLocation } from '../source-definition';
import { SourceError, TransientSourceError } from '../source-error';
import type { ReadSourceOptions } from '../source-reader';

export type ArcGisLocation = Extract<SourceLocation, { protocol: 'arcgis' }>;

/** Ontario answers 404 to a URL of more than about 2,000 characters. */
const MAX_URL_LENGTH = 1_800;
const REFUSAL_CODES = [401, 403, 498, 499];
const DEFAULT_PAGE_SIZE = 1_000;
const MAX_PAGE_SIZE = 2_000;

const errorSchema = z.object({ error: z.looseObject({ code: z.unknown().optional() }) });

const serviceSchema = z.object({
  layers: z.array(
    z.object({ id: z.number(), name: z.string(), subLayerIds: z.array(z.number()).nullish() }),
  ),
});

const layerSchema = z.object({
  name: z.string(),
  type: z.string().nullish(),
  fields: z.array(z.object({ name: z.string(), type: z.string() })).nullish(),
  maxRecordCount: z.number().nullish(),
  advancedQueryCapabilities: z
    .object({ supportsPagination: z.boolean().nullish(), supportsOrderBy: z.boolean().nullish() })
    .nullish(),
  editingInfo: z
    .object({ dataLastEditDate: z.number().nullish(), lastEditDate: z.number().nullish() })
    .nullish(),
});

export interface ArcGisLayer {
  url: string;
  fieldNames: string[];
  objectIdField: string;
  pageSize: number;
  canPage: boolean;
  /** Epoch milliseconds. Only hosted layers report it. */
  lastEditDate: number | null;
}

/** Sends one request. ArcGIS reports errors as a JSON body under HTTP 200. */
export async function requestArcGis<Schema extends z.ZodType>(
  url: string,
  parameters: Record<string, string>,
  schema: Schema,
  options: ReadSourceOptions,
): Promise<z.output<Schema>> {
  const query = { ...parameters, f: 'json' };
  const urlWithQuery = withQuery(url, query);
  const reply = await requestJson(
    urlWithQuery.length <= MAX_URL_LENGTH
      ? { url: urlWithQuery }
      : { url, method: 'POST', body: new URLSearchParams(query) },
    options,
  );
  const error = errorSchema.safeParse(reply).data?.error;
  if (!error) return parseReply(schema, reply, url);

  // Code 400 means a bad query or an outage, so only a refusal is final.
  const ErrorClass = REFUSAL_CODES.includes(Number(error.code))
    ? SourceError
    : TransientSourceError;
  throw new ErrorClass(`${describeUrl(url)} answered with an error: ${JSON.stringify(error)}`);
}

/** Layer IDs change between a service's editions, so the name decides where it is known. */
async function findLayerId(location: ArcGisLocation, options: ReadSourceOptions): Promise<number> {
  const { serviceUrl, layerId, layerName } = location;
  if (layerName === undefined) return layerId;
  const { layers } = await retryRequest(options, () =>
    requestArcGis(serviceUrl, {}, serviceSchema, options),
  );
  const matchingIds = layers
    .filter(
      ({ name, subLayerIds }) => !subLayerIds && name.toLowerCase() === layerName.toLowerCase(),
    )
    .map(({ id }) => id);
  return matchingIds.includes(layerId) ? layerId : (matchingIds[0] ?? layerId);
}

export async function describeLayer(
  location: ArcGisLocation,
  options: ReadSourceOptions,
): Promise<ArcGisLayer> {
  const url = `${location.serviceUrl}/${await findLayerId(location, options)}`;
  const layer = await retryRequest(options, () => requestArcGis(url, {}, layerSchema, options));
  if (layer.type === 'Group Layer')
    throw new SourceError(
      `${url} is the group layer "${layer.name}": name one of its child layers`,
    );

  const fields = layer.fields ?? [];
  const objectIdField = fields.find(({ type }) => type === 'esriFieldTypeOID')?.name;
  if (!objectIdField) throw new SourceError(`${url} ("${layer.name}") has no object ID field`);

  const { supportsPagination, supportsOrderBy } = layer.advancedQueryCapabilities ?? {};
  return {
    url,
    objectIdField,
    fieldNames: fields
      .filter(({ type }) => type !== 'esriFieldTypeGeometry')
      .map(({ name }) => name),
    pageSize: Math.min(layer.maxRecordCount || DEFAULT_PAGE_SIZE, MAX_PAGE_SIZE),
    canPage: supportsPagination === true && supportsOrderBy !== false,
    lastEditDate: layer.editingInfo?.dataLastEditDate ?? layer.editingInfo?.lastEditDate ?? null,
  };
}
