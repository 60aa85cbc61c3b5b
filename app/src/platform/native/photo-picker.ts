import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { MAX_PHOTO_EDGE_PIXELS, type PhotoPicker, type PhotoPickResult } from '../photo-picker';
import { getErrorCode } from './get-error-code';

const JPEG_QUALITY = 0.8;

async function convertToJpeg(uri: string): Promise<string> {
  const context = ImageManipulator.manipulate(uri);
  // The rendered image has its EXIF orientation applied, so its size is the size that the user sees.
  const original = await context.renderAsync();
  if (Math.max(original.width, original.height) > MAX_PHOTO_EDGE_PIXELS) {
    context.resize(
      original.width > original.height
        ? { width: MAX_PHOTO_EDGE_PIXELS }
        : { height: MAX_PHOTO_EDGE_PIXELS },
    );
  }
  const resized = await context.renderAsync();
  const result = await resized.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  for (const nativeObject of [original, resized, context]) nativeObject.release();
  return result.uri;
}

async function convertAssets({ assets }: ImagePicker.ImagePickerResult): Promise<string[]> {
  const uris: string[] = [];
  // One at a time: a decoded 48-megapixel photo takes about 200 MB.
  for (const asset of assets ?? []) uris.push(await convertToJpeg(asset.uri));
  return uris;
}

async function takePhoto(): Promise<PhotoPickResult> {
  const { granted } = await ImagePicker.requestCameraPermissionsAsync();
  if (!granted) return { status: 'denied' };
  try {
    const result = await ImagePicker.launchCameraAsync({ mediaTypes: 'images' });
    return { status: 'picked', uris: await convertAssets(result) };
  } catch (error) {
    // On Android 9 and earlier, `launchCameraAsync` also asks for the storage permission.
    if (getErrorCode(error) === 'ERR_USER_REJECTED_PERMISSIONS') return { status: 'denied' };
    throw error;
  }
}

export function createNativePhotoPicker(): PhotoPicker {
  return {
    async pickPhotos(source, maxCount) {
      if (source === 'camera') return takePhoto();
      // The system's photo picker needs no permission.
      const result = await ImagePicker.launchImageLibraryAsync({
        mediaTypes: 'images',
        allowsMultipleSelection: maxCount > 1,
        selectionLimit: maxCount,
      });
      return { status: 'picked', uris: await convertAssets(result) };
    },

    async recoverPhotos() {
      const result = await ImagePicker.getPendingResultAsync();
      return result && 'assets' in result ? convertAssets(result) : [];
    },
  };
}
