import type { SavedItem } from '@mining-claims/core/saved-items/saved-item';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Copy from 'lucide-react-native/icons/copy';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactNode } from 'react';
import { useProGate } from '../account/use-pro-gate';
import { Badge } from '../ui/Badge';
import { Icon, type IconComponent } from '../ui/Icon';
import { Notice } from '../ui/Notice';
import { Row } from '../ui/Stack';
import { Text } from '../ui/Text';
import type { Tone } from '../ui/theme';
import { useSyncState, type SyncState } from './saved-item-state';
import type { SyncFailure } from './sync/pending-queue';
import { useItemActions } from './use-item-actions';

const FAILED_BADGE = { label: 'Sync failed', tone: 'danger', icon: CloudAlert } as const;

/** A state without a tone needs no attention, and is drawn as plain text. */
const BADGES: Record<SyncState, { label: string; icon: IconComponent; tone?: Tone }> = {
  local: { label: 'On this phone', icon: Smartphone },
  pending: { label: 'Pending', tone: 'info', icon: CloudUpload },
  synced: { label: 'Synced', icon: CloudCheck },
  limit_reached: { label: 'Over the free limit', tone: 'warning', icon: Smartphone },
  pro_required: { label: 'Needs Pro to sync', tone: 'warning', icon: Smartphone },
  quota_exceeded: FAILED_BADGE,
  upload_failed: FAILED_BADGE,
  server_error: FAILED_BADGE,
};

const FAILURE_MESSAGES: Record<SyncFailure, string> = {
  limit_reached:
    'A free account holds 3 notes and 3 favourites. Go Pro, or delete one, to sync the rest.',
  pro_required: 'Photos and work entries sync with Pro.',
  quota_exceeded: 'Your account’s storage is full. Deleted photos free their space after 30 days.',
  upload_failed: 'A photo didn’t upload.',
  server_error: 'The server had a problem.',
};

export function SyncBadge({ item }: { item: SavedItem }): ReactNode {
  const syncState = useSyncState(item.id);
  const badge = BADGES[syncState];
  return (
    <Row gap="sm" isWrapping>
      {badge.tone ? (
        <Badge {...badge} />
      ) : (
        <Row gap="xs">
          <Icon icon={badge.icon} size={14} color="textSecondary" />
          <Text variant="caption" color="textSecondary">
            {badge.label}
          </Text>
        </Row>
      )}
      {item.isConflictCopy && <Badge label="Second version" tone="warning" icon={Copy} />}
    </Row>
  );
}

export function SyncFailureNotice({ failure }: { failure: SyncFailure }): ReactNode {
  const { retrySync } = useItemActions();
  const runWithPro = useProGate();
  const startRetry = (): void => void retrySync();
  const needsPro = failure === 'limit_reached' || failure === 'pro_required';
  const feature = failure === 'limit_reached' ? 'unlimited-saves' : 'photos';
  return (
    <Notice
      tone={needsPro ? 'warning' : 'danger'}
      title="Saved on this phone"
      message={FAILURE_MESSAGES[failure]}
      action={
        needsPro
          ? { label: 'See Pro', onPress: () => runWithPro(feature, startRetry) }
          : { label: 'Retry', onPress: startRetry }
      }
    />
  );
}

/** Explains a failed sync, with Retry, and a second version. Renders nothing for other items. */
export function ItemSyncNotices({ item }: { item: SavedItem }): ReactNode {
  const syncState = useSyncState(item.id);
  const hasFailed = syncState !== 'local' && syncState !== 'pending' && syncState !== 'synced';
  return (
    <>
      {hasFailed && <SyncFailureNotice failure={syncState} />}
      {item.isConflictCopy && (
        <Notice
          icon={Copy}
          message="This was edited on two phones, so both versions were kept. Delete the one you don’t need."
        />
      )}
    </>
  );
}
