import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import {
  lapsedGroundSchema,
  type Lapse,
  type LapsedGround,
} from '@mining-claims/core/alerts/ledger';
import { ApiError } from '@mining-claims/core/api/api-error';
import { formatArea } from '@mining-claims/core/text/format-measure';
import { formatCount, formatNumber } from '@mining-claims/core/text/format-number';
import { formatDate, type CalendarDate } from '@mining-claims/core/time/calendar-date';
import { useAtomValue } from 'jotai';
import BookOpenText from 'lucide-react-native/icons/book-open-text';
import Calculator from 'lucide-react-native/icons/calculator';
import Copy from 'lucide-react-native/icons/copy';
import type { ReactNode } from 'react';
import { useIsPro } from '../../account/entitlement';
import { ProLock } from '../../account/ProLock';
import { QueryView } from '../../api/QueryView';
import { useMapPanels } from '../../map/map-panels';
import { MapSheet } from '../../map/MapSheet';
import { ToolTotals } from '../../map/MapTool';
import { OfficialLinkRow } from '../../records/OfficialLinkRow';
import { unitsAtom } from '../../settings/preferences';
import { useProvince } from '../../state/province';
import { useServices } from '../../state/services';
import { Button, IconButton } from '../../ui/Button';
import { Section } from '../../ui/Card';
import { Footnote, Notice } from '../../ui/Notice';
import { Column } from '../../ui/Stack';
import { StateView } from '../../ui/StateView';
import { SPACING } from '../../ui/theme';
import { useShowToast } from '../../ui/Toast';
import { joinParts } from '../format-alert-text';
import { useAlertQuery } from '../use-alert-query';
import { useWatches } from '../watches/use-watches';
import { countCells, listPriceActions } from './describe-lapses';
import { LapseSection } from './LapseSection';
import { useLapsedCellsOverlay } from './use-lapsed-cells-overlay';

/** An entry of an area's ledger, or a row of the released list. */
export type LapsedGroundParams = { lapsedAt: CalendarDate } & (
  { areaWatchId: string } | { tenureId: string }
);

interface GroundProps {
  ground: LapsedGround;
}

function GroundSummary({ ground, isStale }: GroundProps & { isStale: boolean }): ReactNode {
  const units = useAtomValue(unitsAtom);
  const { pushPanel } = useMapPanels();
  const areaHectares = ground.lapses.reduce((sum, lapse) => sum + lapse.areaHectares, 0);
  return (
    <Column gap="md">
      <ToolTotals
        totals={[
          { value: formatArea(areaHectares, units), label: 'lapsed' },
          {
            value:
              ground.missingLayerNames.length > 0 && countCells(ground, 'restricted') === 0
                ? '–'
                : formatNumber(countCells(ground, 'restricted')),
            label: 'restricted',
          },
          { value: formatNumber(countCells(ground, 'restaked')), label: 'staked again' },
        ]}
      />
      {isStale && (
        <Notice message="Can’t reach the server. These cells may have been staked since." />
      )}
      {ground.missingLayerNames.length > 0 && (
        <Notice
          title="Restrictions not checked"
          message={`This ground may be closed. Not loaded: ${ground.missingLayerNames.join(', ')}.`}
        />
      )}
      {listPriceActions(ground).map(({ label, params }) => (
        <Button
          key={label}
          icon={Calculator}
          label={label}
          onPress={() => pushPanel('Calculator', params)}
        />
      ))}
    </Column>
  );
}

function LapseList({ ground, isStale }: GroundProps & { isStale: boolean }): ReactNode {
  const { registry, reopening } = useProvince();
  useLapsedCellsOverlay(ground);
  return (
    <BottomSheetFlatList<Lapse>
      data={ground.lapses}
      keyExtractor={(lapse, index) => `${lapse.tenureId}/${index}`}
      contentContainerStyle={{ gap: SPACING.md, paddingBottom: SPACING.lg }}
      ListHeaderComponent={<GroundSummary ground={ground} isStale={isStale} />}
      renderItem={({ item }) => <LapseSection lapse={item} />}
      ListFooterComponent={
        <Column gap="md">
          <Section>
            <OfficialLinkRow
              title={`Check in ${registry.name}`}
              subtitle="The registry may be ahead of last night’s data"
              url={registry.url}
            />
          </Section>
          <Footnote>
            {reopening ? 'Times are the registry’s own.' : 'The reopening time isn’t known here.'}{' '}
            Not legal advice.
          </Footnote>
        </Column>
      }
    />
  );
}

function CopyCellsButton({ ground }: GroundProps): ReactNode {
  const { system } = useServices();
  const showToast = useShowToast();
  const cellIds = new Set(ground.lapses.flatMap(({ cells }) => cells.map((cell) => cell.cellId)));

  async function copyCellIds(): Promise<void> {
    await system.copyText([...cellIds].sort().join(', '));
    showToast({ message: `Copied ${formatCount(cellIds.size, 'cell ID')}.` });
  }

  return <IconButton icon={Copy} label="Copy cell IDs" onPress={() => void copyCellIds()} />;
}

export function LapsedGroundPanel({ params }: { params: LapsedGroundParams }): ReactNode {
  const province = useProvince();
  const isPro = useIsPro();
  const isLedger = 'areaWatchId' in params;
  const area = useWatches().data?.areas.find(({ id }) => isLedger && id === params.areaWatchId);
  const path = isLedger
    ? `/ledger/${params.areaWatchId}/${params.lapsedAt}`
    : `/provinces/${province.code}/released/${params.lapsedAt}/${encodeURIComponent(params.tenureId)}`;
  const query = useAlertQuery(isPro ? path : null, lapsedGroundSchema);
  const isAreaDeleted = query.error instanceof ApiError && query.error.code === 'area_not_found';
  const ground = isAreaDeleted ? undefined : query.data;
  return (
    <MapSheet
      eyebrow={joinParts(area?.name ?? province.name, formatDate(params.lapsedAt))}
      title={ground ? `${formatCount(countCells(ground), 'cell')} lapsed` : 'Lapsed ground'}
      headerAction={ground && <CopyCellsButton ground={ground} />}
      isScrollable={!ground}
    >
      <ProLock feature="open-ground">
        {isAreaDeleted ? (
          <StateView
            icon={BookOpenText}
            tone="neutral"
            title="This area has been deleted"
            message="Its ledger went with it. Recent lapses are still under Released, in Alerts."
          />
        ) : (
          <QueryView query={query}>
            {(data) => <LapseList ground={data} isStale={query.error !== undefined} />}
          </QueryView>
        )}
      </ProLock>
    </MapSheet>
  );
}
