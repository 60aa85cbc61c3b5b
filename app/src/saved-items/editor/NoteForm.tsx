import { FREE_ITEM_LIMITS } from '@mining-claims/core/saved-items/save-rules';
import { MAX_BODY_LENGTH } from '@mining-claims/core/saved-items/saved-item';
import { formatNumber } from '@mining-claims/core/text/format-number';
import { useAtomValue, useStore } from 'jotai';
import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { entitlementAtom } from '../../account/entitlement';
import { Button } from '../../ui/Button';
import { ValueRow } from '../../ui/ListRow';
import { Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { Column } from '../../ui/Stack';
import { FormTextField } from '../../ui/TextField';
import { deleteDraft, draftsAtom, type NoteDraft } from '../note-drafts';
import { PhotoField } from '../photos/PhotoField';
import { PositionSection } from '../PositionSection';
import { useSavedItems } from '../saved-item-state';
import { STORAGE_ERROR_MESSAGE } from '../use-item-actions';
import { KeepDraftSheet } from './KeepDraftSheet';
import { useEditor } from './use-editor';
import { useNoteForm } from './use-note-form';

/** The length from which the editor shows the character count. */
const COUNTER_MIN_LENGTH = 4500;

export function NoteForm({ input, original }: Omit<NoteDraft, 'ownerId'>): ReactNode {
  const store = useStore();
  const { form, writeDraft, hasDraftFailed } = useNoteForm({ input, original });
  const [body, photoIds] = useWatch({ control: form.control, name: ['body', 'photoIds'] });
  const [isAddingPhotos, setIsAddingPhotos] = useState(false);
  const isFree = useAtomValue(entitlementAtom) === 'free';
  const otherNoteCount = useSavedItems('note').filter(({ id }) => id !== input.id).length;

  const editor = useEditor({
    original,
    savedMessage: 'Note saved',
    hasDraft: () => store.get(draftsAtom).some((draft) => draft.input.id === input.id),
    deleteDraft: () => deleteDraft(store, input.id),
  });
  const submit = form.handleSubmit((values) => editor.saveInput({ ...input, ...values }));

  return (
    <Screen
      variant="modal"
      title={original ? 'Edit note' : 'New note'}
      onBack={editor.requestClose}
      footer={
        <Column gap="sm">
          {(editor.saveState === 'failed' || hasDraftFailed) && (
            <Notice tone="danger" message={STORAGE_ERROR_MESSAGE} />
          )}
          <Button
            label="Save note"
            isBusy={editor.saveState === 'saving'}
            isDisabled={isAddingPhotos}
            onPress={() => void submit()}
          />
        </Column>
      }
    >
      {isFree && !original && otherNoteCount >= FREE_ITEM_LIMITS.note && (
        <Notice
          title={`The free plan holds ${FREE_ITEM_LIMITS.note} notes`}
          message="To save this one, go Pro or delete another. What you type is kept as a draft."
        />
      )}
      <FormTextField
        control={form.control}
        name="title"
        label="Title"
        placeholder="Quartz vein by the creek"
        autoCapitalize="sentences"
        returnKeyType="done"
      />
      <FormTextField
        control={form.control}
        name="body"
        label="Note"
        placeholder="Rock type, strike and dip, sample numbers"
        multiline
        hint={
          body.length >= COUNTER_MIN_LENGTH
            ? `${formatNumber(body.length)} of ${formatNumber(MAX_BODY_LENGTH)} characters`
            : undefined
        }
      />
      <PhotoField
        label="Photos"
        item={input}
        photoIds={photoIds}
        onChange={(changedIds) => form.setValue('photoIds', changedIds)}
        onPickStart={writeDraft}
        onBusyChange={setIsAddingPhotos}
      />
      <PositionSection point={input.point} accuracyMetres={input.accuracyMetres}>
        {input.record && <ValueRow label="About" value={input.record.label} />}
      </PositionSection>
      <KeepDraftSheet
        editor={editor}
        message="A draft waits in the Saved tab, on this phone only, until you save it."
      />
    </Screen>
  );
}
