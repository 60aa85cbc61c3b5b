import type { SourceLocation } from '../source-definition';

export const NOVA_SCOTIA_GEOSCIENCE_URL = 'https://fletcher.novascotia.ca/arcgis/rest/services';

export function locateArcGisLayer(
  serviceUrl: string,
  layerId: number,
  layerName?: string,
): SourceLocation {
  return { protocol: 'arcgis', serviceUrl, layerId, layerName };
}

/** `servicePath` is such as `geoscience/geochemistry`. */
export function locateNovaScotiaGeoscience(servicePath: string, layerId: number): SourceLocation {
  return locateArcGisLayer(`${NOVA_SCOTIA_GEOSCIENCE_URL}/${servicePath}/MapServer`, layerId);
}

export function locateNovaScotiaPortal(resourceId: string): SourceLocation {
  return {
    protocol: 'socrata',
    resourceUrl: `https://data.novascotia.ca/resource/${resourceId}.geojson`,
  };
}

const ONTARIO_SERVICES_URL = 'https://ws.lioservices.lrc.gov.on.ca/arcgis2/rest/services';

/** `servicePath` is such as `LIO_OPEN_DATA/LIO_Open03`. */
export function locateOntarioLayer(servicePath: string, layerId: number): SourceLocation {
  return locateArcGisLayer(`${ONTARIO_SERVICES_URL}/${servicePath}/MapServer`, layerId);
}

export function locateBritishColumbiaLayer(
  typeName: string,
  { sortBy = 'OBJECTID', cqlFilter }: { sortBy?: string; cqlFilter?: string } = {},
): SourceLocation {
  return {
    protocol: 'wfs',
    serviceUrl: 'https://openmaps.gov.bc.ca/geo/pub/wfs',
    typeName: `pub:${typeName}`,
    sortBy,
    cqlFilter,
  };
}

/** A layer of British Columbia's mineral tenure schema, which also holds its geoscience. */
export function locateMineralLayer(tableName: string): SourceLocation {
  return locateBritishColumbiaLayer(`WHSE_MINERAL_TENURE.${tableName}`);
}

export const OPERATOR_LOCATION: SourceLocation = { protocol: 'operator' };

/** Returns the integers from `first` to `last`, both included. */
export function listLayerIdRange(first: number, last: number): number[] {
  return Array.from({ length: last - first + 1 }, (_, index) => first + index);
}
