import type { Dependencies } from '../dependencies';
import type { ApiServer } from '../http/api-server';

export const registerAlertRoutes: (
  server: ApiServer,
  dependencies: Dependencies,
) => void = () => {};
