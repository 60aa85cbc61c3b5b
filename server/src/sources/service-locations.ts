import type { SourceLocation } from './source-definition';

export const NOVA_SCOTIA_GEOSCIENCE_URL = 'https://fletcher.novascotia.ca/arcgis/rest/services';

const NOVAROC_URL = 'https://novarocmaps.novascotia.ca/arcgis/rest/services/NovaRoc/MapServer';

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

export function locateNovaRocLayer(layerId: number, layerName?: string): SourceLocation {
  return locateArcGisLayer(NOVAROC_URL, layerId, layerName);
}

export function locateNovaScotiaPortal(resourceId: string): SourceLocation {
  return {
    protocol: 'socrata',
    resourceUrl: `https://data.novascotia.ca/resource/${resourceId}.geojson`,
  };
}

/** Ontario's daily export of its mining lands system: about 200 MB, with one member a layer. */
const OPERATIONAL_ARCHIVE_URL =
  'https://www.geologyontario.mines.gov.on.ca/mmd/mines/documents/claimaps/mlas_operational_gis_data.zip';

export function locateOntarioArchiveMember(memberPattern: RegExp): SourceLocation {
  return { protocol: 'file', url: OPERATIONAL_ARCHIVE_URL, memberPattern };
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
