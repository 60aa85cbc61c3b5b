import { randomUUID } from 'node:crypto';
import {
  filterPublications,
  HTML_ERROR_REPLY,
  isOversized,
  stripQuery,
  toJsonReply,
  toProperties,
  type Answer,
  type Publication,
  type PublicationOf,
  type RegistryRequest,
  type Reply,
} from './publication';

type FeatureType = PublicationOf<'wfs'>;

const COUNT_DEFAULT = 10_000;

function toXmlReply(xml: string, status = 200): Reply {
  const body = `<?xml version="1.0" encoding="UTF-8"?>${xml}`;
  return { status, headers: { 'content-type': 'application/xml' }, body };
}

function toExceptionReply(message: string, status: number): Reply {
  return toXmlReply(
    `<ows:ExceptionReport xmlns:ows="http://www.opengis.net/ows/1.1" version="2.0.0"><ows:Exception exceptionCode="InvalidParameterValue"><ows:ExceptionText>${message}</ows:ExceptionText></ows:Exception></ows:ExceptionReport>`,
    status,
  );
}

function describeFeatureType(views: FeatureType[]): Reply {
  const fields = new Set(views.flatMap((view) => [...view.fields, view.location.sortBy]));
  const elements = [...fields].map((name) => `<xsd:element name="${name}" type="xsd:string"/>`);
  return toXmlReply(
    `<xsd:schema xmlns:xsd="http://www.w3.org/2001/XMLSchema" xmlns:gml="http://www.opengis.net/gml/3.2"><xsd:complexType name="LayerType"><xsd:complexContent><xsd:extension base="gml:AbstractFeatureType"><xsd:sequence>${elements.join('')}<xsd:element name="GEOMETRY" type="gml:GeometryPropertyType"/></xsd:sequence></xsd:extension></xsd:complexContent></xsd:complexType><xsd:element name="Layer" substitutionGroup="gml:AbstractFeature" type="pub:LayerType"/></xsd:schema>`,
  );
}

function getFeatures(view: FeatureType, parameters: URLSearchParams, countError: number): Reply {
  const numberMatched = view.rows.length + countError;
  if (parameters.get('resultType') === 'hits')
    return toXmlReply(
      `<wfs:FeatureCollection xmlns:wfs="http://www.opengis.net/wfs/2.0" numberMatched="${numberMatched}" numberReturned="0"/>`,
    );
  const sortBy = parameters.get('sortBy');
  if (!sortBy) return toExceptionReply('Cannot do natural order without a primary key', 400);

  const startIndex = Number(parameters.get('startIndex'));
  const count = Math.min(
    Number(parameters.get('count') ?? Infinity),
    view.maxPageSize ?? COUNT_DEFAULT,
  );
  const page = view.rows
    .map((row, index) => ({ row, sortKey: row.attributes[sortBy] ?? index + 1 }))
    .sort((a, b) => Number(a.sortKey > b.sortKey) - Number(a.sortKey < b.sortKey))
    .slice(startIndex, startIndex + count);
  if (isOversized(view, page.length)) return { ...HTML_ERROR_REPLY, status: 504 };
  return toJsonReply({
    type: 'FeatureCollection',
    features: page.map(({ row, sortKey }) => ({
      type: 'Feature',
      id: `${view.location.typeName}.fid-${randomUUID()}`,
      geometry: row.geometry,
      geometry_name: 'GEOMETRY',
      properties: { ...toProperties(row, view.fields), [sortBy]: sortKey },
    })),
    numberMatched,
    numberReturned: page.length,
    crs: { type: 'name', properties: { name: 'urn:ogc:def:crs:EPSG::4326' } },
  });
}

export function answerWfs(
  { url, parameters }: RegistryRequest,
  publications: Publication[],
): Answer | null {
  if (parameters.get('service') !== 'WFS') return null;
  const typeName = parameters.get('typeNames');
  const views = filterPublications(publications, 'wfs').filter(
    ({ location }) => stripQuery(location.serviceUrl) === url && location.typeName === typeName,
  );
  const view = views.find(
    ({ location }) => (location.cqlFilter ?? null) === parameters.get('CQL_FILTER'),
  );
  const isDescription = parameters.get('request') === 'DescribeFeatureType';
  return {
    sourceIds: view && !isDescription ? [view.sourceId] : [],
    isPage: parameters.has('outputFormat'),
    errorReply: toExceptionReply('java.io.IOException: Error getting FeatureSource', 200),
    getReply(countError) {
      if (isDescription && views.length > 0) return describeFeatureType(views);
      if (view) return getFeatures(view, parameters, countError);
      return toExceptionReply(`Feature type ${typeName} unknown`, 400);
    },
  };
}
