import {
  countDownloadBytes,
  countInstalledBytes,
  sumByteCounts,
  type PackFileInfo,
} from '@mining-claims/core/packs/manifest';
import type { ProvinceCode } from '@mining-claims/core/provinces/province-config';
import { sessionAtom } from '../account/session';
import { servicesAtom, type AppStore } from '../state/services';
import {
  assertFreeSpace,
  DownloadError,
  MAX_ATTEMPT_COUNT,
  requestWithRetries,
  type DownloadTask,
} from './downloads';
import { countPartBytes, listMissingParts, listUninflatedParts, type PackPart } from './pack-parts';
import { getPackFileName } from './pack-state';

function getFilePath(province: ProvinceCode, { id }: PackFileInfo): string {
  return `/provinces/${province}/pack/files/${id}`;
}

/**
 * A failed system transfer has no status code. One byte through the API client refreshes the access
 * token, and throws the `ApiError` or `NetworkError` that explains a failure.
 */
async function assertAccess(
  store: AppStore,
  province: ProvinceCode,
  parts: PackPart[],
  signal: AbortSignal,
): Promise<void> {
  const headers = { range: 'bytes=0-0' };
  for (const file of new Set(parts.map((part) => part.file)))
    await requestWithRetries(store, getFilePath(province, file), { headers, signal });
}

/**
 * Starts all of `parts` together, because a suspended app cannot start another. Resolves when each
 * has arrived or failed.
 */
async function transferParts(
  store: AppStore,
  province: ProvinceCode,
  parts: PackPart[],
  signal: AbortSignal,
  onProgress: (receivedByteCount: number) => void,
): Promise<void> {
  const { apiUrl, packStorage } = store.get(servicesAtom);
  const authorization = `Bearer ${store.get(sessionAtom)?.accessToken}`;
  const receivedByteCounts = parts.map(() => 0);
  const results = await Promise.allSettled(
    parts.map(({ file, fileName, offset, byteCount }, index) =>
      packStorage.downloadFile(fileName, {
        url: apiUrl + getFilePath(province, file),
        headers: { authorization, range: `bytes=${offset}-${offset + byteCount - 1}` },
        signal,
        onProgress(receivedByteCount) {
          receivedByteCounts[index] = receivedByteCount;
          onProgress(sumByteCounts(receivedByteCounts));
        },
      }),
    ),
  );
  const arrivedParts = parts.filter((_part, index) => results[index]?.status === 'fulfilled');
  const damagedParts = await listMissingParts(packStorage, arrivedParts);
  onProgress(countPartBytes(arrivedParts) - countPartBytes(damagedParts));
  if (damagedParts[0]) {
    const { fileName, byteCount } = damagedParts[0];
    throw new DownloadError('corrupt', `${fileName} arrived without its ${byteCount} bytes`);
  }
}

/** Downloads the parts of `files` that the phone lacks. Makes no request when it lacks none. */
export async function transferPack(
  store: AppStore,
  province: ProvinceCode,
  files: PackFileInfo[],
  { signal, reportProgress }: DownloadTask,
): Promise<void> {
  const { packStorage } = store.get(servicesAtom);
  const totalByteCount = countDownloadBytes(files);
  const parts = await listUninflatedParts(packStorage, files);
  const savedByteCounts = await Promise.all(
    files.map((file) => packStorage.getByteCount(getPackFileName(file))),
  );
  // Each part is deleted as it is inflated, so the parts need no space of their own.
  const uninflatedByteCount = countInstalledBytes(files) - sumByteCounts(savedByteCounts);

  let missingParts = await listMissingParts(packStorage, parts);
  let failedAttemptCount = 0;
  while (missingParts.length > 0) {
    if (failedAttemptCount === MAX_ATTEMPT_COUNT)
      throw new DownloadError('network', `No part arrived in ${failedAttemptCount} attempts`);
    const missingByteCount = countPartBytes(missingParts);
    const reportReceivedBytes = (byteCount: number): void =>
      reportProgress(1 - (missingByteCount - byteCount) / totalByteCount);
    reportReceivedBytes(0);
    await assertFreeSpace(store, uninflatedByteCount - countPartBytes(parts) + missingByteCount);
    await assertAccess(store, province, missingParts, signal);
    await transferParts(store, province, missingParts, signal, reportReceivedBytes);
    const remainingParts = await listMissingParts(packStorage, missingParts);
    failedAttemptCount = remainingParts.length < missingParts.length ? 0 : failedAttemptCount + 1;
    missingParts = remainingParts;
  }
}
