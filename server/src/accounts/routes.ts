import type { Dependencies } from '../dependencies';
import type { ApiServer } from '../http/api-server';

export const registerAccountRoutes: (
  server: ApiServer,
  dependencies: Dependencies,
) => void = () => {};
