import type { Dependencies } from '../dependencies';
import type { ApiServer } from '../http/api-server';

export const registerProspectingRoutes: (
  server: ApiServer,
  dependencies: Dependencies,
) => void = () => {};
