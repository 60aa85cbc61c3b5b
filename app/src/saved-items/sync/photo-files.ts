import { getMediaUrlPath, type PhotoAddress } from '@mining-claims/core/saved-items/sync-protocol';
import { z } from 'zod';
import type { ApiClient } from '../../api/api-client';
import type { FileStorage } from '../../platform/file-storage';
import type { ItemStore } from './item-store';

const PHOTO_DIRECTORY = 'photos';
const TRANSFER_TIMEOUT_MS = 120_000;

export interface PhotoContext {
  api: ApiClient;
  fileStorage: FileStorage;
}

export function getPhotoPath(photoId: string): string {
  return `${PHOTO_DIRECTORY}/${photoId}.jpg`;
}

/** Does nothing when the phone has no such file: the phone that took the photo uploads it. */
export async function uploadPhoto(
  { api, fileStorage }: PhotoContext,
  address: PhotoAddress,
): Promise<void> {
  const bytes = await fileStorage.readFile(getPhotoPath(address.photoId));
  if (!bytes) return;
  await api.request(getMediaUrlPath(address), z.null(), {
    method: 'PUT',
    file: { bytes, mimeType: 'image/jpeg' },
    timeoutMs: TRANSFER_TIMEOUT_MS,
  });
}

/** Returns the URI of the photo's file, which it first downloads if the phone has none. */
export async function loadPhotoUri(
  { api, fileStorage }: PhotoContext,
  address: PhotoAddress,
): Promise<string | null> {
  const path = getPhotoPath(address.photoId);
  const uri = await fileStorage.findUri(path);
  if (uri) return uri;
  const bytes = await api.requestBytes(getMediaUrlPath(address), {
    timeoutMs: TRANSFER_TIMEOUT_MS,
  });
  await fileStorage.writeFile(path, bytes);
  return fileStorage.findUri(path);
}

/**
 * Deletes the photo files that no item and no draft lists. Call it only while no form and no
 * Undo can hold a photo.
 */
export async function deleteUnusedPhotos(
  fileStorage: FileStorage,
  itemStore: ItemStore,
  draftPhotoIds: string[],
): Promise<void> {
  const paths = await fileStorage.listFiles(PHOTO_DIRECTORY);
  const { records } = await itemStore.readState();
  const itemPhotoIds = [...records.values()].flatMap(({ item }) => item?.photoIds ?? []);
  const usedPaths = new Set([...itemPhotoIds, ...draftPhotoIds].map(getPhotoPath));
  for (const path of paths) if (!usedPaths.has(path)) await fileStorage.deleteFile(path);
}
