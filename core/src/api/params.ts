import { z } from 'zod';
import { provinceCodeSchema } from '../provinces/province-config';

/** Text without the NUL character, which PostgreSQL cannot store. */
export const textSchema = z
  .string()
  .refine((text) => !text.includes('\0'), 'must not contain a NUL character');

export const tenureIdSchema = textSchema.min(1).max(40);

export const provinceParamsSchema = z.object({ province: provinceCodeSchema });

export const claimParamsSchema = provinceParamsSchema.extend({ tenureId: tenureIdSchema });
