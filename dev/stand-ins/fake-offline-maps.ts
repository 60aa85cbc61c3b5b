import type { OfflineMaps } from '@mining-claims/app/src/platform/offline-maps';

export type FakeOfflineMaps = OfflineMaps;
export const createFakeOfflineMaps: () => FakeOfflineMaps = () => ({});
