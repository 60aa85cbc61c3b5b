import { Command } from 'commander';
import { registerBillingCommands } from './billing/commands';
import { migrateDatabase } from './database/migrate';
import type { Dependencies } from './dependencies';
import { registerImportCommands } from './import/commands';
import { registerJobCommands } from './jobs/commands';
import { registerProspectingCommands } from './prospecting/commands';
import { registerSourceCommands } from './sources/commands';

export function createCli(dependencies: Dependencies): Command {
  const program = new Command('npm run cli --').description('Operator commands');
  program
    .command('migrate')
    .description('apply the database migrations')
    .action(async () => {
      const migrationNames = await migrateDatabase(dependencies.database);
      dependencies.logger.info({ migrationNames }, 'The database is up to date');
    });
  registerImportCommands(program, dependencies);
  registerJobCommands(program, dependencies);
  registerSourceCommands(program, dependencies);
  registerProspectingCommands(program, dependencies);
  registerBillingCommands(program, dependencies);
  return program;
}
