import type { Clock } from '@mining-claims/core/time/clock';
import type { PurchaseGateway } from '@mining-claims/app/src/platform/purchase-gateway';

export type FakePurchaseGateway = PurchaseGateway;
export const createFakePurchaseGateway: (clock: Clock) => FakePurchaseGateway = () => ({});
