import type { Command } from 'commander';
import type { Dependencies } from '../dependencies';

export const registerJobCommands: (program: Command, dependencies: Dependencies) => void = () => {};
