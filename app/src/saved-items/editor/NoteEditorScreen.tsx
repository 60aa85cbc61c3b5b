import { MAX_TITLE_LENGTH } from '@mining-claims/core/saved-items/saved-item';
import { useNavigation, type NavigationProp } from '@react-navigation/native';
import { useStore } from 'jotai';
import FileX from 'lucide-react-native/icons/file-x';
import { useEffect, useState, type ReactNode } from 'react';
import { servicesAtom, type AppStore } from '../../state/services';
import { Screen } from '../../ui/Screen';
import { StateView } from '../../ui/StateView';
import { draftsAtom, type NoteDraft } from '../note-drafts';
import type { SaveSubject } from '../save-subject';
import { savedItemsAtom } from '../saved-item-state';
import { NoteForm } from './NoteForm';

/** `noteId` opens a note or a draft. `subject` starts a new note; `accuracyMetres` is that of its GPS fix. */
export interface NoteEditorParams {
  noteId?: string;
  subject?: SaveSubject;
  accuracyMetres?: number | null;
}

type EditorContent = Omit<NoteDraft, 'ownerId'>;

function createNote(
  id: string,
  { province, label, point, record }: SaveSubject,
  accuracyMetres: number | null,
): EditorContent {
  return {
    original: null,
    input: {
      kind: 'note',
      id,
      province,
      point,
      accuracyMetres,
      record: record && { ...record, label },
      title: record ? label.slice(0, MAX_TITLE_LENGTH) : '',
      body: '',
      photoIds: [],
    },
  };
}

function findContent(
  store: AppStore,
  { noteId, subject, accuracyMetres = null }: NoteEditorParams,
): EditorContent | null {
  const draft = store.get(draftsAtom).find(({ input }) => input.id === noteId);
  if (draft) return draft;
  if (subject)
    return createNote(store.get(servicesAtom).system.createUuid(), subject, accuracyMetres);
  const note = store.get(savedItemsAtom).find(({ id }) => id === noteId);
  return note?.kind === 'note' ? { input: note, original: note } : null;
}

export function NoteEditorScreen({
  route: { params },
}: {
  route: { params: NoteEditorParams };
}): ReactNode {
  const store = useStore();
  const navigation = useNavigation<NavigationProp<{ NoteEditor: NoteEditorParams }>>();
  // Read once: a sync must not replace text that is being edited.
  const [content] = useState(() => findContent(store, params));
  const noteId = content?.input.id;

  // After a crash, the error boundary mounts this screen again, and it must find the draft.
  useEffect(() => navigation.setParams({ noteId }), [navigation, noteId]);

  if (content) return <NoteForm {...content} />;
  return (
    <Screen variant="modal" title="Edit note">
      <StateView
        icon={FileX}
        tone="neutral"
        title="This note is gone"
        message="It was deleted on another phone."
      />
    </Screen>
  );
}
