import type { SavedItem } from '@mining-claims/core/saved-items/saved-item';
import { useAtomValue, useStore } from 'jotai';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import useSWR, { type SWRResponse } from 'swr';
import { Icon } from '../../ui/Icon';
import { useTheme } from '../../ui/theme';
import { getSyncContext, ownerIdAtom } from '../saved-item-state';
import { loadPhotoUri } from '../sync/photo-files';

/** The item that photos belong to. It need not be saved yet. */
export type PhotoOwner = Pick<SavedItem, 'id' | 'kind'>;

export function usePhotoUri(item: PhotoOwner, photoId: string): SWRResponse<string | null> {
  const store = useStore();
  const userId = useAtomValue(ownerIdAtom);
  return useSWR(
    ['photo', userId, photoId],
    () =>
      loadPhotoUri(getSyncContext(store), { userId, kind: item.kind, itemId: item.id, photoId }),
    // A 404 is retried too: the phone that took the photo may still be uploading it.
    { revalidateIfStale: false, shouldRetryOnError: true },
  );
}

interface ThumbnailProps {
  item: PhotoOwner;
  photoId: string;
  size: number;
}

export function Thumbnail({ item, photoId, size }: ThumbnailProps): ReactNode {
  const { colors } = useTheme();
  const { data: uri, error } = usePhotoUri(item, photoId);
  const frame = { width: size, height: size, borderRadius: Math.min(12, size * 0.28) };
  return (
    <View style={[styles.thumbnail, frame, { backgroundColor: colors.surfaceMuted }]}>
      {uri ? (
        <Image
          testID="thumbnail"
          source={{ uri }}
          resizeMethod="resize"
          aria-hidden
          style={frame}
        />
      ) : (
        error && <Icon icon={CloudOff} color="textSecondary" />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  thumbnail: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
