import { getPointBounds, intersectsBounds } from '@mining-claims/core/geometry/bounds';
import { measureCourse } from '@mining-claims/core/geometry/geodesy';
import type { LatLon } from '@mining-claims/core/geometry/types';
import { useAtomValue } from 'jotai';
import LandPlot from 'lucide-react-native/icons/land-plot';
import { useState, type ReactNode } from 'react';
import useSWR from 'swr';
import { useGeodata } from '../api/use-api';
import { useMapPanels } from '../map/map-panels';
import { MapBanner } from '../map/MapBanner';
import type { GpsPosition } from '../platform/location';
import { unitsAtom } from '../settings/preferences';
import { useProvince } from '../state/province';
import { describeAccuracy, describeGround } from './describe-ground';

/** The status is looked up again after the user has moved this far. */
const REQUERY_METRES = 5;

/** Says whose ground the user stands on. */
export function GroundStatusLine({ position }: { position: GpsPosition }): ReactNode {
  const province = useProvince();
  const geodata = useGeodata();
  const units = useAtomValue(unitsAtom);
  const { openPanel } = useMapPanels();
  const [point, setPoint] = useState<LatLon>({ lat: position.lat, lon: position.lon });
  if (measureCourse(point, position).distanceMetres > REQUERY_METRES)
    setPoint({ lat: position.lat, lon: position.lon });
  const isInProvince = intersectsBounds(province.bounds, getPointBounds(point));
  const { data: status, error } = useSWR(
    isInProvince && ['ground-status', province.code, point],
    () => geodata.getGroundStatus(province.code, point),
    { keepPreviousData: true },
  );

  if (!isInProvince) return null;
  if (!status) {
    return (
      <MapBanner
        icon={LandPlot}
        tone={error ? 'warning' : 'neutral'}
        title={
          error ? 'Can’t check this ground without a signal or a pack' : 'Checking the ground…'
        }
        detail={describeAccuracy(position, units)}
      />
    );
  }
  const { lines, detail, tone } = describeGround(province, status, position, units);
  const tenureId = status.titles.find(({ isInside }) => isInside)?.tenureId;
  return (
    <MapBanner
      icon={LandPlot}
      tone={tone}
      title={lines.join('\n')}
      detail={detail}
      action={
        tenureId && tone === 'info'
          ? { label: 'View', onPress: () => openPanel('Claim', { tenureId }) }
          : undefined
      }
    />
  );
}
