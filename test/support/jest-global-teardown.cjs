const { loadNodeModule } = require('./load-node-module.cjs');

module.exports = () => loadNodeModule('test/support/template-database.ts').dropTemplateDatabase();
