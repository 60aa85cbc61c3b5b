import { checkInstallation } from './check-installation';
import { createCli } from './create-cli';
import { createProductionDependencies } from './create-production-dependencies';
import type { Dependencies } from './dependencies';
import { exitWithError } from './exit-with-error';

const COMMANDS_WITHOUT_TABLES = ['migrate', 'check-sources'];

function isHelpRequest([commandName = 'help', ...options]: string[]): boolean {
  return (
    commandName === 'help' || [commandName, ...options].some((text) => /^(-h|--help)$/.test(text))
  );
}

async function runCommand(): Promise<void> {
  const dependencies = createProductionDependencies(process.env);
  const program = createCli(dependencies).hook('preAction', async (_program, command) => {
    if (!COMMANDS_WITHOUT_TABLES.includes(command.name())) await checkInstallation(dependencies);
  });
  await program.parseAsync();
  await dependencies.database.destroy();
}

// Help runs no action, so it needs neither dependencies nor the environment that they come from.
if (isHelpRequest(process.argv.slice(2))) createCli({} as Dependencies).parse();
else await runCommand().catch(exitWithError);
