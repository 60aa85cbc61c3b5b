import { createProductionDependencies } from './create-production-dependencies';
import { exitWithError } from './exit-with-error';
import { runWorkerProcess } from './run-worker-process';

await runWorkerProcess(createProductionDependencies(process.env)).catch(exitWithError);
