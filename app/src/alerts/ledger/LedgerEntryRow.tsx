import type { LedgerEntry } from '@mining-claims/core/alerts/ledger';
import { formatArea } from '@mining-claims/core/text/format-measure';
import { formatCount } from '@mining-claims/core/text/format-number';
import { formatDate } from '@mining-claims/core/time/calendar-date';
import { useAtomValue } from 'jotai';
import Grid2x2 from 'lucide-react-native/icons/grid-2x2';
import type { ReactNode } from 'react';
import { unitsAtom } from '../../settings/preferences';
import { ListRow } from '../../ui/ListRow';
import { joinParts } from '../format-alert-text';

export function formatEntryTitle({ cellCount, areaName }: LedgerEntry): string {
  return `${formatCount(cellCount, 'cell')} lapsed in ${areaName}`;
}

export function LedgerEntryRow({
  entry,
  onPress,
}: {
  entry: LedgerEntry;
  onPress(): void;
}): ReactNode {
  const units = useAtomValue(unitsAtom);
  return (
    <ListRow
      icon={Grid2x2}
      title={formatEntryTitle(entry)}
      subtitle={joinParts(
        formatDate(entry.lapsedAt),
        formatArea(entry.areaHectares, units),
        formatCount(entry.claimCount, 'claim'),
      )}
      onPress={onPress}
    />
  );
}
