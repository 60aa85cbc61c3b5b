import type { Dependencies } from '../dependencies';

export const removeOldPacks: (dependencies: Dependencies) => Promise<void> = async () => {};
