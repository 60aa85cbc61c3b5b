import type { PurchaseGateway } from '../purchase-gateway';

export const createNativePurchaseGateway = (): PurchaseGateway => ({});
