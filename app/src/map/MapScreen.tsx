import { useAtomValue, useStore } from 'jotai';
import { useRef, type ReactNode } from 'react';
import { View } from 'react-native';
import { AreaWatchOverlay } from '../alerts/AreaWatchOverlay';
import type { MapViewHandle } from '../platform/map-view';
import { SavedItemsOverlay } from '../saved-items/SavedItemsOverlay';
import { useProvince } from '../state/province';
import { useServices } from '../state/services';
import { viewportAtom } from './map-camera';
import { overlaysAtom, pressListenerAtom } from './map-overlays';
import { panelStackAtom, useMapPanels } from './map-panels';
import { PanelHost } from './PanelHost';
import { useCameraControl } from './use-camera-control';

export function MapScreen(): ReactNode {
  const { MapView } = useServices();
  const store = useStore();
  const mapRef = useRef<MapViewHandle>(null);
  const camera = useCameraControl(useProvince(), mapRef);
  const panel = useAtomValue(panelStackAtom).at(-1);
  const { openPanel } = useMapPanels();
  const overlays = Object.values(useAtomValue(overlaysAtom)).filter((overlay) => overlay !== null);
  return (
    <View style={{ flex: 1 }} onLayout={camera.handleLayout}>
      {MapView && (
        <MapView
          ref={mapRef}
          baseStyleUrl={null}
          content={{
            sources: Object.assign({}, ...overlays.map((overlay) => overlay.sources)),
            layers: overlays.flatMap((overlay) => overlay.layers),
          }}
          images={{}}
          initialCamera={camera.initialCamera}
          tileAuthorization={null}
          bottomInset={0}
          onCameraChange={(viewport) => store.set(viewportAtom, viewport)}
          onIdle={camera.handleIdle}
          onPress={(point) => store.get(pressListenerAtom)?.onPress(point)}
          onLongPress={(point) => openPanel('WhatIsHere', { point })}
          onLoadError={() => {}}
        />
      )}
      <AreaWatchOverlay />
      <SavedItemsOverlay />
      {panel && <PanelHost panel={panel} />}
    </View>
  );
}
