import { useState, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { Row } from '../../ui/Stack';
import { SPACING } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { PhotoViewer } from './PhotoViewer';
import { Thumbnail, type PhotoOwner } from './Thumbnail';

const COLUMN_COUNT = 3;
const MAX_THUMBNAIL_SIZE = 160;

interface PhotoGridProps {
  item: PhotoOwner;
  photoIds: string[];
  onRemove?(photoId: string): void;
}

/** Thumbnails across a padded screen or sheet. Each opens the viewer. */
export function PhotoGrid({ item, photoIds, onRemove }: PhotoGridProps): ReactNode {
  const [openPhotoId, setOpenPhotoId] = useState<string | null>(null);
  const rowWidth = useWindowDimensions().width - 2 * SPACING.lg - (COLUMN_COUNT - 1) * SPACING.sm;
  const size = Math.min(MAX_THUMBNAIL_SIZE, Math.floor(rowWidth / COLUMN_COUNT));
  if (photoIds.length === 0) return null;

  function removePhoto(photoId: string): void {
    setOpenPhotoId(null);
    onRemove?.(photoId);
  }

  return (
    <Row gap="sm" isWrapping>
      {photoIds.map((photoId, index) => (
        <Touchable
          key={photoId}
          aria-label={`Open photo ${index + 1}`}
          onPress={() => setOpenPhotoId(photoId)}
        >
          <Thumbnail item={item} photoId={photoId} size={size} />
        </Touchable>
      ))}
      {openPhotoId && (
        <PhotoViewer
          item={item}
          photoIds={photoIds}
          initialPhotoId={openPhotoId}
          onRemove={onRemove && removePhoto}
          onClose={() => setOpenPhotoId(null)}
        />
      )}
    </Row>
  );
}
