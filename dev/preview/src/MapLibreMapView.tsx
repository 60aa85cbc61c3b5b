import type { MapViewProps, Viewport } from '@mining-claims/app/src/platform/map-view';
import { Asset } from 'expo-asset';
import type * as MapLibre from 'maplibre-gl';
import 'maplibre-gl/dist/maplibre-gl.css';
import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  useState,
  type ReactNode,
} from 'react';
import { toMapLibreStyle } from './to-maplibre-style';

declare global {
  interface Window {
    /** Lets a screenshot scene or an end-to-end test inspect and move the map. */
    map?: MapLibre.Map;
  }
}

const IMAGE_PIXEL_RATIO = 3;

function readViewport(map: MapLibre.Map): Viewport {
  const { lat, lng } = map.getCenter();
  const bounds = map.getBounds();
  return {
    centre: { lat, lon: lng },
    zoom: map.getZoom(),
    heading: map.getBearing(),
    pitch: map.getPitch(),
    bounds: [bounds.getWest(), bounds.getSouth(), bounds.getEast(), bounds.getNorth()],
  };
}

type MapLibreMapViewProps = MapViewProps & { maplibre: typeof MapLibre };

/** The preview's `MapView`. A right click stands in for a long press. */
export function MapLibreMapView({ ref, ...props }: MapLibreMapViewProps): ReactNode {
  const containerRef = useRef<HTMLDivElement>(null);
  const [loadedMap, setLoadedMap] = useState<MapLibre.Map | null>(null);
  const getProps = useEffectEvent(() => props);

  useEffect(() => {
    const { maplibre, initialCamera, images } = getProps();
    const map = new maplibre.Map({
      container: containerRef.current as HTMLElement,
      style: { version: 8, sources: {}, layers: [] },
      center: initialCamera.centre,
      zoom: initialCamera.zoom,
      attributionControl: false,
      fadeDuration: 0,
      transformRequest(url) {
        const { tileAuthorization } = getProps();
        return tileAuthorization && url.startsWith(tileAuthorization.urlPrefix)
          ? { url, headers: { authorization: `Bearer ${tileAuthorization.token}` } }
          : { url };
      },
    });
    map.on('move', (event) =>
      getProps().onCameraChange(readViewport(map), event.originalEvent !== undefined),
    );
    map.on('idle', () => getProps().onIdle(readViewport(map)));
    map.on('click', ({ lngLat, point }) =>
      getProps().onPress({ lat: lngLat.lat, lon: lngLat.lng }, point),
    );
    map.on('contextmenu', ({ lngLat }) =>
      getProps().onLongPress({ lat: lngLat.lat, lon: lngLat.lng }),
    );
    map.on('error', ({ error }) => {
      console.warn(error.message);
      getProps().onLoadError();
    });
    map.on('load', async () => {
      await Promise.all(
        Object.entries(images).map(async ([name, module]) => {
          map.addImage(name, (await map.loadImage(Asset.fromModule(module).uri)).data, {
            pixelRatio: IMAGE_PIXEL_RATIO,
          });
        }),
      );
      setLoadedMap(map);
      window.map = map;
    });
    return () => {
      window.map = undefined;
      map.remove();
    };
  }, []);

  useEffect(
    () => void loadedMap?.setStyle(toMapLibreStyle(props.baseStyleUrl, props.content)),
    [loadedMap, props.baseStyleUrl, props.content],
  );

  useImperativeHandle(
    ref,
    () => ({
      moveCamera({ centre, zoom, heading, pitch }, duration) {
        loadedMap?.easeTo({
          center: centre ?? loadedMap.getCenter(),
          zoom: zoom ?? loadedMap.getZoom(),
          bearing: heading ?? loadedMap.getBearing(),
          pitch: pitch ?? loadedMap.getPitch(),
          duration,
        });
      },
      async queryFeatures([left, top, right, bottom], layerIds) {
        const layers = layerIds.filter((layerId) => loadedMap?.getLayer(layerId));
        const features =
          loadedMap?.queryRenderedFeatures(
            [
              [left, top],
              [right, bottom],
            ],
            { layers },
          ) ?? [];
        return features.map((feature) => feature.properties);
      },
    }),
    [loadedMap],
  );

  return <div ref={containerRef} style={{ position: 'absolute', inset: 0, zIndex: 0 }} />;
}
