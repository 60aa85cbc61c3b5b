import type { OfflineMaps } from '../offline-maps';

export const createNativeOfflineMaps = (): OfflineMaps => ({});
