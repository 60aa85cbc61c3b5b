import { ApiError } from '@mining-claims/core/api/api-error';
import type { FastifyRequest } from 'fastify';
import { getRequestUser } from '../accounts/access';

/**
 * An `onRequest` hook that refuses a caller who is not the `userId` of the path. A request that
 * was queued before a change of account therefore cannot reach the new account.
 */
export async function requireOwner(request: FastifyRequest): Promise<void> {
  const { userId } = request.params as { userId: string };
  if (userId !== getRequestUser(request).id)
    throw new ApiError(403, 'forbidden', `The token does not belong to userId ${userId}`);
}
