import { ApiError } from '@mining-claims/core/api/api-error';
import { formatCount } from '@mining-claims/core/text/format-number';
import { useNavigation } from '@react-navigation/native';
import { useAtomValue } from 'jotai';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactNode } from 'react';
import { useUser } from '../../account/session';
import { describeError } from '../../api/describe-error';
import { useIsOnline } from '../../state/services';
import { Notice } from '../../ui/Notice';
import { syncErrorAtom } from '../run-sync';
import { unsyncedChangesAtom } from '../saved-item-state';
import { SyncFailureNotice } from '../SyncBadge';
import { useItemActions } from '../use-item-actions';

/** Says why the list is not backed up, and what to do. Renders nothing while sync works. */
export function SyncSummary(): ReactNode {
  const navigation = useNavigation();
  const user = useUser();
  const isOnline = useIsOnline();
  const { retrySync } = useItemActions();
  const changes = useAtomValue(unsyncedChangesAtom);
  const syncError = useAtomValue(syncErrorAtom);
  const signIn = { label: 'Sign in', onPress: () => navigation.navigate('SignIn') };

  if (!user)
    return (
      <Notice
        tone="neutral"
        icon={Smartphone}
        message="Saved on this phone only. Sign in to back up your work."
        action={signIn}
      />
    );
  if (!isOnline) {
    const waitingChanges = `${formatCount(changes.length, 'change')} will sync when you have a signal.`;
    return (
      <Notice
        tone="neutral"
        icon={CloudOff}
        title="Offline"
        message={
          changes.length > 0
            ? waitingChanges
            : 'You can still add and edit. It all saves on this phone.'
        }
      />
    );
  }
  const failure = changes.find((change) => change !== null);
  if (failure) return <SyncFailureNotice failure={failure} />;
  if (!syncError) return null;
  const needsSignIn = syncError instanceof ApiError && syncError.statusCode === 401;
  return (
    <Notice
      title={changes.length > 0 ? 'Saved on this phone' : 'Couldn’t sync'}
      message={describeError(syncError)}
      action={needsSignIn ? signIn : { label: 'Retry', onPress: () => void retrySync() }}
    />
  );
}
