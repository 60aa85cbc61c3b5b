import type { PhotoPicker } from '../photo-picker';

export const createNativePhotoPicker = (): PhotoPicker => ({});
