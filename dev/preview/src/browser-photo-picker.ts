import type { PhotoPicker } from '@mining-claims/app/src/platform/photo-picker';
import type { BaseStandIns } from '../../stand-ins/create-base-stand-ins';

export const createBrowserPhotoPicker: (standIns: BaseStandIns) => PhotoPicker = () => ({});
