import { atom, useAtomValue, useStore } from 'jotai';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { SkeletonList } from '../ui/Skeleton';
import { StateView } from '../ui/StateView';
import { loadSavedItems } from './load-saved-items';
import { isFirstSyncAtom } from './run-sync';
import { hasLoadFailedAtom, itemStateAtom, savedItemsAtom } from './saved-item-state';

/** On a new phone, an empty state during the first pull would say that the user's items are lost. */
const isLoadedAtom = atom(
  (get) => get(itemStateAtom) !== null && (get(savedItemsAtom).length > 0 || !get(isFirstSyncAtom)),
);

/** Renders `children` once the items are loaded, and until then a skeleton or the failure. */
export function SavedItemsGate({ children }: { children: ReactNode }): ReactNode {
  const store = useStore();
  const isLoaded = useAtomValue(isLoadedAtom);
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
