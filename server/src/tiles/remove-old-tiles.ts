import type { Dependencies } from '../dependencies';

export const removeOldTiles: (dependencies: Dependencies) => Promise<void> = async () => {};
