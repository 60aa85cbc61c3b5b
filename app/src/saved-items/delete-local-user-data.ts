import type { AppStore } from '../state/services';

export const deleteLocalUserData: (
  store: AppStore,
  userId: string,
) => Promise<void> = async () => {};
