import { addCustomHeader, removeCustomHeader } from '@rnmapbox/maps';
import type { MapViewProps } from '../../map-view';

const HEADER_NAME = 'Authorization';

/**
 * Mapbox sends a custom header to every host unless it has a valid `urlRegexp`. Android matches
 * the whole URL and iOS any part of it, so the pattern is anchored at both ends.
 */
export function applyTileAuthorization(authorization: MapViewProps['tileAuthorization']): void {
  if (!authorization) {
    removeCustomHeader(HEADER_NAME);
    return;
  }
  const escapedPrefix = authorization.urlPrefix.replace(/[\\^$.*+?()[\]{}|]/g, '\\$&');
  addCustomHeader(HEADER_NAME, `Bearer ${authorization.token}`, {
    urlRegexp: `^${escapedPrefix}.*$`,
  });
}
