import type { PhotoPicker } from '@mining-claims/app/src/platform/photo-picker';
import type { BaseStandIns } from '../../dev/stand-ins/create-base-stand-ins';

export const createTestPhotoPicker: (
  standIns: BaseStandIns,
  directory: string,
) => PhotoPicker = () => ({});
