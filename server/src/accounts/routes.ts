import {
  CHALLENGE_PURPOSES,
  challengeSchema,
  codeSchema,
  CREDENTIALS_SCHEMAS,
  currentPasswordSchema,
} from '@mining-claims/core/accounts/credentials';
import { accountSchema, sessionSchema } from '@mining-claims/core/accounts/user';
import { provinceCodeSchema } from '@mining-claims/core/provinces/province-config';
import { z } from 'zod';
import { recheckOverdueRenewals } from '../billing/subscriptions';
import type { Dependencies } from '../dependencies';
import type { ApiServer } from '../http/api-server';
import { getRequestUser } from './access';
import { deleteAccount, getAccount } from './account';
import { confirmChallenge, startChallenge } from './challenges';
import { registerLegalRoutes } from './legal-routes';
import { enforceRateLimit } from './rate-limits';
import { refreshSession, revokeSession } from './sessions';
import { updateCurrentProvince } from './user-repository';

const refreshTokenSchema = z.object({ refreshToken: z.string().max(1000) });

function registerAuthRoutes(server: ApiServer, dependencies: Dependencies): void {
  for (const purpose of CHALLENGE_PURPOSES) {
    server.post(
      `/auth/${purpose}`,
      {
        config: { access: 'public' },
        schema: {
          summary: `Starts a ${purpose} and e-mails its code`,
          body: CREDENTIALS_SCHEMAS[purpose],
          response: { 200: challengeSchema },
        },
      },
      async ({ body, ip }) => {
        await enforceRateLimit(dependencies, 'requestsByIp', ip);
        return { challengeId: await startChallenge(dependencies, purpose, body, ip) };
      },
    );
  }

  server.post(
    '/auth/confirm',
    {
      config: { access: 'public' },
      schema: {
        summary: 'Exchanges an e-mailed code for a session',
        body: challengeSchema.extend({ code: codeSchema }),
        response: { 200: sessionSchema },
      },
    },
    async ({ body, ip }) => {
      await enforceRateLimit(dependencies, 'requestsByIp', ip);
      return confirmChallenge(dependencies, body.challengeId, body.code);
    },
  );

  server.post(
    '/auth/refresh',
    {
      config: { access: 'public' },
      schema: {
        summary: 'Exchanges a refresh token for new tokens',
        body: refreshTokenSchema,
        response: { 200: sessionSchema },
      },
    },
    ({ body }) => refreshSession(dependencies, body.refreshToken),
  );

  server.post(
    '/auth/sign-out',
    {
      config: { access: 'public' },
      schema: { summary: 'Revokes a refresh token', body: refreshTokenSchema },
    },
    async ({ body }, reply) => {
      await revokeSession(dependencies, body.refreshToken);
      return reply.status(204).send();
    },
  );
}

export function registerAccountRoutes(server: ApiServer, dependencies: Dependencies): void {
  registerAuthRoutes(server, dependencies);
  registerLegalRoutes(server, dependencies);

  server.get(
    '/account',
    {
      config: { access: 'account' },
      schema: { summary: 'The caller and their entitlement', response: { 200: accountSchema } },
    },
    async (request, reply) => {
      const { id } = getRequestUser(request);
      await recheckOverdueRenewals(dependencies, id);
      reply.header('cache-control', 'no-store');
      return getAccount(dependencies, id);
    },
  );

  server.patch(
    '/account',
    {
      config: { access: 'account' },
      schema: {
        summary: "Sets the caller's current province",
        body: z.object({ currentProvince: provinceCodeSchema }),
        response: { 200: accountSchema },
      },
    },
    async (request) => {
      const { id } = getRequestUser(request);
      await updateCurrentProvince(dependencies.database, id, request.body.currentProvince);
      await recheckOverdueRenewals(dependencies, id);
      return getAccount(dependencies, id);
    },
  );

  server.delete(
    '/account',
    {
      config: { access: 'account' },
      schema: {
        summary: "Deletes the caller's account, rows and files",
        body: currentPasswordSchema,
      },
    },
    async (request, reply) => {
      const { id } = getRequestUser(request);
      await deleteAccount(dependencies, id, request.body.password, request.ip);
      return reply.status(204).send();
    },
  );
}
