import { z } from 'zod';

export const apiErrorBodySchema = z.object({ code: z.string(), message: z.string() });

/** A refused request. The server sends it as `{ code, message }`, and the app rethrows it. */
export class ApiError extends Error {
  constructor(
    readonly statusCode: number,
    readonly code: string,
    message: string,
  ) {
    super(message);
    this.name = 'ApiError';
  }
}
