import type { Dependencies } from '../dependencies';
import type { ApiServer } from '../http/api-server';
import { registerPushRoutes } from './delivery/routes';
import { registerHistoryRoutes } from './history/routes';
import { registerLedgerRoutes } from './ledger/routes';
import { registerClaimListRoutes } from './lists/routes';
import { registerAreaWatchRoutes } from './watches/area-watch-routes';
import { registerClaimWatchRoutes } from './watches/claim-watch-routes';

export function registerAlertRoutes(server: ApiServer, dependencies: Dependencies): void {
  registerClaimWatchRoutes(server, dependencies);
  registerAreaWatchRoutes(server, dependencies);
  registerLedgerRoutes(server, dependencies);
  registerClaimListRoutes(server, dependencies);
  registerHistoryRoutes(server, dependencies);
  registerPushRoutes(server, dependencies);
}
