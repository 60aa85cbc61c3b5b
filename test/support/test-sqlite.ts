import { loadNodeModule } from './load-node-module.cjs';

export function createTestSqlite(_standIns, directory) {
  return loadNodeModule('dev/node/node-sqlite.ts').createNodeSqlite(directory);
}
