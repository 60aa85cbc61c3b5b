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

/** The first warning, or else the state of the check. */
export function GroundNotices({ check, onShowAll }: GroundNoticesProps): ReactNode {
  const { status, warnings, missingLayerNames } = check;
  const [firstWarning, ...otherWarnings] = warnings;
  const hasNoWarning = !firstWarning && missingLayerNames.length === 0;
  return (
    <>
      {firstWarning && (
        <Notice
          title={firstWarning.headline}
          message={firstWarning.detail}
          action={
            otherWarnings.length > 0
              ? { label: `${otherWarnings.length} more`, onPress: onShowAll }
              : undefined
          }
        />
      )}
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
