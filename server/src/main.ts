import { createProductionDependencies } from './create-production-dependencies';
import { createServer } from './create-server';
import { shutDownOnSignal } from './shut-down-on-signal';

const dependencies = createProductionDependencies(process.env);
const server = await createServer(dependencies);
shutDownOnSignal(dependencies, () => server.close());
await server.listen({ host: '0.0.0.0', port: dependencies.settings.port });
