import { z } from 'zod';
import { provinceCodeSchema } from '../provinces/province-config';

export const userSchema = z.object({
  id: z.uuid(),
  email: z.string(),
  isPro: z.boolean(),
  proExpiresAt: z.iso.datetime().nullable(),
  currentProvince: provinceCodeSchema.nullable(),
  createdAt: z.iso.datetime(),
});
export type User = z.infer<typeof userSchema>;

export const sessionSchema = z.object({
  accessToken: z.string(),
  refreshToken: z.string(),
  user: userSchema,
});
export type Session = z.infer<typeof sessionSchema>;
