import { zodResolver } from '@hookform/resolvers/zod';
import {
  entryFormSchema,
  type EntryFields,
  type EntryFormValues,
} from '@mining-claims/core/work-tracker/entry-form';
import { useStore } from 'jotai';
import { useCallback, useEffect } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useDraftWriter, type DraftWriter } from '../../saved-items/editor/use-draft-writer';
import { importPhotos } from '../../saved-items/photos/import-photos';
import { useServices } from '../../state/services';
import { entryDraftsAtom, storeEntryDraft, type EntryDraft } from '../work-state';

export type EntryFormHandle = UseFormReturn<EntryFormValues, unknown, EntryFields>;

interface EntryFormState extends DraftWriter {
  form: EntryFormHandle;
}

/** A form whose values are stored as a draft. */
export function useEntryForm(initialDraft: EntryDraft): EntryFormState {
  const store = useStore();
  const services = useServices();
  const form = useForm({
    resolver: zodResolver(entryFormSchema),
    defaultValues: initialDraft.values,
  });

  const storeValues = useCallback(
    (values: EntryFormValues) => storeEntryDraft(store, { ...initialDraft, values }),
    [store, initialDraft],
  );
  const draftWriter = useDraftWriter(form, storeValues);

  // If Android ended the app while its camera was open, the photo belongs to the newest draft.
  useEffect(() => {
    if (store.get(entryDraftsAtom)[0]?.id !== initialDraft.id) return;
    async function addRecoveredReceipt(): Promise<void> {
      const uris = await services.photoPicker.recoverPhotos();
      if (uris.length > 0)
        form.setValue('photoIds', await importPhotos(services, uris.slice(0, 1)));
    }
    addRecoveredReceipt().catch(console.error);
  }, [store, services, form, initialDraft.id]);

  return { form, ...draftWriter };
}
