import { accountSchema } from '@mining-claims/core/accounts/user';
import {
  purchaseSchema,
  storeListSchema,
  STORES,
  storeSchema,
} from '@mining-claims/core/billing/subscription';
import { z } from 'zod';
import { getRequestUser } from '../accounts/access';
import { getAccount } from '../accounts/account';
import { enforceRateLimit } from '../accounts/rate-limits';
import type { Dependencies } from '../dependencies';
import type { ApiServer } from '../http/api-server';
import { handleNotification, recordPurchase } from './subscriptions';

export function registerBillingRoutes(server: ApiServer, dependencies: Dependencies): void {
  server.get(
    '/billing/stores',
    {
      config: { access: 'public' },
      schema: {
        summary: 'The stores whose purchases this server can verify',
        response: { 200: storeListSchema },
      },
    },
    () => ({ stores: STORES.filter((store) => dependencies.storeVerifiers[store]) }),
  );

  server.post(
    '/billing/purchases',
    {
      config: { access: 'account' },
      schema: {
        summary: 'Verifies a new or restored purchase and binds it to the caller',
        body: purchaseSchema,
        response: { 200: accountSchema },
      },
    },
    async (request) => {
      const { id } = getRequestUser(request);
      await enforceRateLimit(dependencies, 'purchasesByUser', id);
      await recordPurchase(dependencies, id, request.body);
      return getAccount(dependencies, id);
    },
  );

  server.post(
    '/billing/notifications/:store',
    {
      // The store's verifier authenticates the request.
      config: { access: 'public' },
      schema: {
        summary: "A store's notification of a renewal, cancellation or refund",
        params: z.object({ store: storeSchema }),
      },
    },
    async ({ params, body, headers: { authorization } }) => {
      await handleNotification(dependencies, params.store, { body, authorization });
      return { status: 'ok' };
    },
  );
}
