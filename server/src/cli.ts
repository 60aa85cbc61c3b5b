import { createCli } from './create-cli';
import { createProductionDependencies } from './create-production-dependencies';

const dependencies = createProductionDependencies(process.env);
try {
  await createCli(dependencies).parseAsync();
} catch (error) {
  dependencies.logger.error(error);
  process.exitCode = 1;
} finally {
  await dependencies.database.destroy();
}
