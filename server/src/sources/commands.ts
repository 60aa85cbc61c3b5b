import type { Command } from 'commander';
import type { Dependencies } from '../dependencies';

export const registerSourceCommands: (
  program: Command,
  dependencies: Dependencies,
) => void = () => {};
