import type { Command } from 'commander';
import type { Dependencies } from '../dependencies';

export const registerImportCommands: (
  program: Command,
  dependencies: Dependencies,
) => void = () => {};
