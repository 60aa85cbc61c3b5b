export type OfflineMaps = object;
