import type { ImageEntry } from '@rnmapbox/maps';
import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';
import { Platform } from 'react-native';
import type { MapViewProps } from '../../map-view';

const IMAGE_PIXEL_RATIO = 3;

/** iOS ignores `scale` for a file of the app bundle, and applies it to a data URL. */
async function toImageEntry(module: number): Promise<ImageEntry> {
  if (Platform.OS !== 'ios') return { image: module, scale: IMAGE_PIXEL_RATIO };
  const { localUri, uri } = await Asset.fromModule(module).downloadAsync();
  const base64 = await new File(localUri ?? uri).base64();
  return { url: `data:image/png;base64,${base64}`, scale: IMAGE_PIXEL_RATIO };
}

/** Returns `images` as the library's `Images` component takes them. */
export async function prepareMapImages(
  images: MapViewProps['images'],
): Promise<Record<string, ImageEntry>> {
  const entries = Object.entries(images).map(
    async ([name, module]) => [name, await toImageEntry(module)] as const,
  );
  return Object.fromEntries(await Promise.all(entries));
}
