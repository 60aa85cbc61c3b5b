import {
  filterPublications,
  toJsonReply,
  toProperties,
  type Answer,
  type Publication,
  type PublicationOf,
  type RegistryRequest,
  type Reply,
} from './publication';

const DEFAULT_LIMIT = 1_000;
const MAX_LIMIT = 50_000;

function stripExtension(url: string): string {
  return url.replace(/\.(geo)?json$/, '');
}

/** Socrata has field names in lower case, and sends numbers as strings. */
function getPage(dataSet: PublicationOf<'socrata'>, parameters: URLSearchParams): Reply {
  const offset = Number(parameters.get('$offset'));
  const limit = Math.min(
    Number(parameters.get('$limit') ?? DEFAULT_LIMIT),
    dataSet.maxPageSize ?? MAX_LIMIT,
  );
  const features = dataSet.rows.slice(offset, offset + limit).map((row) => ({
    type: 'Feature',
    geometry: row.geometry,
    properties: Object.fromEntries(
      Object.entries(toProperties(row, dataSet.fields)).map(([field, value]) => [
        field.toLowerCase(),
        typeof value === 'number' ? String(value) : value,
      ]),
    ),
  }));
  return toJsonReply({ type: 'FeatureCollection', features });
}

export function answerSocrata(
  { url, parameters }: RegistryRequest,
  publications: Publication[],
): Answer | null {
  const dataSet = filterPublications(publications, 'socrata').find(
    ({ location }) => stripExtension(location.resourceUrl) === stripExtension(url),
  );
  if (!dataSet) return null;
  const isPage = !parameters.has('$select');
  return {
    sourceIds: [dataSet.sourceId],
    isPage,
    errorReply: toJsonReply({ code: 'internal-error', error: true, message: 'Internal error' }),
    getReply: (countError) =>
      isPage
        ? getPage(dataSet, parameters)
        : toJsonReply([{ row_count: String(dataSet.rows.length + countError) }], {
            'last-modified': new Date(dataSet.modifiedAt).toUTCString(),
          }),
  };
}
