import { getProvinceDate } from '@mining-claims/core/provinces/provinces';
import { toEntryFormValues } from '@mining-claims/core/work-tracker/entry-form';
import { WORK_RULES } from '@mining-claims/core/work-tracker/provinces/work-rules-by-province';
import type { ClaimKey } from '@mining-claims/core/work-tracker/work-period';
import { DEFAULT_CATEGORY_ID, getCategory } from '@mining-claims/core/work-tracker/work-rules';
import { useStore } from 'jotai';
import { useState, type ReactNode } from 'react';
import { savedItemsAtom } from '../../saved-items/saved-item-state';
import { servicesAtom, type AppStore } from '../../state/services';
import { entryDraftsAtom, type EntryDraft } from '../work-state';
import { EntryForm } from './EntryForm';

/** `entryId` is that of a draft or of an entry. Any other ID starts a new entry. */
export type EntryEditorParams = ClaimKey & { entryId: string };

function getInitialDraft(
  store: AppStore,
  { province, tenureId, entryId: id }: EntryEditorParams,
): EntryDraft {
  const draft = store.get(entryDraftsAtom).find((draft) => draft.id === id);
  if (draft) return draft;
  const rules = WORK_RULES[province];
  const entry = store.get(savedItemsAtom).find((item) => item.id === id);
  if (entry?.kind === 'work-entry')
    return { id, province, tenureId, original: entry, values: toEntryFormValues(rules, entry) };
  const values = {
    date: getProvinceDate(province, store.get(servicesAtom).clock.getNow()),
    category: DEFAULT_CATEGORY_ID,
    cost: '',
    hours: '',
    quantity: '',
    unit: getCategory(rules, DEFAULT_CATEGORY_ID).units[0] ?? null,
    description: '',
    workers: '',
    observations: '',
    samples: '',
    photoIds: [],
  };
  return { id, province, tenureId, original: null, values };
}

export function EntryEditorScreen({
  route: { params },
}: {
  route: { params: EntryEditorParams };
}): ReactNode {
  const store = useStore();
  // Read once: a sync must not replace text that is being edited.
  const [initialDraft] = useState(() => getInitialDraft(store, params));
  return <EntryForm initialDraft={initialDraft} />;
}
