import type { SourceAccess } from './source-access';
import type { RasterSource, SourceDefinition, SourceLocation } from './source-definition';

const ARCGIS_URL = /^(https?:\/\/.+\/(?:Map|Feature)Server)(?:\/(\d+))?\/?$/i;
const SOCRATA_URL = /^https?:\/\/[^/]+\/resource\/\w{4}-\w{4}(\.(geo)?json)?$/;
const WFS_URL = /^https?:\/\/[^?]+\/(wfs|ows)\/?$/i;
const STAC_URL = /^https?:\/\/[^?]+\/search\?/;
/** `#NAME` chooses one member of an archive, or one table of a GeoPackage. */
const FILE_LAYER_URL = /^(.+\.(?:zip|gpkg))#(.+)$/i;

/** Recognises the protocol of `url` by its form, and keeps the settings of `location` that apply. */
export function relocateSource(location: SourceLocation, url: string): SourceLocation {
  const [, serviceUrl, layerId] = ARCGIS_URL.exec(url) ?? [];
  if (serviceUrl && layerId) {
    const where = location.protocol === 'arcgis' ? location.where : undefined;
    return { protocol: 'arcgis', serviceUrl, layerId: Number(layerId), where };
  }
  if (serviceUrl && location.protocol === 'arcgis') return { ...location, serviceUrl };
  if (WFS_URL.test(url) && location.protocol === 'wfs') return { ...location, serviceUrl: url };
  if (STAC_URL.test(url) && location.protocol === 'stac') return { ...location, searchUrl: url };
  if (SOCRATA_URL.test(url)) return { protocol: 'socrata', resourceUrl: url };

  const fileLocation = location.protocol === 'file' ? location : { protocol: 'file' as const };
  const [, fileUrl, layerName] = FILE_LAYER_URL.exec(url) ?? [];
  if (!fileUrl || !layerName) return { ...fileLocation, url };
  const escapedName = layerName.replace(/\W/g, '\\$&');
  const memberPattern = new RegExp(`(^|/)${escapedName}(\\.\\w+)?$`, 'i');
  return { ...fileLocation, url: fileUrl, memberPattern };
}

/** Returns the location to read: the operator's if there is one, or else the publisher's. */
export function resolveLocation(
  source: Pick<SourceDefinition, 'id' | 'location'>,
  sourceAccess: SourceAccess,
): SourceLocation {
  const operatorUrl = sourceAccess.getOperatorUrl?.(source.id);
  return operatorUrl ? relocateSource(source.location, operatorUrl) : source.location;
}

/** Returns the operator's URL template if there is one, or else the publisher's. */
export function resolveUrlTemplate(source: RasterSource, sourceAccess: SourceAccess): string {
  return sourceAccess.getOperatorUrl?.(source.id) ?? source.urlTemplate;
}
