import { DeviceEventEmitter, NativeModules } from 'react-native';
import { createNativePackStorage } from './pack-storage';

const mockFiles = new Map();
let mockOpenHandleCount = 0;
const mockCreateDownloadTask = jest.fn();

// As in expo-file-system, opening or deleting a missing file and listing a missing directory throw.
jest.mock('expo-file-system', () => {
  function getContent(uri) {
    if (!mockFiles.has(uri)) throw new Error(`${uri} does not exist`);
    return mockFiles.get(uri);
  }
  class Directory {
    constructor(parent, name) {
      this.uri = `${parent.uri}${name}/`;
      this.exists = mockFiles.size > 0;
    }
    list() {
      if (!this.exists) throw new Error(`${this.uri} does not exist`);
      return [...mockFiles.keys()].map((uri) => ({ name: uri.slice(this.uri.length) }));
    }
  }
  class File {
    static createDownloadTask = (...parameters) => mockCreateDownloadTask(...parameters);
    constructor(directory, name) {
      this.uri = directory.uri + name;
      this.exists = mockFiles.has(this.uri);
      this.size = mockFiles.get(this.uri)?.length;
      this.md5 = this.exists ? `md5 of ${name}` : null;
    }
    create() {
      mockFiles.set(this.uri, []);
    }
    delete() {
      getContent(this.uri);
      mockFiles.delete(this.uri);
    }
    open() {
      const content = getContent(this.uri);
      mockOpenHandleCount++;
      return {
        offset: 0,
        writeBytes(bytes) {
          if (bytes.length > 100) throw new Error('No space left on device');
          content.splice(this.offset, bytes.length, ...bytes);
        },
        close: () => mockOpenHandleCount--,
      };
    }
  }
  const Paths = { document: { uri: 'file:///documents/' }, availableDiskSpace: 500 };
  return { Directory, File, Paths, FileMode: { ReadWrite: 'rw' } };
});

describe('pack storage', () => {
  const storage = createNativePackStorage();
  beforeEach(() => mockFiles.clear());

  test('is in the document directory', () => {
    expect(storage.getDirectoryUri()).toBe('file:///documents/packs');
  });

  test('is empty before its directory exists', async () => {
    await storage.deleteFile('a');

    expect([await storage.listFileNames(), await storage.getByteCount('a')]).toEqual([[], 0]);
  });

  test('overwrites a partial chunk at its offset', async () => {
    await storage.writeBytes('a', 0, Uint8Array.of(1, 2, 9));
    await storage.writeBytes('a', 2, Uint8Array.of(3, 4));

    expect(mockFiles.get('file:///documents/packs/a')).toEqual([1, 2, 3, 4]);
  });

  test('empties the file when it writes at offset 0', async () => {
    await storage.writeBytes('a', 0, Uint8Array.of(1, 2, 3));
    await storage.writeBytes('a', 0, Uint8Array.of(4));

    expect(await storage.getByteCount('a')).toBe(1);
  });

  test('closes the handle when a write fails', async () => {
    await expect(storage.writeBytes('a', 0, new Uint8Array(101))).rejects.toThrow('No space');

    expect(mockOpenHandleCount).toBe(0);
  });

  test('takes the MD5 from the native module', async () => {
    await storage.writeBytes('a', 0, Uint8Array.of(1));

    expect(await storage.computeMd5('a')).toBe('md5 of a');
  });

  function downloadFile(downloadAsync, signal = new AbortController().signal) {
    mockCreateDownloadTask.mockReturnValue({ downloadAsync });
    const headers = { range: 'bytes=0-9' };
    return storage.downloadFile('a', { url: 'https://example.com/a', headers, signal });
  }

  test('downloads in a background session', async () => {
    await downloadFile(async () => ({}));

    expect(mockCreateDownloadTask).toHaveBeenLastCalledWith(
      'https://example.com/a',
      expect.objectContaining({ uri: 'file:///documents/packs/a' }),
      expect.objectContaining({ sessionType: 'background', headers: { range: 'bytes=0-9' } }),
    );
  });

  test('rejects on an abort, even if the native task never settles', async () => {
    const controller = new AbortController();
    const download = downloadFile(() => new Promise(() => {}), controller.signal);

    controller.abort();

    await expect(download).rejects.toThrow('aborted');
  });
});

describe('offline maps', () => {
  require('@rnmapbox/maps/setup-jest');
  const nativeModule = NativeModules.RNMBXOfflineModule;
  const { OfflineCallbackName, OfflinePackDownloadState } = NativeModules.RNMBXModule;
  const offlineMaps = require('./offline-maps').createNativeOfflineMaps();

  /** Resolves once the library's own `offlineManager` has registered the region. */
  async function startDownload(name) {
    const controller = new AbortController();
    const onProgress = jest.fn();
    const region = {
      name,
      styleUrl: 'mapbox://styles/mapbox/outdoors-v12',
      tilesetUrls: ['mapbox://mapbox.mapbox-terrain-dem-v1'],
      bounds: [-81.4, 48.5, -81.3, 48.6],
      minZoom: 6,
      maxZoom: 14,
    };
    const result = offlineMaps.downloadRegion(region, onProgress, controller.signal);
    await new Promise((resolve) => setImmediate(resolve));
    return { result, controller, onProgress };
  }

  function emitProgress(payload) {
    DeviceEventEmitter.emit(OfflineCallbackName.Progress, { payload });
  }

  beforeEach(() => {
    Object.assign(nativeModule, {
      createPack: jest.fn(async (options) => options),
      getPacks: async () => [],
      pausePackDownload: jest.fn(async () => {}),
      resumePackDownload: jest.fn(async () => {}),
      deletePack: jest.fn(async () => {}),
      setPackObserver: async () => {},
    });
  });

  test('passes the bounds as the north-east and south-west corners', async () => {
    await startDownload('corners');

    const { features } = JSON.parse(nativeModule.createPack.mock.calls[0][0].bounds);
    expect(features.map(({ geometry }) => geometry.coordinates)).toEqual([
      [-81.3, 48.6],
      [-81.4, 48.5],
    ]);
  });

  test('reports progress, and resolves with the size on completion', async () => {
    const { result, onProgress } = await startDownload('complete');

    emitProgress({ name: 'complete', state: OfflinePackDownloadState.Active, percentage: 40 });
    const state = OfflinePackDownloadState.Complete;
    emitProgress({
      name: 'complete',
      state,
      requiredResourceCount: 5,
      completedResourceSize: 1234,
    });

    expect(await result).toBe(1234);
    expect(onProgress.mock.calls).toEqual([[0.4]]);
  });

  test('does not take 0 of 0 resources for completion', async () => {
    const { result } = await startDownload('uncounted');
    const status = { name: 'uncounted', state: OfflinePackDownloadState.Complete };

    emitProgress({ ...status, requiredResourceCount: 0, completedResourceSize: 0 });
    await new Promise((resolve) => setImmediate(resolve));
    emitProgress({ ...status, requiredResourceCount: 5, completedResourceSize: 1234 });

    expect(await result).toBe(1234);
  });

  test('rejects on an error event', async () => {
    const { result } = await startDownload('failing');

    const payload = { name: 'failing', message: 'Tile count exceeded' };
    DeviceEventEmitter.emit(OfflineCallbackName.Error, { payload });

    await expect(result).rejects.toThrow('Tile count exceeded');
  });

  test('pauses on abort, and resumes the same region later', async () => {
    const { result, controller } = await startDownload('paused');

    controller.abort();
    await expect(result).rejects.toThrow('aborted');
    await startDownload('paused');

    expect(nativeModule.pausePackDownload).toHaveBeenCalledWith('paused');
    expect(nativeModule.resumePackDownload).toHaveBeenCalledWith('paused');
    expect(nativeModule.createPack).toHaveBeenCalledTimes(1);
  });

  test('deletes a region by its name', async () => {
    await startDownload('deleted');

    await offlineMaps.deleteRegion('deleted');

    expect(nativeModule.deletePack).toHaveBeenCalledWith('deleted');
  });
});
