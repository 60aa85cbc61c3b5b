import { useNavigation } from '@react-navigation/native';
import { useAtomValue } from 'jotai';
import Bookmark from 'lucide-react-native/icons/bookmark';
import Plus from 'lucide-react-native/icons/plus';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { useUser } from '../account/session';
import { useProGate } from '../account/use-pro-gate';
import { useMapPanels } from '../map/map-panels';
import { IconButton } from '../ui/Button';
import { Screen } from '../ui/Screen';
import { Row } from '../ui/Stack';
import { StateView } from '../ui/StateView';
import { DraftSection } from './list/DraftSection';
import { SavedItemList } from './list/SavedItemList';
import { SyncSummary } from './list/SyncSummary';
import { placedItemsAtom } from './saved-item-state';
import { SavedItemsGate } from './SavedItemsGate';
import { useItemActions } from './use-item-actions';

export function SavedScreen(): ReactNode {
  const navigation = useNavigation();
  const { openPanel } = useMapPanels();
  const { retrySync } = useItemActions();
  const runWithPro = useProGate();
  const user = useUser();
  const items = useAtomValue(placedItemsAtom);
  const hasItems = items.length > 0;
  const startNote = (): void => openPanel('NewNote', undefined);

  return (
    <Screen
      variant="tab"
      title="Saved"
      isScrollable={!hasItems}
      onRefresh={retrySync}
      headerAction={
        <Row>
          {hasItems && (
            <IconButton
              icon={Share}
              label="Export"
              isFilled
              onPress={() => runWithPro('export', () => navigation.navigate('Export'))}
            />
          )}
          <IconButton icon={Plus} label="New note" isFilled onPress={startNote} />
        </Row>
      }
    >
      {hasItems ? (
        <SavedItemList items={items} />
      ) : (
        <SavedItemsGate>
          {user && <SyncSummary />}
          <DraftSection />
          <StateView
            icon={Bookmark}
            title="Your field book starts here"
            message="Write a note where you stand, or tap Favourite on a claim or an occurrence. Both work with no signal."
            action={{ label: 'Write a note', onPress: startNote }}
            secondaryAction={
              user
                ? undefined
                : {
                    label: 'Sign in to see your saved work',
                    onPress: () => navigation.navigate('SignIn'),
                  }
            }
          />
        </SavedItemsGate>
      )}
    </Screen>
  );
}
