import type { Dependencies } from '../dependencies';
import type { ApiServer } from '../http/api-server';

export const registerMediaRoutes: (
  server: ApiServer,
  dependencies: Dependencies,
) => void = () => {};
