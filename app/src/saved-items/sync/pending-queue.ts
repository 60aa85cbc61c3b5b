import { z } from 'zod';
import type { SettingsStorage } from '../../platform/settings-storage';

const QUEUE_KEY = 'pending-queue';

const failureSchema = z.enum([
  'limit_reached',
  'pro_required',
  'quota_exceeded',
  'upload_failed',
  'server_error',
]);
export type SyncFailure = z.infer<typeof failureSchema>;

/** The IDs of the items whose text or photos the server lacks, oldest first, each with its last failure. */
export type PendingQueue = Map<string, SyncFailure | null>;

const entriesSchema = z.array(z.tuple([z.string(), failureSchema.nullable().catch(null)]));

export async function readPendingQueue(storage: SettingsStorage): Promise<PendingQueue> {
  const json = (await storage.readAll())[QUEUE_KEY] ?? '[]';
  return new Map(entriesSchema.parse(JSON.parse(json)));
}

export function writePendingQueue(storage: SettingsStorage, queue: PendingQueue): Promise<void> {
  return storage.write(QUEUE_KEY, JSON.stringify([...queue]));
}
