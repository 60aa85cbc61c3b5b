import {
  getSubjectKey,
  MAX_LABEL_LENGTH,
  type Favourite,
  type ItemInput,
} from '@mining-claims/core/saved-items/saved-item';
import { useNavigation } from '@react-navigation/native';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Star from 'lucide-react-native/icons/star';
import { useState, type ReactNode } from 'react';
import { useServices } from '../state/services';
import { ActionTile } from '../ui/ActionTile';
import { useShowToast } from '../ui/Toast';
import type { SaveSubject } from './save-subject';
import { useSavedItems } from './saved-item-state';
import { STORAGE_ERROR_MESSAGE, useItemActions, useSaveGate } from './use-item-actions';

function FavouriteAction({ subject }: { subject: SaveSubject }): ReactNode {
  const { system } = useServices();
  const { saveItem, deleteItem } = useItemActions();
  const runIfAllowed = useSaveGate();
  const showToast = useShowToast();
  const [isSaving, setIsSaving] = useState(false);
  const subjectKey = getSubjectKey(subject);
  const favourite = useSavedItems('favourite').find((item) => getSubjectKey(item) === subjectKey);

  async function saveFavourite(input: ItemInput<Favourite>): Promise<void> {
    setIsSaving(true);
    try {
      await saveItem(input, null);
      system.playSelectionHaptic();
    } catch {
      showToast({ message: STORAGE_ERROR_MESSAGE });
    } finally {
      setIsSaving(false);
    }
  }

  function addFavourite(): void {
    const input = { ...subject, kind: 'favourite' as const, id: system.createUuid(), photoIds: [] };
    runIfAllowed(input, () => void saveFavourite(input));
  }

  return (
    <ActionTile
      icon={Star}
      label={favourite ? 'Favourited' : 'Favourite'}
      isActive={favourite !== undefined}
      isDisabled={isSaving}
      onPress={favourite ? () => void deleteItem(favourite) : addFavourite}
    />
  );
}

/** The Favourite and Note ActionTiles of a record. */
export function SaveActions(props: { subject: SaveSubject }): ReactNode {
  const navigation = useNavigation();
  const subject = { ...props.subject, label: props.subject.label.slice(0, MAX_LABEL_LENGTH) };
  return (
    <>
      <FavouriteAction subject={subject} />
      <ActionTile
        icon={NotebookPen}
        label="Note"
        onPress={() => navigation.navigate('NoteEditor', { subject })}
      />
    </>
  );
}
