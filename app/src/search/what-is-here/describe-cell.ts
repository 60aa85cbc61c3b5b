import { formatReopening } from '@mining-claims/core/ground/reopening';
import type { CellStatus } from '@mining-claims/core/nearby/cell-status';
import type { ProvinceConfig } from '@mining-claims/core/provinces/province-config';
import { formatDate, type CalendarDate } from '@mining-claims/core/time/calendar-date';
import type { Tone } from '../../ui/theme';

export interface CellDescription {
  title: string;
  message: string;
  tone: Tone;
}

function describeLapse({ recentLapse }: CellStatus): string {
  if (!recentLapse) return '';
  const { tenureId, removedAt, reopening } = recentLapse;
  const reopeningText = reopening
    ? `Reopening: ${formatReopening(reopening)}.`
    : 'The cell may not have reopened yet.';
  return `${tenureId} left the registry on ${formatDate(removedAt)}. ${reopeningText}`;
}

/** No wording here calls ground open: only the registry can say that. */
export function describeCell(
  status: CellStatus,
  { name, registry }: ProvinceConfig,
  claimsDate: CalendarDate | undefined,
): CellDescription {
  switch (status.verdict) {
    case 'held':
      return { title: 'Held', message: 'A title covers all or part of this cell.', tone: 'danger' };
    case 'closed':
      return {
        title: 'Closed ground',
        message: 'Land that can’t be staked covers all or part of this cell.',
        tone: 'danger',
      };
    case 'outside-designated-area':
      return {
        title: 'Outside the designated areas',
        message: 'This kind of claim can only be staked inside one.',
        tone: 'danger',
      };
    case 'unknown':
      return {
        title: 'Can’t tell',
        message: `No data yet for: ${status.missingLayerNames.join(', ')}. Check in ${registry.name}.`,
        tone: 'warning',
      };
    case 'recently-lapsed':
      return { title: 'Recently lapsed', message: describeLapse(status), tone: 'warning' };
    case 'possibly-outside-province':
      return {
        title: `May be outside ${name}`,
        message: `${name} lists no title here, but this point is near or across its border.`,
        tone: 'warning',
      };
    case 'conditional':
      return {
        title: 'Not held, with conditions',
        message: 'Conditions apply to staking in this cell.',
        tone: 'warning',
      };
    case 'unheld':
      return {
        title: 'Not held',
        message: `No title or restriction as of ${claimsDate ? formatDate(claimsDate) : 'the last update'}.`,
        tone: 'primary',
      };
  }
}
