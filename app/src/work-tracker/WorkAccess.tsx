import { useNavigation } from '@react-navigation/native';
import { useAtomValue } from 'jotai';
import type { ReactNode } from 'react';
import { entitlementAtom } from '../account/entitlement';
import { ProLock } from '../account/ProLock';
import { SyncSummary } from '../saved-items/list/SyncSummary';
import { useSavedItems } from '../saved-items/saved-item-state';
import { SavedItemsGate } from '../saved-items/SavedItemsGate';
import { Notice } from '../ui/Notice';
import { entryDraftsAtom } from './work-state';

/** True for a free user who has no work to read. An unverified entitlement locks nothing here. */
export function useIsWorkLocked(): boolean {
  const isFree = useAtomValue(entitlementAtom) === 'free';
  const entryCount = useSavedItems('work-entry').length;
  const draftCount = useAtomValue(entryDraftsAtom).length;
  return isFree && entryCount + draftCount === 0;
}

/** Renders `children` once the entries are read, unless the tracker is locked. */
export function WorkGate({ children }: { children: ReactNode }): ReactNode {
  const isLocked = useIsWorkLocked();
  return (
    <SavedItemsGate>
      {isLocked ? <ProLock feature="work-tracker">{children}</ProLock> : children}
    </SavedItemsGate>
  );
}

/** Says that Pro has ended, or else why the entries are not backed up. */
export function WorkNotice(): ReactNode {
  const navigation = useNavigation();
  if (useAtomValue(entitlementAtom) !== 'free') return <SyncSummary />;
  return (
    <Notice
      title="Pro has ended"
      message="You can still read and edit your entries. New entries and worksheets need Pro."
      action={{
        label: 'See Pro',
        onPress: () => navigation.navigate('Paywall', { feature: 'work-tracker' }),
      }}
    />
  );
}
