import type { PackStorage } from '@mining-claims/app/src/platform/pack-storage';
import type { BaseStandIns } from '../../dev/stand-ins/create-base-stand-ins';

export const createTestPackStorage: (
  standIns: BaseStandIns,
  directory: string,
) => PackStorage = () => ({});
