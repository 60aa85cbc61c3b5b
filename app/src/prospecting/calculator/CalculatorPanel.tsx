import type { TenureRight } from '@mining-claims/core/claims/claim';
import type { CellKey } from '@mining-claims/core/grids/staking-grid';
import { PROSPECTING_RULES } from '@mining-claims/core/prospecting/prospecting-rules';
import { MAX_SELECTED_CELL_COUNT } from '@mining-claims/core/staking/group-cells';
import { formatTractDescription } from '@mining-claims/core/staking/tract-description';
import { formatArea } from '@mining-claims/core/text/format-measure';
import { formatCount, formatMoney, formatNumber } from '@mining-claims/core/text/format-number';
import { formatDate } from '@mining-claims/core/time/calendar-date';
import { useAtomValue } from 'jotai';
import Copy from 'lucide-react-native/icons/copy';
import Info from 'lucide-react-native/icons/info';
import { useState, type ReactNode } from 'react';
import { useIsPro } from '../../account/entitlement';
import { ProLock } from '../../account/ProLock';
import { TENURE_RIGHT_NAMES } from '../../claims/describe-claim';
import { tenureRightFilterAtom } from '../../layers/layer-settings';
import { ClosedDraftNotice } from '../../map/ClosedDraftNotice';
import { MapSheet } from '../../map/MapSheet';
import { MapToolBar, MapToolSheet, ToolTotals } from '../../map/MapTool';
import { useToolDraft } from '../../map/use-tool-draft';
import { coordinateFormatAtom, unitsAtom } from '../../settings/preferences';
import { useProvince } from '../../state/province';
import { useServices } from '../../state/services';
import { Button } from '../../ui/Button';
import { Section } from '../../ui/Card';
import { ListRow } from '../../ui/ListRow';
import { Footnote, Notice } from '../../ui/Notice';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { Text } from '../../ui/Text';
import { useShowToast } from '../../ui/Toast';
import { GroundNotices } from './GroundNotices';
import { StakingDetailsSheet } from './StakingDetailsSheet';
import { useCellSelection } from './use-cell-selection';
import { useGroundCheck } from './use-ground-check';
import { useSelectionOverlay } from './use-selection-overlay';
import { useStakingQuote, type StakingQuote } from './use-staking-quote';

export interface CalculatorParams {
  /** Preselected. Those beyond the limit are left out, with a notice. */
  cellKeys?: CellKey[];
  tenureRight?: TenureRight;
  /** True when `cellKeys` is the user's own selection, restored after the tool was closed. */
  isRestored?: boolean;
}

function describeRate({ fee, cellCount, feeTableQuery }: StakingQuote): string {
  if (!fee) return 'fee';
  if (fee.rateCents === null) return 'CAD, tiered';
  const rate = formatMoney(fee.rateCents);
  if (feeTableQuery.feeTable?.unit === 'hectare') return `${rate} CAD a ha`;
  return cellCount === 0 ? `${rate} CAD a cell` : `${cellCount} × ${rate} CAD`;
}

function QuoteTotals({ quote }: { quote: StakingQuote }): ReactNode {
  const units = useAtomValue(unitsAtom);
  const { cellCount, areaHectares, fee } = quote;
  return (
    <ToolTotals
      totals={[
        { value: String(cellCount), label: `of ${MAX_SELECTED_CELL_COUNT} cells` },
        {
          value: formatNumber(areaHectares, 1),
          label: units === 'metric' ? 'hectares' : `ha (${formatArea(areaHectares, units)})`,
        },
        { value: fee ? formatMoney(fee.amountCents) : '–', label: describeRate(quote) },
      ]}
    />
  );
}

function SummaryRow({ quote, onPress }: { quote: StakingQuote; onPress(): void }): ReactNode {
  const { code, registry } = useProvince();
  const { formatCells, isDiscretionary } = PROSPECTING_RULES[code];
  if (quote.cellCount === 0)
    return (
      <ListRow
        icon={Info}
        title={isDiscretionary ? 'First time applying?' : 'First time staking?'}
        subtitle={`What ${registry.name} requires`}
        onPress={onPress}
      />
    );
  return (
    <ListRow title={quote.workText ? `Then ${quote.workText}` : 'Selected cells'} onPress={onPress}>
      <Text variant="caption" color="textSecondary" numberOfLines={1}>
        {formatCells(quote.groups.flatMap((group) => group.cellKeys)).join('; ')}
      </Text>
    </ListRow>
  );
}

function FeeFootnote({ fee }: Pick<StakingQuote, 'fee'>): ReactNode {
  const { registry } = useProvince();
  return (
    <Footnote>
      An estimate, not legal advice. Confirm in {registry.name}.
      {fee &&
        ` ${fee.isConfirmed ? 'Fees' : 'Unconfirmed fees'} as of ${formatDate(fee.updatedOn)}.`}
    </Footnote>
  );
}

/** The right that was asked for, or else the one that the map shows. */
function useInitialRight(requestedRight: TenureRight | undefined): TenureRight {
  const { tenureRights } = useProvince();
  const shownRight = useAtomValue(tenureRightFilterAtom);
  return tenureRights.find((right) => right === (requestedRight ?? shownRight)) ?? 'mineral';
}

function Calculator({ params }: { params: CalculatorParams }): ReactNode {
  const { code: province, tenureRights, registry } = useProvince();
  const { system } = useServices();
  const showToast = useShowToast();
  const coordinateFormat = useAtomValue(coordinateFormatAtom);
  const [tenureRight, setTenureRight] = useState(useInitialRight(params.tenureRight));
  const [areDetailsOpen, setAreDetailsOpen] = useState(false);
  const selection = useCellSelection(params.cellKeys);
  const quote = useStakingQuote(selection.cellKeys, tenureRight);
  const check = useGroundCheck(selection.cellKeys, tenureRight);
  useSelectionOverlay(selection.cellKeys, check);
  // An unchanged preselection can be opened again from its target or ledger entry.
  const isUserSelection = selection.canUndo || params.isRestored;
  const draft = {
    summary: formatCount(quote.cellCount, 'selected cell'),
    params: { cellKeys: selection.cellKeys, tenureRight, isRestored: true },
  };
  const { closedDraft } = useToolDraft(
    'Calculator',
    isUserSelection && quote.cellCount > 0 ? draft : null,
  );

  const { fee, feeTableQuery, cellCount } = quote;
  const { isDiscretionary } = PROSPECTING_RULES[province];
  const selectionTitle = isDiscretionary ? 'Tap cells to apply for' : 'Tap cells to select them';
  const openDetails = (): void => setAreDetailsOpen(true);
  const getDescription = (): string =>
    formatTractDescription(province, tenureRight, quote.groups, coordinateFormat);

  async function copyDescription(): Promise<void> {
    await system.copyText(getDescription());
    if (check.warnings.length > 0)
      showToast({
        message: `Copied, with ${formatCount(check.warnings.length, 'warning')}.`,
        action: { label: 'Review', onPress: openDetails },
      });
    else if (check.status !== 'checked' || check.missingLayerNames.length > 0)
      showToast({
        message: `Copied, but this ground is not checked. Confirm in ${registry.name}.`,
      });
    else showToast({ message: `Copied. Check the corners in ${registry.name}.` });
  }

  return (
    <>
      <MapToolBar
        title={selection.isGridHidden ? 'Tap the map to zoom in to the cells' : selectionTitle}
        onUndo={selection.undoChange}
        canUndo={selection.canUndo}
      />
      <MapToolSheet
        footer={
          <Button
            icon={Copy}
            label="Copy tract description"
            isDisabled={cellCount === 0}
            onPress={() => void copyDescription()}
          />
        }
      >
        {tenureRights.length > 1 && (
          <SegmentedControl
            label="Type of claim"
            options={tenureRights.map((right) => ({
              value: right,
              label: TENURE_RIGHT_NAMES[right],
            }))}
            value={tenureRight}
            onChange={setTenureRight}
          />
        )}
        <QuoteTotals quote={quote} />
        {selection.omittedCellCount > 0 && (
          <Notice
            tone="info"
            message={`These are the first ${MAX_SELECTED_CELL_COUNT}. ${formatCount(selection.omittedCellCount, 'more cell is', 'more cells are')} left out.`}
          />
        )}
        {cellCount === 0 && closedDraft && <ClosedDraftNotice draft={closedDraft} />}
        {cellCount > 0 && <GroundNotices check={check} onShowAll={openDetails} />}
        {!feeTableQuery.feeTable && feeTableQuery.error !== undefined && (
          <Notice
            message="The fees aren’t on this phone yet. Connect once to get them."
            action={{ label: 'Get fees', onPress: feeTableQuery.retry }}
          />
        )}
        <Section>
          <SummaryRow quote={quote} onPress={openDetails} />
        </Section>
        <FeeFootnote fee={fee} />
      </MapToolSheet>
      {areDetailsOpen && (
        <StakingDetailsSheet
          quote={quote}
          check={check}
          description={getDescription()}
          onDeselect={selection.deselectCells}
          onClose={() => setAreDetailsOpen(false)}
        />
      )}
    </>
  );
}

export function CalculatorPanel({ params }: { params: CalculatorParams }): ReactNode {
  if (useIsPro()) return <Calculator params={params} />;
  return (
    <MapSheet title="Staking calculator">
      <ProLock feature="calculator">{null}</ProLock>
    </MapSheet>
  );
}
