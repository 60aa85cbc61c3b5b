import { z } from 'zod';
import { subscriptionSchema } from '../billing/subscription';
import { provinceCodeSchema } from '../provinces/province-config';

const userSchema = z.object({
  id: z.uuid(),
  email: z.string(),
  isPro: z.boolean(),
  proExpiresAt: z.iso.datetime().nullable(),
  currentProvince: provinceCodeSchema.nullable(),
  createdAt: z.iso.datetime(),
});
export type User = z.infer<typeof userSchema>;

export const accountSchema = z.object({
  user: userSchema,
  /** Null when the user is not Pro, or has Pro from the operator. */
  subscription: subscriptionSchema.nullable(),
  /** A bearer token that only the Pro tile route accepts. Null when the user is not Pro. */
  tileToken: z.string().nullable(),
  /** How long the app honours Pro after the server last confirmed it. */
  offlineEntitlementHours: z.number(),
});
export type Account = z.infer<typeof accountSchema>;

export const sessionSchema = accountSchema.extend({
  accessToken: z.string(),
  refreshToken: z.string(),
});
export type Session = z.infer<typeof sessionSchema>;
