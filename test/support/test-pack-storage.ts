import { loadNodeModule } from './load-node-module.cjs';

export function createTestPackStorage({ fetch }, directory) {
  return loadNodeModule('dev/node/node-pack-storage.ts').createNodePackStorage(directory, fetch);
}
