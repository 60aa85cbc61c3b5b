import {
  filterPublications,
  stripQuery,
  toJsonReply,
  type Answer,
  type Publication,
  type PublicationOf,
  type RegistryRequest,
  type Reply,
} from './publication';

const DEFAULT_LIMIT = 10;

function getPage(
  search: PublicationOf<'stac'>,
  parameters: URLSearchParams,
  countError: number,
): Reply {
  const offset = Number(parameters.get('token'));
  const limit = search.maxPageSize ?? Number(parameters.get('limit') ?? DEFAULT_LIMIT);
  const nextUrl = new URL(search.location.searchUrl);
  nextUrl.searchParams.set('token', String(offset + limit));
  const features = search.rows.slice(offset, offset + limit).map((row, index) => {
    const { ID, COLLECTION, ...attributes } = row.attributes;
    return {
      type: 'Feature',
      id: String(ID ?? `item-${offset + index}`),
      collection: COLLECTION ?? parameters.get('collections'),
      geometry: row.geometry,
      properties: Object.fromEntries(
        Object.entries(attributes).map(([field, value]) => [field.toLowerCase(), value]),
      ),
    };
  });
  return toJsonReply({
    type: 'FeatureCollection',
    features,
    numberMatched: search.rows.length + countError,
    links: offset + limit < search.rows.length ? [{ rel: 'next', href: nextUrl.href }] : [],
  });
}

export function answerStac(
  { url, parameters }: RegistryRequest,
  publications: Publication[],
): Answer | null {
  const search = filterPublications(publications, 'stac').find(
    ({ location: { searchUrl } }) =>
      stripQuery(searchUrl) === url &&
      [...new URL(searchUrl).searchParams].every(([name, value]) => parameters.get(name) === value),
  );
  if (!search) return null;
  return {
    sourceIds: [search.sourceId],
    isPage: true,
    errorReply: toJsonReply({ code: 'DatabaseError', description: 'The query failed' }),
    getReply: (countError) => getPage(search, parameters, countError),
  };
}
