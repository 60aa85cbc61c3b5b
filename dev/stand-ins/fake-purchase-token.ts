import { planIdSchema } from '@mining-claims/core/billing/subscription';
import { z } from 'zod';

const PREFIX = 'fake-purchase:';

const fakePurchaseSchema = z.object({
  planId: planIdSchema,
  accountId: z.string().nullable(),
  expiresAt: z.iso.datetime(),
});
export type FakePurchase = z.infer<typeof fakePurchaseSchema>;

/** The token holds the whole purchase, because the fake gateway and verifier run in different processes. */
export function encodeFakePurchase(purchase: FakePurchase): string {
  return PREFIX + JSON.stringify(purchase);
}

export function decodeFakePurchase(token: string): FakePurchase | null {
  return token.startsWith(PREFIX)
    ? fakePurchaseSchema.parse(JSON.parse(token.slice(PREFIX.length)))
    : null;
}
