import { zodResolver } from '@hookform/resolvers/zod';
import { MAX_PHOTO_COUNTS, noteSchema } from '@mining-claims/core/saved-items/saved-item';
import { useStore } from 'jotai';
import { useCallback, useEffect } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';
import { useServices } from '../../state/services';
import { draftsAtom, storeDraft, type NoteDraft } from '../note-drafts';
import { importPhotos } from '../photos/import-photos';
import { useDraftWriter, type DraftWriter } from './use-draft-writer';

const formSchema = noteSchema.pick({ title: true, body: true, photoIds: true });
type NoteFormValues = z.infer<typeof formSchema>;

interface NoteFormState extends DraftWriter {
  form: UseFormReturn<NoteFormValues>;
}

/** A form whose values are stored as a draft. */
export function useNoteForm({ input, original }: Omit<NoteDraft, 'ownerId'>): NoteFormState {
  const store = useStore();
  const services = useServices();
  const form = useForm<NoteFormValues>({
    resolver: zodResolver(formSchema),
    defaultValues: { title: input.title, body: input.body, photoIds: input.photoIds },
  });

  const storeValues = useCallback(
    (values: NoteFormValues) => storeDraft(store, { input: { ...input, ...values }, original }),
    [store, input, original],
  );
  const draftWriter = useDraftWriter(form, storeValues);

  // If Android ended the app while its camera was open, the photo belongs to the newest draft.
  useEffect(() => {
    if (store.get(draftsAtom)[0]?.input.id !== input.id) return;
    async function addRecoveredPhotos(): Promise<void> {
      const recoveredIds = await importPhotos(services, await services.photoPicker.recoverPhotos());
      if (recoveredIds.length === 0) return;
      form.setValue(
        'photoIds',
        [...form.getValues('photoIds'), ...recoveredIds].slice(0, MAX_PHOTO_COUNTS.note),
      );
    }
    addRecoveredPhotos().catch(console.error);
  }, [store, services, form, input.id]);

  return { form, ...draftWriter };
}
