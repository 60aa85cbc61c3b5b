const path = require('node:path');

// Outside Jest's sandbox, so that the server runs with Node's own globals and module resolution.
const nodeRequire = process.getBuiltinModule('module').createRequire(__filename);

/** Loads a package, or a TypeScript file by its path from the repository root, as Node would. */
exports.loadNodeModule = function loadNodeModule(specifier) {
  nodeRequire('tsx/cjs');
  return nodeRequire(
    specifier.endsWith('.ts') ? path.join(__dirname, '../..', specifier) : specifier,
  );
};
