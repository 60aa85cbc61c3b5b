import type { Command } from 'commander';
import type { Dependencies } from '../dependencies';

export const registerBillingCommands: (
  program: Command,
  dependencies: Dependencies,
) => void = () => {};
