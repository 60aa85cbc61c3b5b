import type { MapContent } from '@mining-claims/app/src/platform/map-view';
import type { StyleSpecification } from 'maplibre-gl';
import { buildSampleBaseStyle } from './sample-mapbox/base-style';

/** Without a `glyphs` URL, MapLibre draws labels in the page's fonts. */
const LABEL_FONT = ['Inter_500Medium'];

export function toMapLibreStyle(
  baseStyleUrl: string | null,
  content: MapContent,
): StyleSpecification {
  const base =
    baseStyleUrl === null ? { sources: {}, layers: [] } : buildSampleBaseStyle(baseStyleUrl);
  const layers = [...base.layers, ...content.layers].map((layer) =>
    layer.type === 'symbol'
      ? { ...layer, layout: { ...layer.layout, 'text-font': LABEL_FONT } }
      : layer,
  );
  return {
    version: 8,
    // Without a GPU, as in the screenshot run, each frame of a transition is slow.
    transition: { duration: 0 },
    sources: { ...base.sources, ...content.sources },
    layers,
    ...(content.terrainSourceId && { terrain: { source: content.terrainSourceId } }),
  } as StyleSpecification;
}
