import { latLonSchema } from '@mining-claims/core/geometry/types';
import {
  provinceCodeSchema,
  type ProvinceConfig,
} from '@mining-claims/core/provinces/province-config';
import { useAtom, useAtomValue, useStore } from 'jotai';
import { useCallback, useEffect, useState, type RefObject } from 'react';
import { useWindowDimensions, type LayoutChangeEvent } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { z } from 'zod';
import type { Camera, MapViewHandle, Viewport } from '../platform/map-view';
import { createPersistedAtom } from '../state/persisted-atom';
import { fitCamera, revealCamera } from './fit-camera';
import { cameraRequestAtom, sheetHeightAtom, viewportAtom } from './map-camera';

const ANIMATION_MS = 600;
/** The search bar or the tool bar, with its margins. */
const TOP_BAR_HEIGHT = 68;
const PROVINCE_MAX_ZOOM = 8;

const savedCamerasAtom = createPersistedAtom(
  'cameras',
  z.partialRecord(provinceCodeSchema, z.object({ centre: latLonSchema, zoom: z.number() })),
  {},
);

/** True after a pan, at one zoom, of more than a quarter of the width or height of `from`. */
function hasPannedFar(from: Viewport, to: Viewport): boolean {
  const [west, south, east, north] = from.bounds;
  const isFar =
    4 * Math.abs(to.centre.lon - from.centre.lon) > east - west ||
    4 * Math.abs(to.centre.lat - from.centre.lat) > north - south;
  return isFar && Math.abs(to.zoom - from.zoom) < 0.01;
}

export interface CameraControl {
  /** The camera for a map that is about to mount. */
  getInitialCamera(): Camera;
  /** Where the camera last came to rest, or passed in a long pan. Null until the map has loaded. */
  idleViewport: Viewport | null;
  moveCamera(camera: Partial<Camera>): void;
  handleCameraChange(viewport: Viewport): void;
  handleIdle(viewport: Viewport): void;
  handleLayout(event: LayoutChangeEvent): void;
}

/** Restores and saves the camera of `province`, and carries out the requests of `useMapCamera`. */
export function useCameraControl(
  province: ProvinceConfig,
  mapRef: RefObject<MapViewHandle | null>,
): CameraControl {
  const store = useStore();
  const windowSize = useWindowDimensions();
  const topInset = useSafeAreaInsets().top + TOP_BAR_HEIGHT;
  const sheetHeight = useAtomValue(sheetHeightAtom);
  const isMotionReduced = useReducedMotion();
  const [request, setRequest] = useAtom(cameraRequestAtom);
  const [{ width, height }, setSize] = useState({
    width: windowSize.width,
    height: windowSize.height,
  });
  const [idleViewport, setIdleViewport] = useState<Viewport | null>(null);

  const moveCamera = useCallback(
    (camera: Partial<Camera>) =>
      mapRef.current?.moveCamera(camera, isMotionReduced ? 0 : ANIMATION_MS),
    [mapRef, isMotionReduced],
  );

  useEffect(() => {
    if (!request || !idleViewport) return;
    // The delay of one frame lets a sheet that opens with the request report its height.
    const frameId = requestAnimationFrame(() => {
      const frame = { width, height, topInset, bottomInset: sheetHeight };
      const { bounds, maxZoom, isOnlyIfHidden } = request;
      const camera = isOnlyIfHidden
        ? revealCamera(bounds, frame, maxZoom, store.get(viewportAtom) ?? idleViewport)
        : fitCamera(bounds, frame, maxZoom);
      if (camera) moveCamera(camera);
      setRequest(null);
    });
    return () => cancelAnimationFrame(frameId);
  }, [request, idleViewport, width, height, topInset, sheetHeight, store, moveCamera, setRequest]);

  return {
    getInitialCamera() {
      if (idleViewport) return idleViewport;
      const frame = { width, height, topInset: 0, bottomInset: 0 };
      const savedCamera = store.get(savedCamerasAtom)[province.code];
      const camera = savedCamera ?? fitCamera(province.bounds, frame, PROVINCE_MAX_ZOOM);
      return { ...camera, heading: 0, pitch: 0 };
    },
    idleViewport,
    moveCamera,
    handleCameraChange(viewport) {
      store.set(viewportAtom, viewport);
      // While it follows the compass, the camera never comes to rest.
      if (idleViewport && hasPannedFar(idleViewport, viewport)) setIdleViewport(viewport);
    },
    handleIdle(viewport) {
      // The map also goes idle after its content changes, with the camera where it was.
      if (viewport.bounds.join() !== idleViewport?.bounds.join()) setIdleViewport(viewport);
      store.set(viewportAtom, viewport);
      void store.set(savedCamerasAtom, (cameras) => ({
        ...cameras,
        [province.code]: { centre: viewport.centre, zoom: viewport.zoom },
      }));
    },
    handleLayout({ nativeEvent: { layout } }) {
      // A screen that another covers can report a size of zero.
      if (layout.height > 0) setSize(layout);
    },
  };
}
