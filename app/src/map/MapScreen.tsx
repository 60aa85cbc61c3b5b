import { useAtomValue, useStore } from 'jotai';
import MapIcon from 'lucide-react-native/icons/map';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AccountNotice } from '../account/AccountNotice';
import { AreaWatchOverlay } from '../alerts/AreaWatchOverlay';
import { useFollowMode } from '../field-tools/use-follow-mode';
import { usePositionOverlay } from '../field-tools/use-position-overlay';
import { PANELS } from '../navigation/panels';
import { probeServer } from '../offline/server-speed';
import type { MapViewHandle } from '../platform/map-view';
import { SavedItemsOverlay } from '../saved-items/SavedItemsOverlay';
import { useProvince } from '../state/province';
import { useServices } from '../state/services';
import { Column, Row } from '../ui/Stack';
import { StateView } from '../ui/StateView';
import { SPACING } from '../ui/theme';
import { useToastClearance } from '../ui/Toast';
import { sheetHeightAtom } from './map-camera';
import { panelStackAtom } from './map-panels';
import { MapAttribution } from './MapAttribution';
import { AddButton, GpsButton, ViewButtons } from './MapButtons';
import { MapCanvas } from './MapCanvas';
import { MapInfo } from './MapInfo';
import { MapLegend } from './MapLegend';
import { DataNotice, GpsNotice } from './MapNotices';
import { MapSearchBar } from './MapSearchBar';
import { PanelHost } from './PanelHost';
import { TenureRightFilter } from './TenureRightFilter';
import { useCameraControl } from './use-camera-control';
import { useMapLayers } from './use-map-layers';
import { useTileLoading } from './use-tile-loading';

const TILT_DEGREES = 60;
/** The row that has Mapbox's logo on the left and the data's credit on the right. */
const CREDIT_ROW_HEIGHT = 32;
const MAPBOX_LOGO_WIDTH = 124;
const TOOL_BAR_HEIGHT = 60;

/** The scale and the buttons above the tab bar. They rise while a toast is shown. */
function BottomControls({ children }: { children: ReactNode }): ReactNode {
  const bottom = CREDIT_ROW_HEIGHT + useToastClearance();
  return (
    <Row gap="sm" align="flex-end" justify="space-between" style={[styles.bottom, { bottom }]}>
      {children}
    </Row>
  );
}

function ProvinceMap(): ReactNode {
  const { MapView } = useServices();
  const store = useStore();
  const province = useProvince();
  const insets = useSafeAreaInsets();
  const panel = useAtomValue(panelStackAtom).at(-1);
  const sheetHeight = useAtomValue(sheetHeightAtom);
  const mapRef = useRef<MapViewHandle>(null);
  const [idleCount, setIdleCount] = useState(0);
  const camera = useCameraControl(province, mapRef);
  const layers = useMapLayers(province, camera.idleViewport);
  const tileLoading = useTileLoading(layers);
  const follow = useFollowMode(camera.moveCamera);
  usePositionOverlay(follow.gps.position);

  const { moveCamera } = camera;
  const is3d = layers.content.terrainSourceId !== undefined;
  const isMapLoaded = camera.idleViewport !== null;
  const isToolOpen = panel !== undefined && PANELS[panel.name].isTool === true;
  useEffect(() => {
    if (isMapLoaded) moveCamera({ pitch: is3d ? TILT_DEGREES : 0 });
  }, [is3d, isMapLoaded, moveCamera]);

  function reloadMap(): void {
    void probeServer(store).then(layers.reloadLayerList);
    tileLoading.reloadTiles();
  }

  function resetNorth(): void {
    follow.stopFollowing();
    moveCamera({ heading: 0 });
  }

  return (
    <View style={styles.screen} onLayout={camera.handleLayout}>
      {MapView ? (
        <MapCanvas
          key={tileLoading.reloadCount}
          MapView={MapView}
          mapRef={mapRef}
          layers={layers}
          camera={camera}
          tileLoading={tileLoading}
          isToolOpen={isToolOpen}
          onGesture={follow.stopFollowing}
          onIdle={() => setIdleCount((count) => count + 1)}
        />
      ) : (
        <StateView
          icon={MapIcon}
          tone="warning"
          title="The map can’t start"
          message="This build of the app has no Mapbox token. Search, saved work and alerts still work."
        />
      )}
      <AreaWatchOverlay />
      <SavedItemsOverlay />

      <Column
        gap="sm"
        style={[styles.top, { top: insets.top + SPACING.sm + (isToolOpen ? TOOL_BAR_HEIGHT : 0) }]}
      >
        {!panel && <MapSearchBar />}
        <Row gap="sm" align="flex-start" style={styles.passThrough}>
          <Column gap="sm" isFlexible style={styles.passThrough}>
            {!panel && <MapLegend mapRef={mapRef} content={layers.content} idleCount={idleCount} />}
            {!panel && <TenureRightFilter />}
            <DataNotice layers={layers} tileState={tileLoading.state} onRetry={reloadMap} />
            {!panel && <GpsNotice gps={follow.gps} isFollowing={follow.mode !== 'off'} />}
            {!panel && <AccountNotice />}
          </Column>
          {!panel && <ViewButtons is3d={is3d} onResetNorth={resetNorth} />}
        </Row>
      </Column>
      {!panel && (
        <BottomControls>
          <View style={styles.info}>
            <MapInfo layers={layers} />
          </View>
          <Column gap="md" align="center">
            <GpsButton follow={follow} />
            <AddButton />
          </Column>
        </BottomControls>
      )}
      <View style={[styles.credit, { bottom: sheetHeight + 6 }]}>
        <MapAttribution layers={layers} />
      </View>
      {panel && <PanelHost panel={panel} />}
    </View>
  );
}

export function MapScreen(): ReactNode {
  return <ProvinceMap key={useProvince().code} />;
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  passThrough: { pointerEvents: 'box-none' },
  top: { position: 'absolute', left: SPACING.md, right: SPACING.md, pointerEvents: 'box-none' },
  bottom: {
    position: 'absolute',
    left: SPACING.md,
    right: SPACING.md,
    pointerEvents: 'box-none',
  },
  info: { flexShrink: 1 },
  credit: {
    position: 'absolute',
    left: MAPBOX_LOGO_WIDTH,
    right: SPACING.md,
    alignItems: 'flex-end',
    pointerEvents: 'box-none',
  },
});
