import { createProductionDependencies } from './create-production-dependencies';
import { exitWithError } from './exit-with-error';
import { runApiProcess } from './run-api-process';

await runApiProcess(createProductionDependencies(process.env)).catch(exitWithError);
