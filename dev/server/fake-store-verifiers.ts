import type { Clock } from '@mining-claims/core/time/clock';
import type { StoreVerifiers } from '@mining-claims/server/billing/store-verifier';

export type FakeStoreVerifiers = StoreVerifiers;
export const createFakeStoreVerifiers: (clock: Clock) => FakeStoreVerifiers = () => ({});
