import {
  findAreaProblem,
  MAX_AREA_HECTARES,
  MAX_AREA_POINT_COUNT,
  toPolygon,
  type AreaProblem,
  type NewAreaWatch,
} from '@mining-claims/core/alerts/area-watch';
import type { TenureRight } from '@mining-claims/core/claims/claim';
import { measureAreaHectares } from '@mining-claims/core/geometry/geodesy';
import type { LatLon } from '@mining-claims/core/geometry/types';
import { formatCount } from '@mining-claims/core/text/format-number';
import { useAtomValue } from 'jotai';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { tenureRightFilterAtom } from '../../layers/layer-settings';
import { ClosedDraftNotice } from '../../map/ClosedDraftNotice';
import { Crosshair } from '../../map/Crosshair';
import { useMapPanels } from '../../map/map-panels';
import { MapToolBar, MapToolSheet, ToolTotals } from '../../map/MapTool';
import { useDrawnShape } from '../../map/use-drawn-shape';
import { useToolDraft } from '../../map/use-tool-draft';
import { unitsAtom } from '../../settings/preferences';
import { useProvince } from '../../state/province';
import { useServices } from '../../state/services';
import { Button } from '../../ui/Button';
import { SectionTitle } from '../../ui/Card';
import { Notice } from '../../ui/Notice';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { Column, Row } from '../../ui/Stack';
import { formatLargeArea } from '../format-alert-text';
import { useWatchActions } from '../watches/use-watch-actions';
import { useWatches } from '../watches/use-watches';
import { AreaNameSheet } from './AreaNameSheet';

/** Given when a drawing is restored. */
export type NewAreaWatchParams = { points: LatLon[] } | undefined;

/** Null is every right of the province. */
const RIGHT_OPTIONS: { value: TenureRight | null; label: string }[] = [
  { value: 'mineral', label: 'Mineral' },
  { value: 'placer', label: 'Placer' },
  { value: null, label: 'Both' },
];

function ShapeNotice({ problem }: { problem: AreaProblem | null }): ReactNode {
  const { name } = useProvince();
  const maxArea = formatLargeArea(MAX_AREA_HECTARES, useAtomValue(unitsAtom));
  if (problem === null)
    return (
      <Notice tone="primary" message="You’ll hear when any cell centred in this shape lapses." />
    );
  if (problem === 'too_few_points')
    return (
      <Notice tone="neutral" message="Put the crosshair on each corner and press Add point." />
    );
  const message = {
    self_crossing: 'The shape crosses itself. Move the crosshair or undo a point.',
    too_large: `The shape is over ${maxArea}. Draw it smaller, or watch two areas.`,
    too_small: 'The shape is smaller than a cell. Draw it larger.',
    too_many_points: `An area can have up to ${MAX_AREA_POINT_COUNT} corners. Undo a point.`,
    outside_province: `The shape is outside ${name}.`,
  }[problem];
  return <Notice message={message} />;
}

interface SaveAreaSheetProps {
  points: LatLon[];
  onSaved(): void;
  onClose(): void;
}

function SaveAreaSheet({ points, onSaved, onClose }: SaveAreaSheetProps): ReactNode {
  const province = useProvince();
  const { system } = useServices();
  const { closePanel } = useMapPanels();
  const { sendChange, announceWatch } = useWatchActions();
  const areaCount = useWatches().data?.areas.length ?? 0;
  // One ID for every attempt, so that a retry after a lost response makes no second area.
  const [id] = useState(() => system.createUuid());
  // It starts as the map's filter, so that the area watches the claims that the user drew around.
  const [chosenRight, setChosenRight] = useState(useAtomValue(tenureRightFilterAtom));
  const hasSeveralRights = province.tenureRights.length > 1;
  const tenureRights = hasSeveralRights && chosenRight ? [chosenRight] : [...province.tenureRights];

  async function saveArea(name: string): Promise<void> {
    const body: NewAreaWatch = { province: province.code, name, tenureRights, points };
    await sendChange(`/area-watches/${id}`, { method: 'PUT', body });
    onSaved();
    await announceWatch(`Watching ${name}.`, ['push']);
    closePanel();
  }

  return (
    <AreaNameSheet
      title="Name this area"
      submitLabel="Watch this area"
      initialName={`Area ${areaCount + 1}`}
      onSubmit={saveArea}
      onClose={onClose}
    >
      {hasSeveralRights && (
        <Column gap="sm">
          <SectionTitle>Ground to watch</SectionTitle>
          <SegmentedControl
            label="Ground to watch"
            options={RIGHT_OPTIONS}
            value={chosenRight}
            onChange={setChosenRight}
          />
        </Column>
      )}
    </AreaNameSheet>
  );
}

/** The shape that is saved is the one on screen, whose last corner is under the crosshair. */
export function NewAreaWatchPanel({ params }: { params: NewAreaWatchParams }): ReactNode {
  const { code } = useProvince();
  const units = useAtomValue(unitsAtom);
  const { points, livePoints, addPoint, undoPoint } = useDrawnShape({
    isClosed: true,
    initialPoints: params?.points,
  });
  const draft = { summary: formatCount(points.length, 'drawn point'), params: { points } };
  const { closedDraft, markDraftSaved } = useToolDraft(
    'NewAreaWatch',
    points.length > 0 ? draft : null,
  );

  const [finishedPoints, setFinishedPoints] = useState<LatLon[] | null>(null);
  const problem = findAreaProblem(code, livePoints);
  const areaText =
    problem === 'too_few_points' || problem === 'self_crossing'
      ? '–'
      : formatLargeArea(measureAreaHectares(toPolygon(livePoints)), units);

  return (
    <>
      <Crosshair />
      <MapToolBar title="Draw an area to watch" onUndo={undoPoint} canUndo={points.length > 0} />
      <MapToolSheet
        footer={
          <Row gap="sm" align="stretch">
            <Button
              icon={Plus}
              label="Add point"
              variant={problem === null ? 'secondary' : 'primary'}
              isDisabled={points.length >= MAX_AREA_POINT_COUNT}
              onPress={addPoint}
              style={styles.button}
            />
            <Button
              label="Finish"
              variant={problem === null ? 'primary' : 'secondary'}
              isDisabled={problem !== null}
              onPress={() => setFinishedPoints(livePoints)}
              style={styles.button}
            />
          </Row>
        }
      >
        <ToolTotals
          totals={[
            { value: areaText, label: `of ${formatLargeArea(MAX_AREA_HECTARES, units)}` },
            { value: String(points.length), label: points.length === 1 ? 'point' : 'points' },
          ]}
        />
        {points.length === 0 && closedDraft ? (
          <ClosedDraftNotice draft={closedDraft} />
        ) : (
          <ShapeNotice problem={problem} />
        )}
      </MapToolSheet>
      {finishedPoints && (
        <SaveAreaSheet
          points={finishedPoints}
          onSaved={markDraftSaved}
          onClose={() => setFinishedPoints(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ button: { flex: 1 } });
