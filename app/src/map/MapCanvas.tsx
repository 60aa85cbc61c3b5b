import { useAtomValue, useStore } from 'jotai';
import { useMemo, useState, type ReactNode, type RefObject } from 'react';
import { MAP_IMAGES } from '../../assets/map-images';
import { useTileToken } from '../account/use-tile-token';
import type { MapViewComponent, MapViewHandle } from '../platform/map-view';
import { useServices } from '../state/services';
import { sheetHeightAtom } from './map-camera';
import { overlaysAtom, pressListenerAtom } from './map-overlays';
import { useMapPanels } from './map-panels';
import type { CameraControl } from './use-camera-control';
import type { MapLayers } from './use-map-layers';
import { useRecordPress } from './use-record-press';
import type { TileLoading } from './use-tile-loading';

interface MapCanvasProps {
  MapView: MapViewComponent;
  mapRef: RefObject<MapViewHandle | null>;
  layers: MapLayers;
  camera: CameraControl;
  tileLoading: TileLoading;
  isToolOpen: boolean;
  onGesture(): void;
  onIdle(): void;
}

/** The map itself: the catalog's layers, the overlays above them, and what a tap does. */
export function MapCanvas({
  MapView,
  mapRef,
  layers,
  camera,
  tileLoading,
  isToolOpen,
  onGesture,
  onIdle,
}: MapCanvasProps): ReactNode {
  const store = useStore();
  const { apiUrl, system } = useServices();
  const { openPanel } = useMapPanels();
  const tileToken = useTileToken();
  const overlaysById = useAtomValue(overlaysAtom);
  const sheetHeight = useAtomValue(sheetHeightAtom);
  const [initialCamera] = useState(camera.getInitialCamera);
  const openRecordAt = useRecordPress(mapRef, layers, camera.moveCamera);

  const content = useMemo(() => {
    const parts = [
      layers.content,
      ...Object.values(overlaysById).filter((overlay) => overlay !== null),
    ];
    return {
      ...layers.content,
      sources: Object.fromEntries(parts.flatMap((part) => Object.entries(part.sources))),
      layers: parts.flatMap((part) => part.layers),
    };
  }, [layers.content, overlaysById]);

  return (
    <MapView
      ref={mapRef}
      baseStyleUrl={layers.baseStyleUrl}
      content={content}
      images={MAP_IMAGES}
      initialCamera={initialCamera}
      tileAuthorization={
        tileToken === null ? null : { urlPrefix: `${apiUrl}/tiles/pro/`, token: tileToken }
      }
      bottomInset={sheetHeight}
      onCameraChange={(viewport, isGesture) => {
        camera.handleCameraChange(viewport);
        tileLoading.handleCameraChange();
        if (isGesture) onGesture();
      }}
      onIdle={(viewport) => {
        camera.handleIdle(viewport);
        tileLoading.handleIdle();
        onIdle();
      }}
      onPress={(point, screenPoint) => {
        const listener = store.get(pressListenerAtom);
        if (listener) listener.onPress(point);
        else if (!isToolOpen) void openRecordAt(point, screenPoint);
      }}
      onLongPress={(point) => {
        if (isToolOpen) return;
        system.playSelectionHaptic();
        openPanel('WhatIsHere', { point });
      }}
      onLoadError={() => {
        tileLoading.handleLoadError();
        if (!layers.isServerUnavailable) layers.reloadLayerList();
      }}
    />
  );
}
