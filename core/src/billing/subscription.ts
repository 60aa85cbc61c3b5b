import { z } from 'zod';

export const STORES = ['app-store', 'google-play'] as const;
export const storeSchema = z.enum(STORES);
export type Store = z.infer<typeof storeSchema>;

/** The product IDs of the two subscriptions, the same in both stores. */
export const PLAN_IDS = ['pro_annual', 'pro_monthly'] as const;
export const planIdSchema = z.enum(PLAN_IDS);
export type PlanId = z.infer<typeof planIdSchema>;

export const subscriptionSchema = z.object({
  store: storeSchema,
  planId: planIdSchema,
  willRenew: z.boolean(),
});
export type Subscription = z.infer<typeof subscriptionSchema>;

export const purchaseSchema = z.object({
  store: storeSchema,
  /** The App Store's signed transaction (JWS), or Google Play's purchase token. */
  token: z.string().min(1).max(16_000),
});

export const storeListSchema = z.object({ stores: z.array(storeSchema) });
