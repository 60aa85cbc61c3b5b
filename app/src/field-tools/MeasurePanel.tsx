import { measureAreaHectares, measureCourse } from '@mining-claims/core/geometry/geodesy';
import { toPosition, type LatLon } from '@mining-claims/core/geometry/types';
import {
  formatArea,
  formatDistance,
  type UnitSystem,
} from '@mining-claims/core/text/format-measure';
import { crossesItself } from '@mining-claims/core/geometry/crosses-itself';
import { formatCount } from '@mining-claims/core/text/format-number';
import { useAtomValue } from 'jotai';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { ClosedDraftNotice } from '../map/ClosedDraftNotice';
import { Crosshair } from '../map/Crosshair';
import { MapToolBar, MapToolSheet, ToolTotals } from '../map/MapTool';
import { useDrawnShape } from '../map/use-drawn-shape';
import { useToolDraft } from '../map/use-tool-draft';
import { unitsAtom } from '../settings/preferences';
import { Button } from '../ui/Button';
import { SegmentedControl } from '../ui/SegmentedControl';

/** Given when a measurement is restored. */
export type MeasureParams = { points: LatLon[]; isClosed: boolean } | undefined;

const MODES = [
  { value: false, label: 'Distance' },
  { value: true, label: 'Area' },
];

type Totals = Parameters<typeof ToolTotals>[0]['totals'];

function measureLegs(path: LatLon[]): ReturnType<typeof measureCourse>[] {
  return path.slice(1).map((point, index) => measureCourse(path[index] ?? point, point));
}

function formatLength(path: LatLon[], units: UnitSystem): string {
  return formatDistance(
    measureLegs(path).reduce((sum, leg) => sum + leg.distanceMetres, 0),
    units,
  );
}

function getDistanceTotals(points: LatLon[], units: UnitSystem): Totals {
  const lastLeg = measureLegs(points).at(-1);
  return [
    { value: formatLength(points, units), label: 'distance' },
    {
      value: lastLeg ? `${Math.round(lastLeg.bearingDegrees) % 360}°` : '–',
      label: 'true bearing',
    },
  ];
}

function getAreaTotals(points: LatLon[], units: UnitSystem): Totals {
  const ring = [...points, ...points.slice(0, 1)];
  const polygon = { type: 'Polygon' as const, coordinates: [ring.map(toPosition)] };
  const area =
    points.length > 3 && crossesItself(polygon)
      ? { value: '–', label: 'the shape crosses itself' }
      : { value: formatArea(measureAreaHectares(polygon), units), label: 'area' };
  return [area, { value: formatLength(ring, units), label: 'perimeter' }];
}

export function MeasurePanel({ params }: { params: MeasureParams }): ReactNode {
  const units = useAtomValue(unitsAtom);
  const [isClosed, setIsClosed] = useState(params?.isClosed ?? false);
  const shape = useDrawnShape({ isClosed, initialPoints: params?.points });
  const { points } = shape;
  const draft = {
    summary: formatCount(points.length, 'measured point'),
    params: { points, isClosed },
  };
  const { closedDraft } = useToolDraft('Measure', points.length > 0 ? draft : null);
  return (
    <>
      <Crosshair />
      <MapToolBar
        title="Move the map to measure"
        onUndo={shape.undoPoint}
        canUndo={points.length > 0}
      />
      <MapToolSheet footer={<Button icon={Plus} label="Add point" onPress={shape.addPoint} />}>
        <SegmentedControl
          label="What to measure"
          options={MODES}
          value={isClosed}
          onChange={setIsClosed}
        />
        <ToolTotals
          totals={(isClosed ? getAreaTotals : getDistanceTotals)(shape.livePoints, units)}
        />
        {points.length === 0 && closedDraft && <ClosedDraftNotice draft={closedDraft} />}
      </MapToolSheet>
    </>
  );
}
