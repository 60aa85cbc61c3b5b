import { toLatLon, toPosition } from '@mining-claims/core/geometry/types';
import { Camera, Images, MapView, type ImageEntry, type MapState } from '@rnmapbox/maps';
import {
  useEffect,
  useImperativeHandle,
  useLayoutEffect,
  useRef,
  useState,
  type ComponentProps,
  type ComponentRef,
  type ReactNode,
} from 'react';
import { StyleSheet } from 'react-native';
import type { Camera as CameraPosition, MapViewProps, Viewport } from '../../map-view';
import { prepareMapImages } from './map-images';
import { MapboxContent } from './MapboxContent';
import { OWN_STYLE_FONT, prepareOwnStyle } from './own-style';
import { applyTileAuthorization } from './tile-authorization';

const ORNAMENT_MARGIN = 6;
const LOGO_WIDTH = 88;
/** A style without glyphs still draws everything but labels. */
const BLANK_STYLE_JSON = JSON.stringify({ version: 8, sources: {}, layers: [] });

function toViewport({ properties: { center, zoom, heading, pitch, bounds } }: MapState): Viewport {
  const [southWest, northEast] = [toLatLon(bounds.sw), toLatLon(bounds.ne)];
  return {
    centre: toLatLon(center),
    zoom,
    heading,
    pitch,
    bounds: [southWest.lon, southWest.lat, northEast.lon, northEast.lat],
  };
}

function toCameraStop({
  centre,
  zoom,
  heading,
  pitch,
}: Partial<CameraPosition>): ComponentProps<typeof Camera>['defaultSettings'] {
  return { centerCoordinate: centre && toPosition(centre), zoomLevel: zoom, heading, pitch };
}

export function MapboxMapView({
  ref,
  baseStyleUrl,
  content,
  images,
  initialCamera,
  tileAuthorization,
  bottomInset,
  onCameraChange,
  onIdle,
  onPress,
  onLongPress,
  onLoadError,
}: MapViewProps): ReactNode {
  const mapRef = useRef<MapView>(null);
  const cameraRef = useRef<ComponentRef<typeof Camera>>(null);
  const [ownStyleJson, setOwnStyleJson] = useState<string | null>(null);
  const [imageEntries, setImageEntries] = useState<Record<string, ImageEntry>>({});
  const { urlPrefix, token } = tileAuthorization ?? {};

  useLayoutEffect(
    () => applyTileAuthorization(urlPrefix && token ? { urlPrefix, token } : null),
    [urlPrefix, token],
  );

  useEffect(() => {
    prepareOwnStyle().then(setOwnStyleJson, (error: unknown) => {
      console.error(error);
      setOwnStyleJson(BLANK_STYLE_JSON);
    });
  }, []);

  useEffect(() => {
    prepareMapImages(images).then(setImageEntries, console.error);
  }, [images]);

  useImperativeHandle(
    ref,
    () => ({
      moveCamera: (camera, animationDuration) =>
        cameraRef.current?.setCamera({
          ...toCameraStop(camera),
          animationDuration,
          animationMode: 'easeTo',
        }),
      async queryFeatures([left, top, right, bottom], layerIds) {
        // The native side reads an empty list as every layer.
        if (layerIds.length === 0) return [];
        const collection = await mapRef.current?.queryRenderedFeaturesInRect(
          [top, left, bottom, right],
          [],
          layerIds,
        );
        return collection?.features.map((feature) => feature.properties ?? {}) ?? [];
      },
    }),
    [],
  );

  // `styleURL` also takes a style's JSON.
  const style = baseStyleUrl ?? ownStyleJson;
  if (style === null) return null;
  const bottom = bottomInset + ORNAMENT_MARGIN;
  return (
    <MapView
      ref={mapRef}
      testID="mapbox-map"
      style={StyleSheet.absoluteFill}
      styleURL={style}
      projection="mercator"
      scaleBarEnabled={false}
      pitchEnabled={content.terrainSourceId !== undefined}
      logoPosition={{ left: ORNAMENT_MARGIN, bottom }}
      attributionPosition={{ left: ORNAMENT_MARGIN + LOGO_WIDTH, bottom }}
      onCameraChanged={(state) => onCameraChange(toViewport(state), state.gestures.isGestureActive)}
      onMapIdle={(state) => onIdle(toViewport(state))}
      onPress={({ geometry, properties }) =>
        onPress(toLatLon(geometry.coordinates), {
          x: properties.screenPointX,
          y: properties.screenPointY,
        })
      }
      onLongPress={({ geometry }) => onLongPress(toLatLon(geometry.coordinates))}
      onMapLoadingError={onLoadError}
    >
      <Camera ref={cameraRef} defaultSettings={toCameraStop(initialCamera)} />
      <Images images={imageEntries} />
      <MapboxContent
        key={baseStyleUrl === null ? 'own' : 'mapbox'}
        content={content}
        font={baseStyleUrl === null ? OWN_STYLE_FONT : null}
      />
    </MapView>
  );
}
