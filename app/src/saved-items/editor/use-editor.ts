import type { ItemInput, SavedItem } from '@mining-claims/core/saved-items/saved-item';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useShowToast } from '../../ui/Toast';
import { useItemActions, useSaveGate } from '../use-item-actions';

interface EditorOptions {
  /** The stored item as it was when the edit began. Null for a new item. */
  original: SavedItem | null;
  savedMessage: string;
  hasDraft(): boolean;
  deleteDraft(): Promise<void>;
}

export interface Editor {
  saveState: 'idle' | 'saving' | 'failed';
  isConfirmingClose: boolean;
  /** Opens the Paywall first when the user's plan does not allow `input`. Closes after the save. */
  saveInput(input: ItemInput): void;
  /** Sets `isConfirmingClose` when there is a draft, and closes otherwise. */
  requestClose(): void;
  cancelClose(): void;
  closeWithDraft(): void;
  closeWithoutDraft(): void;
}

/** Saves and closes the editor of a note or a work entry. */
export function useEditor({
  original,
  savedMessage,
  hasDraft,
  deleteDraft,
}: EditorOptions): Editor {
  const navigation = useNavigation();
  const showToast = useShowToast();
  const { saveItem } = useItemActions();
  const runIfAllowed = useSaveGate();
  const [saveState, setSaveState] = useState<Editor['saveState']>('idle');
  const [isConfirmingClose, setIsConfirmingClose] = useState(false);

  function closeScreen(): void {
    setIsConfirmingClose(false);
    navigation.goBack();
  }

  function closeWithoutDraft(): void {
    deleteDraft().catch(console.error);
    closeScreen();
  }

  async function saveAndClose(input: ItemInput): Promise<void> {
    setSaveState('saving');
    try {
      await saveItem(input, original);
    } catch {
      return setSaveState('failed');
    }
    closeWithoutDraft();
    showToast({ message: savedMessage });
  }

  return {
    saveState,
    isConfirmingClose,
    saveInput: (input) => runIfAllowed(input, () => void saveAndClose(input)),
    requestClose: () => (hasDraft() ? setIsConfirmingClose(true) : closeScreen()),
    cancelClose: () => setIsConfirmingClose(false),
    closeWithDraft: closeScreen,
    closeWithoutDraft,
  };
}
