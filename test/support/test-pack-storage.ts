import { loadNodeModule } from './load-node-module.cjs';

export function createTestPackStorage(_standIns, directory) {
  return loadNodeModule('dev/node/node-pack-storage.ts').createNodePackStorage(directory);
}
