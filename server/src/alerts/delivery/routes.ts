import { pushTokenSchema } from '@mining-claims/core/alerts/push';
import { ApiError } from '@mining-claims/core/api/api-error';
import { z } from 'zod';
import { getRequestUser } from '../../accounts/access';
import type { Dependencies } from '../../dependencies';
import type { ApiServer } from '../../http/api-server';
import { deleteRegistration, saveRegistration } from './registration-repository';

const registrationParamsSchema = z.object({ id: z.uuid() });

export function registerPushRoutes(
  server: ApiServer,
  { database, clock, pushSender }: Pick<Dependencies, 'database' | 'clock' | 'pushSender'>,
): void {
  server.put(
    '/push-registrations/:id',
    {
      config: { access: 'account' },
      schema: {
        summary: 'Send the user’s alerts to a phone',
        params: registrationParamsSchema,
        body: pushTokenSchema,
      },
    },
    async (request, reply) => {
      const { platform, token } = request.body;
      if (!pushSender.isConfigured(platform))
        throw new ApiError(503, 'push_unavailable', `Push is not set up for platform ${platform}`);
      await saveRegistration(database, {
        id: request.params.id,
        userId: getRequestUser(request).id,
        platform,
        token,
        registeredAt: clock.getNow(),
      });
      return reply.status(204).send();
    },
  );

  // Public, since a phone that signed out without a network has no session when it reconnects.
  server.delete(
    '/push-registrations/:id',
    {
      config: { access: 'public' },
      schema: { summary: 'Stop sending alerts to a phone', params: registrationParamsSchema },
    },
    async (request, reply) => {
      await deleteRegistration(database, request.params.id);
      return reply.status(204).send();
    },
  );
}
