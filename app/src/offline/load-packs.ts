import type { AppStore } from '../state/services';

export const loadPacks: (store: AppStore) => Promise<void> = async () => {};
