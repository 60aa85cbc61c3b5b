import { createProductionDependencies } from './create-production-dependencies';
import { createWorker } from './create-worker';
import { shutDownOnSignal } from './shut-down-on-signal';

const dependencies = createProductionDependencies(process.env);
if (!dependencies.settings.operatorEmail)
  dependencies.logger.warn('OPERATOR_EMAIL is not set, so failed jobs are only logged');
const worker = createWorker(dependencies);
shutDownOnSignal(dependencies, () => worker.stop());
await worker.start();
