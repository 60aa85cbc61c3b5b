import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { loadNodeModule } from './load-node-module.cjs';

/** Each pick returns one small JPEG of another width. Set `isCameraDenied` or `recoveredCount` to steer it. */
export function createTestPhotoPicker(directory) {
  let photoCount = 0;

  async function createPhoto() {
    const filePath = path.join(directory, `picked-${++photoCount}.jpg`);
    const create = { width: 64 + photoCount, height: 48, channels: 3, background: '#887766' };
    await loadNodeModule('sharp')({ create }).jpeg().toFile(filePath);
    return pathToFileURL(filePath).href;
  }

  const picker = {
    isCameraDenied: false,
    recoveredCount: 0,
    pickPhotos: async (source) =>
      source === 'camera' && picker.isCameraDenied
        ? { status: 'denied' }
        : { status: 'picked', uris: [await createPhoto()] },
    async recoverPhotos() {
      const uris = [];
      for (; picker.recoveredCount > 0; picker.recoveredCount--) uris.push(await createPhoto());
      return uris;
    },
  };
  return picker;
}
