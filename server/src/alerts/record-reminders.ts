import type { Dependencies } from '../dependencies';

export const recordReminders: (dependencies: Dependencies) => Promise<void> = async () => {};
