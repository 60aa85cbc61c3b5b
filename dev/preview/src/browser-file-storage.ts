import type { FileStorage } from '@mining-claims/app/src/platform/file-storage';
import type { BaseStandIns } from '../../stand-ins/create-base-stand-ins';

export const createBrowserFileStorage: (standIns: BaseStandIns) => FileStorage = () => ({});
