import { formatCoordinate } from '@mining-claims/core/coordinates/format-coordinate';
import { expandBounds, getPointBounds } from '@mining-claims/core/geometry/bounds';
import { toPosition, type LatLon } from '@mining-claims/core/geometry/types';
import { getCellKeyAt, getCellPolygon } from '@mining-claims/core/grids/staking-grid';
import { NEARBY_RADIUS_METRES } from '@mining-claims/core/nearby/what-is-here';
import { useAtomValue } from 'jotai';
import Calculator from 'lucide-react-native/icons/calculator';
import Copy from 'lucide-react-native/icons/copy';
import { useEffect, useMemo, type ReactNode } from 'react';
import useSWR from 'swr';
import { useIsPro } from '../../account/entitlement';
import { ProLock } from '../../account/ProLock';
import { QueryView } from '../../api/QueryView';
import { useGeodata } from '../../api/use-api';
import { useMapCamera } from '../../map/map-camera';
import { useMapPanels } from '../../map/map-panels';
import { MapSheet } from '../../map/MapSheet';
import { useSelectionOutline } from '../../map/use-selection-outline';
import { SaveActions } from '../../saved-items/SaveActions';
import { coordinateFormatAtom } from '../../settings/preferences';
import { useProvince } from '../../state/province';
import { useServices } from '../../state/services';
import { ActionTile } from '../../ui/ActionTile';
import { Footnote } from '../../ui/Notice';
import { Row } from '../../ui/Stack';
import { useShowToast } from '../../ui/Toast';
import { usePointMarkers } from '../use-point-markers';
import { GeologySection, NearbySections } from './FeatureSections';
import { CellSection, CellVerdicts } from './CellSection';

interface WhatIsHerePanelProps {
  params: { point: LatLon; name?: string };
}

/** Marks `point` and outlines its cell. */
function usePointOverlay(point: LatLon): void {
  const { grid } = useProvince();
  const { revealBounds } = useMapCamera();
  useSelectionOutline(
    useMemo(() => getCellPolygon(grid, getCellKeyAt(grid, point)), [grid, point]),
  );
  usePointMarkers(useMemo(() => [toPosition(point)], [point]));
  useEffect(
    () => revealBounds(expandBounds(getPointBounds(point), NEARBY_RADIUS_METRES)),
    [point, revealBounds],
  );
}

/** The coordinates and the save actions are free. The report needs Pro. */
export function WhatIsHerePanel({ params: { point, name } }: WhatIsHerePanelProps): ReactNode {
  const geodata = useGeodata();
  const { system } = useServices();
  const { code: province, registry } = useProvince();
  const { pushPanel } = useMapPanels();
  const showToast = useShowToast();
  const isPro = useIsPro();
  const coordinateText = formatCoordinate(point, useAtomValue(coordinateFormatAtom));
  const query = useSWR(isPro ? ['what-is-here', province, point] : null, () =>
    geodata.getPointReport(province, point),
  );
  const ground = query.data?.ground ?? [];
  const cell = ground.find(({ verdict }) => verdict === 'unheld') ?? ground[0];
  usePointOverlay(point);

  async function copyCoordinates(): Promise<void> {
    await system.copyText(coordinateText);
    showToast({ message: 'Coordinates copied' });
  }

  return (
    <MapSheet eyebrow={name ? coordinateText : 'What is here'} title={name ?? coordinateText}>
      {query.data && <CellVerdicts report={query.data} />}
      <Row gap="sm" align="stretch">
        {cell && (
          <ActionTile
            icon={Calculator}
            label="Price cell"
            isPrimary={cell.verdict === 'unheld'}
            onPress={() =>
              pushPanel('Calculator', { cellKeys: [cell.cellKey], tenureRight: cell.tenureRight })
            }
          />
        )}
        <SaveActions subject={{ province, label: name ?? coordinateText, point, record: null }} />
        <ActionTile icon={Copy} label="Copy" onPress={() => void copyCoordinates()} />
      </Row>
      <ProLock feature="what-is-here">
        <QueryView query={query}>
          {(report) =>
            report.ground.length > 0 && (
              <>
                <CellSection report={report} />
                <GeologySection report={report} />
                <NearbySections report={report} />
                <Footnote>Not legal advice. Confirm in {registry.name} before you act.</Footnote>
              </>
            )
          }
        </QueryView>
      </ProLock>
    </MapSheet>
  );
}
