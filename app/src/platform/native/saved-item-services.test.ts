import { File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { openDatabaseAsync } from 'expo-sqlite';
import { loadNodeModule } from '../../../../test/support/load-node-module.cjs';
import { createNativeFileStorage } from './file-storage';
import { createNativePhotoPicker } from './photo-picker';
import { createNativeSqlite } from './sqlite';

// expo-file-system ships its own in-memory mock of its native module.
jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));
jest.mock('expo-image-picker', () => ({
  requestCameraPermissionsAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  getPendingResultAsync: jest.fn(),
}));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
}));

describe('file storage', () => {
  const storage = createNativeFileStorage();

  test('reads back a file that it wrote into a new directory, and leaves no partial file', async () => {
    await storage.writeFile('written/a.jpg', new Uint8Array([1, 2, 3]));

    expect([...(await storage.readFile('written/a.jpg'))]).toEqual([1, 2, 3]);
    expect(await storage.listFiles('written')).toEqual(['written/a.jpg']);
  });

  test('moves a picked file into the document directory', async () => {
    const picked = new File(Paths.cache, 'picked.jpg');
    picked.create();

    await storage.importFile(picked.uri, 'imported/a.jpg');

    expect(await storage.findUri('imported/a.jpg')).toBe(`${Paths.document.uri}imported/a.jpg`);
    expect(picked.exists).toBe(false);
  });

  test('treats a missing file or directory as empty', async () => {
    await storage.deleteFile('missing/a.jpg');

    expect(await storage.findUri('missing/a.jpg')).toBeNull();
    expect(await storage.readFile('missing/a.jpg')).toBeNull();
    expect(await storage.listFiles('missing')).toEqual([]);
  });

  test('deletes a file', async () => {
    await storage.writeFile('deleted/a.jpg', new Uint8Array([1]));

    await storage.deleteFile('deleted/a.jpg');

    expect(await storage.listFiles('deleted')).toEqual([]);
  });

  test('replaces an earlier export in the cache directory', async () => {
    await storage.writeCacheFile('notes.csv', 'An earlier and longer export');

    const uri = await storage.writeCacheFile('notes.csv', 'Rivière');

    expect(uri).toBe(`${Paths.cache.uri}shared/notes.csv`);
    expect(await new File(uri).text()).toBe('Rivière');
  });
});

describe('SQLite', () => {
  test('opens a connection of its own in the given directory', async () => {
    await createNativeSqlite().openDatabase('tenure.db', 'file:///packs');

    expect(openDatabaseAsync).toHaveBeenLastCalledWith(
      'tenure.db',
      { useNewConnection: true, finalizeUnusedStatementsBeforeClosing: false },
      'file:///packs',
    );
  });

  test('binds positional parameters and returns the rows', async () => {
    const getAllAsync = jest.fn(async () => [{ cursor: 7 }]);
    openDatabaseAsync.mockResolvedValue({ getAllAsync });
    const database = await createNativeSqlite().openDatabase('saved-items.db');

    expect(await database.selectRows('select ?', [7])).toEqual([{ cursor: 7 }]);
    expect(getAllAsync).toHaveBeenCalledWith('select ?', [7]);
  });

  test('closes only after a running query has finished', async () => {
    const events = [];
    openDatabaseAsync.mockResolvedValue({
      getAllAsync: () => Promise.resolve().then(() => events.push('query')),
      closeAsync: async () => events.push('close'),
    });
    const database = await createNativeSqlite().openDatabase('tenure.db');

    await Promise.all([database.selectRows('select 1'), database.close()]);

    expect(events).toEqual(['query', 'close']);
  });

  test('rejects when a write fails', async () => {
    openDatabaseAsync.mockResolvedValue({
      runAsync: () => Promise.reject(new Error('database or disk is full')),
    });
    const database = await createNativeSqlite().openDatabase('saved-items.db');

    await expect(database.runStatement('insert')).rejects.toThrow('disk is full');
  });
});

describe('photo picker', () => {
  const sharp = loadNodeModule('sharp');
  const picker = createNativePhotoPicker();
  const files = new Map();

  /** Like the native module, it applies the EXIF orientation when it loads, and keeps the ratio when it resizes. */
  function createManipulatorContext(uri) {
    const image = sharp(files.get(uri)).autoOrient();
    return {
      resize: ({ width, height }) => image.resize(width, height),
      release() {},
      async renderAsync() {
        const { info } = await image.clone().raw().toBuffer({ resolveWithObject: true });
        const rendered = image.clone();
        async function saveAsync({ format }) {
          files.set(`${uri}.saved`, await rendered.toFormat(format).toBuffer());
          return { uri: `${uri}.saved` };
        }
        return { width: info.width, height: info.height, saveAsync, release() {} };
      },
    };
  }

  async function createPickerResult(width, height, orientation = 1) {
    const image = sharp({ create: { width, height, channels: 3, background: '#887766' } });
    files.set('file:///picked', await image.withMetadata({ orientation }).jpeg().toBuffer());
    return { canceled: false, assets: [{ uri: 'file:///picked', width, height }] };
  }

  beforeEach(() => ImageManipulator.manipulate.mockImplementation(createManipulatorContext));

  test.each([
    [4000, 3000, 6, { width: 1536, height: 2048 }],
    [4000, 3000, 1, { width: 2048, height: 1536 }],
    [800, 600, 1, { width: 800, height: 600 }],
  ])(
    'turns %i × %i with EXIF orientation %i into %j',
    async (width, height, orientation, expected) => {
      ImagePicker.launchImageLibraryAsync.mockResolvedValue(
        await createPickerResult(width, height, orientation),
      );

      const { uris } = await picker.pickPhotos('library', 10);

      expect(await sharp(files.get(uris[0])).metadata()).toMatchObject({
        format: 'jpeg',
        ...expected,
      });
    },
  );

  test('does not open the camera without permission', async () => {
    ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });

    expect(await picker.pickPhotos('camera', 10)).toEqual({ status: 'denied' });
    expect(ImagePicker.launchCameraAsync).not.toHaveBeenCalled();
  });

  test('reports the storage permission that Android 9 refuses as denied', async () => {
    ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
    ImagePicker.launchCameraAsync.mockRejectedValue({ code: 'ERR_USER_REJECTED_PERMISSIONS' });

    expect(await picker.pickPhotos('camera', 10)).toEqual({ status: 'denied' });
  });

  test('returns no photo when the user cancels', async () => {
    ImagePicker.launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

    expect(await picker.pickPhotos('library', 10)).toEqual({ status: 'picked', uris: [] });
  });

  test('recovers the photo of a pick that Android interrupted', async () => {
    ImagePicker.getPendingResultAsync.mockResolvedValue(await createPickerResult(80, 60));

    expect(await picker.recoverPhotos()).toHaveLength(1);
  });
});
