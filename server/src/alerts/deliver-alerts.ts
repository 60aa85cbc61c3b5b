import type { Dependencies } from '../dependencies';

export const deliverAlerts: (dependencies: Dependencies) => Promise<void> = async () => {};
