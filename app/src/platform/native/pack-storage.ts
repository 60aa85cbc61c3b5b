import type { PackStorage } from '../pack-storage';

export const createNativePackStorage = (): PackStorage => ({});
