import type { FileStorage } from '@mining-claims/app/src/platform/file-storage';
import type { BaseStandIns } from '../../dev/stand-ins/create-base-stand-ins';

export const createTestFileStorage: (
  standIns: BaseStandIns,
  directory: string,
) => FileStorage = () => ({});
