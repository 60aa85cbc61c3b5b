import { useAtomValue, useStore } from 'jotai';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { SkeletonList } from '../ui/Skeleton';
import { StateView } from '../ui/StateView';
import { loadSavedItems } from './load-saved-items';
import { hasLoadFailedAtom, itemStateAtom } from './saved-item-state';

/** Renders `children` once the phone's items are read, and until then a skeleton or the failure. */
export function SavedItemsGate({ children }: { children: ReactNode }): ReactNode {
  const store = useStore();
  const isLoaded = useAtomValue(itemStateAtom) !== null;
  const hasLoadFailed = useAtomValue(hasLoadFailedAtom);
  if (isLoaded) return children;
  if (!hasLoadFailed) return <SkeletonList />;
  return (
    <StateView
      icon={TriangleAlert}
      tone="warning"
      title="Couldn’t open your saved work"
      message="Nothing was deleted. Check that the phone has free space, then try again."
      action={{ label: 'Try again', onPress: () => void loadSavedItems(store) }}
    />
  );
}
