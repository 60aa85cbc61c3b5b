import type { FileStorage } from '../file-storage';

export const createNativeFileStorage = (): FileStorage => ({});
