import { ApiError } from '@mining-claims/core/api/api-error';
import { getChangeId } from '@mining-claims/core/saved-items/revision';
import {
  pullResponseSchema,
  PUSH_BATCH_SIZE,
  pushResponseSchema,
  type PushResult,
} from '@mining-claims/core/saved-items/sync-protocol';
import { NetworkError } from '../../api/api-client';
import { deleteDuplicateFavourites, type EditContext } from './edit-items';
import { listRecords, type ItemState, type ItemStore, type ItemUpdate } from './item-store';
import { applyServerRevision, toRevision, type LocalRecord } from './local-record';
import type { SyncFailure } from './pending-queue';
import { uploadPhoto, type PhotoContext } from './photo-files';

const REQUEST_TIMEOUT_MS = 60_000;
/** A merge after an `outdated` result needs another push. Later rounds are left to the next sync. */
const MAX_PUSH_ROUNDS = 4;

export type SyncContext = EditContext & PhotoContext;

interface PhotoUpload {
  record: LocalRecord;
  photoIds: string[];
}

type Outcomes = NonNullable<ItemUpdate['outcomes']>;

/** An outcome applies only to the revision that was sent: a later edit stays pending. */
function toOutcomes(
  state: ItemState,
  sentRecord: LocalRecord,
  outcome: SyncFailure | 'synced',
): Outcomes {
  const record = state.records.get(sentRecord.id);
  return record && getChangeId(record) === getChangeId(sentRecord) ? [[record.id, outcome]] : [];
}

/** True when a failed push says nothing about its items. A 403 means that the account has changed. */
function isInterruption(error: unknown): boolean {
  return error instanceof ApiError ? [401, 403, 429].includes(error.statusCode) : true;
}

/**
 * After the server was restored from a backup, nothing is known of what it holds. Every record
 * becomes unsent, so it is merged with the server's revision and pushed again with its photos.
 */
async function restartSync(itemStore: ItemStore, userId: string, epoch: string): Promise<void> {
  await itemStore.update((state) => ({
    records: listRecords(state, userId).map((record) => ({ ...record, serverRevision: null })),
  }));
  await itemStore.writeCursor(userId, { position: 0, epoch });
}

async function pullRevisions(
  { api, itemStore, createId }: SyncContext,
  userId: string,
): Promise<void> {
  for (let hasMore = true; hasMore;) {
    const cursor = await itemStore.readCursor(userId);
    const page = await api.request(`/users/${userId}/saved-items`, pullResponseSchema, {
      query: { after: cursor.position },
      timeoutMs: REQUEST_TIMEOUT_MS,
    });
    if (cursor.epoch !== null && cursor.epoch !== page.epoch) {
      await restartSync(itemStore, userId, page.epoch);
      continue;
    }
    await itemStore.update(({ records }) => ({
      records: page.revisions.flatMap((remote) =>
        applyServerRevision(userId, records.get(remote.id), remote, createId),
      ),
      // Another phone may have deleted and restored an item before this one uploaded its photos.
      outcomes: page.revisions
        .filter(({ id, item }) => item?.photoIds.length && records.get(id)?.item === null)
        .map(({ id }) => [id, 'pending']),
    }));
    await itemStore.writeCursor(userId, { position: page.cursor, epoch: page.epoch });
    hasMore = page.hasMore;
  }
}

function buildPushUpdate(
  state: ItemState,
  sentRecord: LocalRecord,
  result: PushResult,
  createId: () => string,
): Required<ItemUpdate> {
  const record = state.records.get(sentRecord.id);
  if (!record) return { records: [], outcomes: [] };
  switch (result.status) {
    case 'refused':
      return { records: [], outcomes: toOutcomes(state, sentRecord, result.reason) };
    case 'outdated':
      return {
        records: applyServerRevision(record.ownerId, record, result.revision, createId),
        outcomes: [],
      };
    case 'stored':
      return {
        records: [{ ...record, serverRevision: toRevision(sentRecord) }],
        outcomes:
          result.missingPhotoIds.length === 0 ? toOutcomes(state, sentRecord, 'synced') : [],
      };
  }
}

async function pushBatch(
  { api, itemStore, createId }: SyncContext,
  userId: string,
  batch: LocalRecord[],
): Promise<PhotoUpload[]> {
  const { results } = await api
    .request(`/users/${userId}/saved-items`, pushResponseSchema, {
      method: 'POST',
      body: { revisions: batch.map(toRevision) },
      timeoutMs: REQUEST_TIMEOUT_MS,
    })
    .catch(async (error: unknown) => {
      if (isInterruption(error)) throw error;
      await itemStore.update((state) => ({
        outcomes: batch.flatMap((record) => toOutcomes(state, record, 'server_error')),
      }));
      // The other batches are still sent.
      return { results: [] };
    });

  const answers = batch.flatMap((record, index) => {
    const result = results[index];
    return result ? [{ record, result }] : [];
  });
  await itemStore.update((state) => {
    const updates = answers.map(({ record, result }) =>
      buildPushUpdate(state, record, result, createId),
    );
    return {
      records: updates.flatMap((update) => update.records),
      outcomes: updates.flatMap((update) => update.outcomes),
    };
  });
  return answers.flatMap(({ record, result }) =>
    result.status === 'stored' && result.missingPhotoIds.length > 0
      ? [{ record, photoIds: result.missingPhotoIds }]
      : [],
  );
}

/** Returns the photos that the server still needs. */
async function pushRevisions(context: SyncContext, userId: string): Promise<PhotoUpload[]> {
  const uploads = new Map<string, PhotoUpload>();
  for (let round = 0; round < MAX_PUSH_ROUNDS; round++) {
    const { records, queue } = await context.itemStore.readState();
    const pendingRecords = [...queue]
      .flatMap(([id, failure]) =>
        failure === null && !uploads.has(id) ? (records.get(id) ?? []) : [],
      )
      .filter((record) => record.ownerId === userId)
      // Deletions go first, since they lower the count for the free limit.
      .sort((a, b) => Number(a.item !== null) - Number(b.item !== null));
    if (pendingRecords.length === 0) break;
    for (let start = 0; start < pendingRecords.length; start += PUSH_BATCH_SIZE) {
      const batch = pendingRecords.slice(start, start + PUSH_BATCH_SIZE);
      for (const upload of await pushBatch(context, userId, batch))
        uploads.set(upload.record.id, upload);
    }
  }
  return [...uploads.values()];
}

function toUploadFailure(error: unknown): SyncFailure {
  const code = error instanceof ApiError ? error.code : null;
  return code === 'quota_exceeded' || code === 'pro_required' ? code : 'upload_failed';
}

async function uploadPhotos(
  context: SyncContext,
  userId: string,
  { record, photoIds }: PhotoUpload,
): Promise<void> {
  const recordOutcome = (outcome: SyncFailure | 'synced'): Promise<void> =>
    context.itemStore.update((state) => ({ outcomes: toOutcomes(state, record, outcome) }));
  if (!record.item) return;
  try {
    for (const photoId of photoIds)
      await uploadPhoto(context, { userId, kind: record.item.kind, itemId: record.id, photoId });
  } catch (error) {
    await recordOutcome(toUploadFailure(error));
    // Without a network, each remaining upload would wait for its own timeout.
    if (error instanceof NetworkError) throw error;
    return;
  }
  await recordOutcome('synced');
}

/**
 * Pulls the server's changes, then pushes the pending items: all text first, because a weak signal
 * may carry no photos. It may be interrupted anywhere. Two calls for one store must not overlap.
 */
export async function syncItems(context: SyncContext, userId: string): Promise<void> {
  await pullRevisions(context, userId);
  await deleteDuplicateFavourites(context, userId);
  for (const upload of await pushRevisions(context, userId))
    await uploadPhotos(context, userId, upload);
}
