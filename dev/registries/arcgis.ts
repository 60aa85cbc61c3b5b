import { geojsonToArcGIS } from '@terraformer/arcgis';
import {
  filterPublications,
  HTML_ERROR_REPLY,
  isOversized,
  toJsonReply,
  toProperties,
  type Answer,
  type ArcGisQuirk,
  type Publication,
  type PublicationOf,
  type RegistryRequest,
  type Reply,
} from './publication';

type Layer = PublicationOf<'arcgis'>;

const MAX_RECORD_COUNT = 2_000;
const OBJECT_ID = 'OBJECTID';
const PATH = /^(.+\/(?:Map|Feature)Server)(?:\/(\d+)(\/query)?)?$/;
/** The one form of `where` that is evaluated: a published filter, then a range of object IDs. */
const WHERE = /^\((.*)\)(?: AND OBJECTID > (\d+))?(?: AND OBJECTID <= (\d+))?$/s;

const ERROR_REPLY = toJsonReply({
  error: { code: 400, extendedCode: -2147467261, message: 'Unable to complete operation.' },
});

function getLayerId(layer: Layer): number {
  return layer.layerId ?? layer.location.layerId;
}

function getLayerName(layer: Layer): string {
  return layer.location.layerName ?? layer.sourceId;
}

function hasQuirk(layer: Layer, quirk: ArcGisQuirk): boolean {
  return layer.quirks?.includes(quirk) ?? false;
}

function getFieldType(layers: Layer[], field: string): string {
  if (field === OBJECT_ID) return 'esriFieldTypeOID';
  const isNumeric = layers.some(({ rows }) => typeof rows[0]?.attributes[field] === 'number');
  if (!isNumeric) return 'esriFieldTypeString';
  return field.endsWith('DATE') ? 'esriFieldTypeDate' : 'esriFieldTypeDouble';
}

/** `views` are the publications of one layer, which differ in their filter. */
function describeLayer(layer: Layer, views: Layer[]): Reply {
  const name = getLayerName(layer);
  if (hasQuirk(layer, 'group-layer'))
    return toJsonReply({ name, type: 'Group Layer', fields: null });
  const fields = new Set([OBJECT_ID, ...views.flatMap((view) => view.fields)]);
  const canPage = !hasQuirk(layer, 'no-pagination');
  const lastEditDate = Math.round(
    views.reduce((sum, view) => sum + view.modifiedAt, 0) / views.length,
  );
  return toJsonReply({
    id: getLayerId(layer),
    name,
    type: 'Feature Layer',
    fields: [...fields].map((field) => ({ name: field, type: getFieldType(views, field) })),
    maxRecordCount: layer.maxPageSize ?? MAX_RECORD_COUNT,
    advancedQueryCapabilities: { supportsPagination: canPage, supportsOrderBy: canPage },
    ...(layer.location.serviceUrl.endsWith('FeatureServer') && { editingInfo: { lastEditDate } }),
  });
}

/** Rows without an object ID of their own get one with gaps, as real layers have. */
function listRecords(layer: Layer): { id: number; row: Layer['rows'][number] }[] {
  return layer.rows
    .map((row, index) => ({ id: Number(row.attributes[OBJECT_ID] ?? 70_000 + 3 * index), row }))
    .sort((a, b) => a.id - b.id);
}

function queryLayer(layer: Layer, parameters: URLSearchParams, countError: number): Reply {
  const [, , afterId, throughId] = WHERE.exec(parameters.get('where') ?? '') ?? [];
  const records = listRecords(layer).filter(
    ({ id }) =>
      hasQuirk(layer, 'repeats-first-page') ||
      (id > Number(afterId ?? -1) && id <= Number(throughId ?? Infinity)),
  );
  if (parameters.has('returnCountOnly'))
    return hasQuirk(layer, 'count-fails')
      ? ERROR_REPLY
      : toJsonReply({ count: records.length + countError });
  if (parameters.has('returnIdsOnly')) {
    const objectIds = records.length > 0 ? records.map(({ id }) => id).reverse() : null;
    return hasQuirk(layer, 'ids-fail')
      ? ERROR_REPLY
      : toJsonReply({ objectIdFieldName: OBJECT_ID, objectIds });
  }

  const requestedCount = parameters.get('resultRecordCount');
  if (requestedCount && hasQuirk(layer, 'no-pagination'))
    return toJsonReply({ error: { code: 400, message: 'Pagination is not supported.' } });
  if (records.length === 0 && hasQuirk(layer, 'html-past-last-page')) return HTML_ERROR_REPLY;
  let pageSize = Math.min(
    Number(requestedCount ?? Infinity),
    layer.maxPageSize ?? MAX_RECORD_COUNT,
  );
  if (requestedCount && hasQuirk(layer, 'short-pages')) pageSize = Math.ceil(pageSize / 2);
  if (requestedCount && afterId && hasQuirk(layer, 'empty-second-page')) pageSize = 0;

  const page = records.slice(0, pageSize);
  if (isOversized(layer, page.length)) return HTML_ERROR_REPLY;
  const isTruncated = page.length < records.length && !hasQuirk(layer, 'no-transfer-limit-flag');
  const reply = {
    spatialReference: { wkid: 4326 },
    features: page.map(({ id, row }) => ({
      attributes: { ...toProperties(row, layer.fields), [OBJECT_ID]: id },
      ...(row.geometry && { geometry: geojsonToArcGIS(row.geometry) }),
    })),
    ...(isTruncated && { exceededTransferLimit: true }),
  };
  return toJsonReply(reply, { 'content-type': 'text/plain' });
}

function createAnswer(layers: Layer[], getReply: Answer['getReply'], isPage = false): Answer {
  const sourceIds = layers.map(({ sourceId }) => sourceId);
  return { sourceIds, isPage, getReply, errorReply: ERROR_REPLY };
}

export function answerArcGis(
  { url, parameters }: RegistryRequest,
  publications: Publication[],
): Answer | null {
  const [, serviceUrl, layerId, queryPath] = PATH.exec(url) ?? [];
  const layers = filterPublications(publications, 'arcgis').filter(
    ({ location }) => location.serviceUrl === serviceUrl,
  );
  if (layers.length === 0) return null;
  if (layerId === undefined)
    return createAnswer([], () =>
      toJsonReply({
        layers: layers.map((layer) => ({
          id: getLayerId(layer),
          name: getLayerName(layer),
          subLayerIds: null,
        })),
      }),
    );

  const views = layers.filter((layer) => getLayerId(layer) === Number(layerId));
  const [firstView] = views;
  if (!firstView) return null;
  if (!queryPath) return createAnswer([], () => describeLayer(firstView, views));

  const filter = WHERE.exec(parameters.get('where') ?? '')?.[1];
  const view = views.find(({ location }) => (location.where ?? '1=1') === filter);
  if (!view) return createAnswer([], () => ERROR_REPLY);
  return createAnswer(
    [view],
    (countError) => queryLayer(view, parameters, countError),
    parameters.has('outFields'),
  );
}
