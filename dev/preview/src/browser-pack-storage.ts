import type { PackStorage } from '@mining-claims/app/src/platform/pack-storage';
import type { BaseStandIns } from '../../stand-ins/create-base-stand-ins';

export const createBrowserPackStorage: (standIns: BaseStandIns) => PackStorage = () => ({});
