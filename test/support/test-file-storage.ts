import { loadNodeModule } from './load-node-module.cjs';

export function createTestFileStorage(_standIns, directory) {
  return loadNodeModule('dev/node/node-file-storage.ts').createNodeFileStorage(directory);
}
