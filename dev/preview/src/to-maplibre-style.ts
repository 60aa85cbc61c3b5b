import type { MapContent } from '@mining-claims/app/src/platform/map-view';
import type { StyleSpecification } from 'maplibre-gl';

/** Without a `glyphs` URL, MapLibre draws labels in the page's fonts. */
const LABEL_FONT = ['Inter_500Medium'];

/** Leaves out what only Mapbox's servers provide: relief, contours and 3D terrain. */
export function toMapLibreStyle(content: MapContent): StyleSpecification {
  const sources = Object.fromEntries(
    Object.entries(content.sources).filter(
      ([, source]) => !('url' in source && source.url?.startsWith('mapbox://')),
    ),
  );
  const layers = content.layers
    .filter((layer) => layer.type === 'background' || layer.source in sources)
    .map((layer) =>
      layer.type === 'symbol'
        ? { ...layer, layout: { ...layer.layout, 'text-font': LABEL_FONT } }
        : layer,
    );
  return { version: 8, sources, layers } as StyleSpecification;
}
