export type PurchaseGateway = object;
