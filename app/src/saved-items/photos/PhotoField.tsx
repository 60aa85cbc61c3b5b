import { MAX_PHOTO_COUNTS } from '@mining-claims/core/saved-items/saved-item';
import { useAtomValue } from 'jotai';
import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import { useState, type ReactNode } from 'react';
import { entitlementAtom } from '../../account/entitlement';
import { useProGate } from '../../account/use-pro-gate';
import type { PhotoSource } from '../../platform/photo-picker';
import { useServices } from '../../state/services';
import { ProBadge } from '../../ui/Badge';
import { Button } from '../../ui/Button';
import { SectionTitle } from '../../ui/Card';
import { Notice } from '../../ui/Notice';
import { Column, Row } from '../../ui/Stack';
import { importPhotos } from './import-photos';
import { PhotoGrid } from './PhotoGrid';
import type { PhotoOwner } from './Thumbnail';

interface PhotoFieldProps {
  label: string;
  /** Its kind sets the most photos. Where that is one, a new photo replaces the old. */
  item: PhotoOwner;
  photoIds: string[];
  onChange(photoIds: string[]): void;
  /** Called before the camera or the library opens. Android may then destroy the app's activity. */
  onPickStart?(): void;
  /** True until picked photos have reached `onChange`. A save before then would omit them. */
  onBusyChange(isBusy: boolean): void;
}

/** A form field that adds, shows and removes photos. */
export function PhotoField({
  label,
  item,
  photoIds,
  onChange,
  onPickStart,
  onBusyChange,
}: PhotoFieldProps): ReactNode {
  const services = useServices();
  const isFree = useAtomValue(entitlementAtom) === 'free';
  const runWithPro = useProGate();
  const [activeSource, setActiveSource] = useState<PhotoSource | null>(null);
  const [problem, setProblem] = useState<'denied' | 'failed' | null>(null);
  const maxCount = MAX_PHOTO_COUNTS[item.kind];
  const retainedPhotoIds = maxCount === 1 ? [] : photoIds;
  const remainingCount = maxCount - retainedPhotoIds.length;

  async function addPhotos(source: PhotoSource): Promise<void> {
    setProblem(null);
    setActiveSource(source);
    onBusyChange(true);
    onPickStart?.();
    try {
      const result = await services.photoPicker.pickPhotos(source, remainingCount);
      if (result.status === 'denied') return setProblem('denied');
      // Not every Android picker honours the limit.
      const addedIds = await importPhotos(services, result.uris.slice(0, remainingCount));
      if (addedIds.length > 0) onChange([...retainedPhotoIds, ...addedIds]);
    } catch {
      setProblem('failed');
    } finally {
      setActiveSource(null);
      onBusyChange(false);
    }
  }

  function renderSourceButton(source: PhotoSource): ReactNode {
    const addFromSource = (): void => void addPhotos(source);
    return (
      <Button
        label={source === 'camera' ? 'Camera' : 'Library'}
        icon={source === 'camera' ? Camera : Images}
        variant="secondary"
        isBusy={activeSource === source}
        isDisabled={activeSource !== null}
        style={{ flexGrow: 1, flexBasis: 130 }}
        onPress={() => (isFree ? runWithPro('photos', addFromSource) : addFromSource())}
      />
    );
  }

  return (
    <Column gap="sm">
      <Row gap="xs">
        <SectionTitle>
          {maxCount > 1 && photoIds.length > 0
            ? `${label} · ${photoIds.length} of ${maxCount}`
            : label}
        </SectionTitle>
        {isFree && <ProBadge />}
      </Row>
      <PhotoGrid
        item={item}
        photoIds={photoIds}
        onRemove={(removedId) => onChange(photoIds.filter((photoId) => photoId !== removedId))}
      />
      {remainingCount > 0 && (
        <Row gap="sm" isWrapping>
          {renderSourceButton('camera')}
          {renderSourceButton('library')}
        </Row>
      )}
      {problem === 'denied' && (
        <Notice
          message="The camera is turned off for this app. Allow it in Settings, or choose from your library."
          action={{ label: 'Settings', onPress: () => void services.system.openAppSettings() }}
        />
      )}
      {problem === 'failed' && (
        <Notice
          tone="danger"
          message="Couldn’t add that photo. Check that the phone has free space, then try again."
        />
      )}
    </Column>
  );
}
