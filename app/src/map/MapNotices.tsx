import { formatDayAndMonth } from '@mining-claims/core/time/calendar-date';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Hourglass from 'lucide-react-native/icons/hourglass';
import LocateOff from 'lucide-react-native/icons/locate-off';
import Satellite from 'lucide-react-native/icons/satellite';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { GroundStatusLine } from '../field-tools/GroundStatusLine';
import type { Gps } from '../field-tools/use-gps';
import { useProvince } from '../state/province';
import { useIsOnline, useServices } from '../state/services';
import { MapBanner } from './MapBanner';
import type { MapLayers } from './use-map-layers';
import type { TileLoading } from './use-tile-loading';

const STALE_AFTER_MS = 36 * 3_600_000;

const BLANK_GROUND_WARNING = 'Blank ground may be held.';

interface DataNoticeProps {
  layers: MapLayers;
  tileState: TileLoading['state'];
  onRetry(): void;
}

/** Says when blank ground on the map may not be blank on the registry. */
export function DataNotice({ layers, tileState, onRetry }: DataNoticeProps): ReactNode {
  const { clock } = useServices();
  const province = useProvince();
  const isOnline = useIsOnline();
  const claims = layers.layerList?.layers.find(({ id }) => id === 'claims');

  if (layers.isServerUnavailable && layers.packDate) {
    return (
      <MapBanner
        icon={CloudOff}
        title={isOnline ? 'Weak connection' : 'Offline'}
        detail={`Using the pack from ${formatDayAndMonth(layers.packDate)}`}
        action={isOnline ? { label: 'Retry', onPress: onRetry } : undefined}
      />
    );
  }
  if (layers.isServerUnavailable) {
    return (
      <MapBanner
        icon={CloudOff}
        tone="warning"
        title="Map data unavailable"
        detail={BLANK_GROUND_WARNING}
        action={{ label: 'Retry', onPress: onRetry }}
      />
    );
  }
  if (tileState === 'failed') {
    return (
      <MapBanner
        icon={TriangleAlert}
        tone="warning"
        title="Part of the map didn’t load"
        detail={BLANK_GROUND_WARNING}
        action={{ label: 'Retry', onPress: onRetry }}
      />
    );
  }
  if (tileState === 'slow')
    return <MapBanner icon={Hourglass} title="Still loading" detail={BLANK_GROUND_WARNING} />;
  if (claims?.hasData === false)
    return (
      <MapBanner
        icon={TriangleAlert}
        tone="warning"
        title="Claims not loaded"
        detail={BLANK_GROUND_WARNING}
      />
    );
  if (claims && !layers.drawnLayers.some(({ layer }) => layer.id === 'claims'))
    return <MapBanner icon={EyeOff} title="Claims are hidden" />;
  if (
    claims?.updatedAt &&
    clock.getNow().getTime() - Date.parse(claims.updatedAt) > STALE_AFTER_MS
  ) {
    return (
      <MapBanner
        icon={TriangleAlert}
        tone="warning"
        title="Claims are out of date"
        detail={`Check ${province.registry.name} for recent staking.`}
      />
    );
  }
  return null;
}

export function GpsNotice({ gps, isFollowing }: { gps: Gps; isFollowing: boolean }): ReactNode {
  const { system } = useServices();
  if (gps.state === 'denied' || gps.state === 'unavailable') {
    return (
      <MapBanner
        icon={LocateOff}
        tone="warning"
        title="Location is off"
        detail="Turn it on to see whose ground you’re on."
        action={{ label: 'Settings', onPress: () => void system.openAppSettings() }}
      />
    );
  }
  if (gps.position) return <GroundStatusLine position={gps.position} />;
  return isFollowing && <MapBanner icon={Satellite} title="Waiting for a GPS fix…" />;
}
