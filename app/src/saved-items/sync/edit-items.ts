import { mergeItems } from '@mining-claims/core/saved-items/merge-items';
import {
  getSubjectKey,
  savedItemSchema,
  type ItemInput,
  type SavedItem,
} from '@mining-claims/core/saved-items/saved-item';
import type { Clock } from '@mining-claims/core/time/clock';
import {
  listItems,
  listRecords,
  type ItemState,
  type ItemStore,
  type ItemUpdate,
} from './item-store';
import { changeRecord, createRecord, GUEST_ID, type LocalRecord } from './local-record';

export interface EditContext {
  itemStore: ItemStore;
  clock: Clock;
  createId(): string;
}

/** An edit clears the item's last failure, so that the next sync sends it. */
function toPendingUpdate(records: LocalRecord[]): ItemUpdate {
  return { records, outcomes: records.map(({ id }) => [id, 'pending']) };
}

function listOwnedRecords({ records }: ItemState, ownerId: string, ids: string[]): LocalRecord[] {
  return ids.flatMap((id) => {
    const record = records.get(id);
    return record?.ownerId === ownerId ? [record] : [];
  });
}

function completeItem(
  input: ItemInput,
  previousItem: SavedItem | null | undefined,
  clock: Clock,
): SavedItem {
  const now = clock.getNow().toISOString();
  return savedItemSchema.parse({
    ...input,
    createdAt: previousItem?.createdAt ?? now,
    updatedAt: now,
    isConflictCopy: false,
  });
}

/**
 * Stores a new or edited item. `original` is the item as it was when the user began to edit:
 * whatever a sync has changed since then is merged and not overwritten.
 */
export function saveItem(
  { itemStore, clock, createId }: EditContext,
  ownerId: string,
  input: ItemInput,
  original: SavedItem | null,
): Promise<void> {
  return itemStore.update((state) => {
    const record = state.records.get(input.id);
    if (record && record.ownerId !== ownerId)
      throw new Error(`Item ${input.id} does not belong to ownerId ${ownerId}`);
    const edited = completeItem(input, original ?? record?.item, clock);
    if (!record) return toPendingUpdate([createRecord(ownerId, edited, createId())]);

    const { item, conflictCopy } = mergeItems(original, edited, record.item, createId);
    const copies = conflictCopy ? [createRecord(ownerId, conflictCopy, createId())] : [];
    return toPendingUpdate([changeRecord(record, item, createId()), ...copies]);
  });
}

type ReplacementInput<Input = ItemInput> = Input extends ItemInput ? Omit<Input, 'id'> : never;

interface Replacement {
  /** The first becomes `input`, and the others are deleted. With none, `input` is a new item. */
  replacedItems: SavedItem[];
  input: ReplacementInput;
}

/** Stores an item that is found by its content and not by its ID. `buildReplacement` receives the owner's items. */
export function replaceItems(
  { itemStore, clock, createId }: EditContext,
  ownerId: string,
  buildReplacement: (items: SavedItem[]) => Replacement,
): Promise<void> {
  return itemStore.update((state) => {
    const { replacedItems, input } = buildReplacement(listItems(state, ownerId));
    const replacedIds = replacedItems.map(({ id }) => id);
    const [record, ...duplicates] = listOwnedRecords(state, ownerId, replacedIds);
    const item = completeItem({ ...input, id: record?.id ?? createId() }, record?.item, clock);
    return toPendingUpdate([
      record ? changeRecord(record, item, createId()) : createRecord(ownerId, item, createId()),
      ...duplicates.map((duplicate) => changeRecord(duplicate, null, createId())),
    ]);
  });
}

export function deleteItems(
  { itemStore, createId }: EditContext,
  ownerId: string,
  ids: string[],
): Promise<void> {
  return itemStore.update((state) =>
    toPendingUpdate(
      listOwnedRecords(state, ownerId, ids).map((record) => changeRecord(record, null, createId())),
    ),
  );
}

/** Undoes the deletion of `item`, unless an edit from another phone has already brought it back. */
export function restoreItem(
  { itemStore, createId }: EditContext,
  ownerId: string,
  item: SavedItem,
): Promise<void> {
  return itemStore.update((state) =>
    toPendingUpdate(
      listOwnedRecords(state, ownerId, [item.id])
        .filter((record) => record.item === null)
        .map((record) => changeRecord(record, item, createId())),
    ),
  );
}

/** Gives `userId` what was saved while signed out. */
export function adoptGuestItems({ itemStore }: EditContext, userId: string): Promise<void> {
  return itemStore.update((state) => ({
    records: listRecords(state, GUEST_ID).map((record) => ({ ...record, ownerId: userId })),
  }));
}

/** Marks the failed items of `ownerId` as pending. */
export function requeueFailedItems({ itemStore }: EditContext, ownerId: string): Promise<void> {
  return itemStore.update((state) => ({
    outcomes: listRecords(state, ownerId)
      .filter(({ id }) => state.queue.get(id))
      .map(({ id }) => [id, 'pending']),
  }));
}

/** Two phones can each add the same favourite. Every phone keeps the one with the lowest ID. */
export function deleteDuplicateFavourites(
  { itemStore, createId }: EditContext,
  ownerId: string,
): Promise<void> {
  return itemStore.update((state) => {
    const seenKeys = new Set<string>();
    const duplicates: LocalRecord[] = [];
    const favouriteRecords = listRecords(state, ownerId).filter(
      ({ item }) => item?.kind === 'favourite',
    );
    for (const record of favouriteRecords.sort((a, b) => (a.id < b.id ? -1 : 1))) {
      if (record.item?.kind !== 'favourite') continue;
      const duplicateKey = `${getSubjectKey(record.item)} ${record.item.label}`;
      if (seenKeys.has(duplicateKey)) duplicates.push(changeRecord(record, null, createId()));
      seenKeys.add(duplicateKey);
    }
    return toPendingUpdate(duplicates);
  });
}
