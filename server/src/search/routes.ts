import type { Dependencies } from '../dependencies';
import type { ApiServer } from '../http/api-server';

export const registerSearchRoutes: (
  server: ApiServer,
  dependencies: Dependencies,
) => void = () => {};
