import type { Dependencies } from '../dependencies';

export const removeExpiredCredentials: (
  dependencies: Dependencies,
) => Promise<void> = async () => {};
