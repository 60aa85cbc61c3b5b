import type { PlatformServices } from '../../platform/platform-services';
import { getPhotoPath } from '../sync/photo-files';

/** Moves the picker's temporary files into the app's own storage, and returns their new IDs. */
export function importPhotos(
  { fileStorage, system }: Pick<PlatformServices, 'fileStorage' | 'system'>,
  uris: string[],
): Promise<string[]> {
  return Promise.all(
    uris.map(async (uri) => {
      const photoId = system.createUuid();
      await fileStorage.importFile(uri, getPhotoPath(photoId));
      return photoId;
    }),
  );
}
