import type { Command } from 'commander';
import type { Dependencies } from '../dependencies';

export const registerProspectingCommands: (
  program: Command,
  dependencies: Dependencies,
) => void = () => {};
