import { formatCount } from '@mining-claims/core/text/format-number';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Search from 'lucide-react-native/icons/search';
import type { ReactNode } from 'react';
import { Notice } from '../../ui/Notice';
import type { GroundCheck } from './use-ground-check';

/** Says why the check is incomplete. Renders nothing when it is complete. */
export function IncompleteCheckNotice({ check }: { check: GroundCheck }): ReactNode {
  if (check.status === 'failed')
    return (
      <Notice
        title="Couldn’t check this ground"
        message="These cells may be held or closed."
        action={{ label: 'Retry', onPress: check.retry }}
      />
    );
  if (check.missingLayerNames.length === 0) return null;
  return (
    <Notice
      title="These cells may be held or closed"
      message={`Not loaded: ${check.missingLayerNames.join(', ')}.`}
    />
  );
}

interface GroundNoticesProps {
  check: GroundCheck;
  onShowAll(): void;
}

/** One warning in full, or the number of cells that several affect. */
function WarningNotice({ check: { warnings }, onShowAll }: GroundNoticesProps): ReactNode {
  const [firstWarning] = warnings;
  if (!firstWarning) return null;
  const { headline, detail } = firstWarning;
  if (warnings.length === 1) return <Notice title={headline} message={detail} />;
  const warnedCellCount = new Set(warnings.flatMap(({ cellKeys }) => cellKeys)).size;
  return (
    <Notice
      title={`${formatCount(warnedCellCount, 'cell has', 'cells have')} a warning`}
      message={`${headline} ${detail}`}
      action={{ label: `${warnings.length - 1} more`, onPress: onShowAll }}
    />
  );
}

/** The warnings, or else the state of the check. */
export function GroundNotices({ check, onShowAll }: GroundNoticesProps): ReactNode {
  const { status, warnings, missingLayerNames } = check;
  const hasNoWarning = warnings.length === 0 && missingLayerNames.length === 0;
  return (
    <>
      <WarningNotice check={check} onShowAll={onShowAll} />
      <IncompleteCheckNotice check={check} />
      {hasNoWarning && status === 'checking' && (
        <Notice tone="neutral" icon={Search} message="Checking for claims and closures…" />
      )}
      {hasNoWarning && status === 'checked' && (
        <Notice
          tone="primary"
          icon={CircleCheck}
          message="No claim or closure at the last update."
        />
      )}
    </>
  );
}
