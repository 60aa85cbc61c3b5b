import { ApiError } from '@mining-claims/core/api/api-error';
import { atom } from 'jotai';
import { z } from 'zod';
import { NetworkError, type RequestOptions } from '../api/api-client';
import { apiAtom } from '../api/use-api';
import { createPersistedAtom } from '../state/persisted-atom';
import { connectionAtom, servicesAtom, type AppStore } from '../state/services';
import { omitKey } from './pack-state';

const stopReasonSchema = z.enum([
  'paused',
  'mobile-data',
  'network',
  'server',
  'superseded',
  'not-entitled',
  'disk-full',
  'corrupt',
  'base-maps',
  'storage',
]);
export type StopReason = z.infer<typeof stopReasonSchema>;

const progressSchema = z.object({
  /** `installing` needs no connection. */
  phase: z.enum(['downloading', 'installing']).default('downloading'),
  /** Of `phase`, from 0 to 1. */
  fraction: z.number(),
  allowsMobileData: z.boolean().default(false),
  /** Null while the download runs, and after the app was closed during it. */
  stopReason: stopReasonSchema.nullable(),
  /** For `disk-full`: how much more space is needed, where that is known. */
  missingByteCount: z.number().optional(),
});
export type DownloadProgress = z.infer<typeof progressSchema>;

export const INITIAL_PROGRESS: DownloadProgress = {
  phase: 'downloading',
  fraction: 0,
  allowsMobileData: false,
  stopReason: null,
};

/** Every unfinished download, by its ID: a province code or the ID of a LiDAR area. */
export const progressAtom = createPersistedAtom(
  'download-progress',
  z.record(z.string(), progressSchema),
  {},
);

interface RunningDownload {
  controller: AbortController;
  /** Resolves when the download has stopped writing. */
  stopped: Promise<void>;
}

export const runningDownloadsAtom = atom<Record<string, RunningDownload>>({});

export class DownloadError extends Error {
  constructor(
    readonly stopReason: StopReason,
    message: string,
    readonly missingByteCount?: number,
  ) {
    super(message);
  }
}

export interface DownloadTask {
  signal: AbortSignal;
  reportProgress(fraction: number, phase?: DownloadProgress['phase']): void;
}

/** A download leaves this much free, so that notes and photos can still be saved. */
const RESERVED_BYTE_COUNT = 100_000_000;
/** For about 400 KB on one bar of signal. */
const REQUEST_TIMEOUT_MS = 90_000;
export const MAX_ATTEMPT_COUNT = 3;
/** A smaller change is not stored or rendered: transfers report many times a second. */
const MIN_FRACTION_CHANGE = 0.002;

export async function assertFreeSpace(store: AppStore, byteCount: number): Promise<void> {
  const freeByteCount = await store.get(servicesAtom).packStorage.getFreeByteCount();
  const missingByteCount = byteCount + RESERVED_BYTE_COUNT - freeByteCount;
  if (missingByteCount > 0) {
    const message = `The download needs ${byteCount} bytes, and ${freeByteCount} are free`;
    throw new DownloadError('disk-full', message, missingByteCount);
  }
}

/** Repeats a request that broke off, as one does when the system suspends the app. */
export async function requestWithRetries(
  store: AppStore,
  path: string,
  options: RequestOptions & { signal: AbortSignal },
): Promise<Uint8Array> {
  for (let attemptCount = 1; ; attemptCount++) {
    try {
      return await store
        .get(apiAtom)
        .requestBytes(path, { ...options, timeoutMs: REQUEST_TIMEOUT_MS });
    } catch (error) {
      const isRetryable = error instanceof NetworkError && !options.signal.aborted;
      if (!isRetryable || attemptCount === MAX_ATTEMPT_COUNT) throw error;
    }
  }
}

async function getStopReason(store: AppStore, error: unknown): Promise<StopReason> {
  if (error instanceof DownloadError) return error.stopReason;
  if (error instanceof NetworkError) return 'network';
  if (error instanceof ApiError) {
    if (error.code === 'pack_file_not_found') return 'superseded';
    return [401, 403].includes(error.statusCode) ? 'not-entitled' : 'server';
  }
  const freeByteCount = await store.get(servicesAtom).packStorage.getFreeByteCount();
  return freeByteCount < RESERVED_BYTE_COUNT ? 'disk-full' : 'storage';
}

function getProgress(store: AppStore, id: string): DownloadProgress {
  return store.get(progressAtom)[id] ?? INITIAL_PROGRESS;
}

/** The files decide where a download resumes. Without this record it only waits for the user. */
function updateProgress(store: AppStore, id: string, change: Partial<DownloadProgress>): void {
  store
    .set(progressAtom, (progress) => ({
      ...progress,
      [id]: { ...INITIAL_PROGRESS, ...progress[id], ...change },
    }))
    .catch(console.warn);
}

export function clearProgress(store: AppStore, id: string): Promise<void> {
  return store.set(progressAtom, (progress) => omitKey(progress, id));
}

/** Starts `download` unless `id` is running. Call it on mobile data only after the user has agreed. */
export function startDownload(
  store: AppStore,
  id: string,
  download: (task: DownloadTask) => Promise<void>,
): void {
  if (store.get(runningDownloadsAtom)[id]) return;
  const controller = new AbortController();
  const { signal } = controller;

  const reportProgress: DownloadTask['reportProgress'] = (fraction, phase = 'downloading') => {
    const previous = getProgress(store, id);
    if (phase !== previous.phase || Math.abs(fraction - previous.fraction) >= MIN_FRACTION_CHANGE)
      updateProgress(store, id, { phase, fraction });
  };

  async function runDownload(): Promise<void> {
    const allowsMobileData =
      store.get(connectionAtom).isMetered || getProgress(store, id).allowsMobileData;
    updateProgress(store, id, { allowsMobileData, stopReason: null, missingByteCount: undefined });
    try {
      await download({ signal, reportProgress });
      await clearProgress(store, id);
    } catch (error) {
      if (signal.aborted) return;
      updateProgress(store, id, {
        stopReason: await getStopReason(store, error),
        missingByteCount: error instanceof DownloadError ? error.missingByteCount : undefined,
      });
    }
  }

  const stopped = runDownload().finally(() =>
    store.set(runningDownloadsAtom, (downloads) => omitKey(downloads, id)),
  );
  store.set(runningDownloadsAtom, (downloads) => ({ ...downloads, [id]: { controller, stopped } }));
}

/** The download then waits for the user. */
export async function pauseDownload(store: AppStore, id: string): Promise<void> {
  const download = store.get(runningDownloadsAtom)[id];
  updateProgress(store, id, { stopReason: 'paused', allowsMobileData: false });
  download?.controller.abort();
  await download?.stopped;
}

/** Stops the downloads that were started on Wi-Fi and have more to receive. */
export function pauseForMobileData(store: AppStore): void {
  for (const [id, { controller }] of Object.entries(store.get(runningDownloadsAtom))) {
    const { allowsMobileData, phase } = getProgress(store, id);
    if (allowsMobileData || phase === 'installing' || controller.signal.aborted) continue;
    updateProgress(store, id, { stopReason: 'mobile-data' });
    controller.abort();
  }
}

/** Records no reason, so the downloads resume at the next start. */
export function abortDownloads(store: AppStore): void {
  for (const { controller } of Object.values(store.get(runningDownloadsAtom))) controller.abort();
}
