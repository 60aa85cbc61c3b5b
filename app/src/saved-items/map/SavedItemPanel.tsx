import { toPosition, type Geometry } from '@mining-claims/core/geometry/types';
import {
  getItemTitle,
  type PlacedItem,
  type RecordKey,
} from '@mining-claims/core/saved-items/saved-item';
import { useNavigation } from '@react-navigation/native';
import { useAtomValue } from 'jotai';
import FileText from 'lucide-react-native/icons/file-text';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useEffect, useMemo, useState, type ReactNode } from 'react';
import { useCourseText } from '../../field-tools/use-course-text';
import { useMapPanels } from '../../map/map-panels';
import { MapSheet } from '../../map/MapSheet';
import { ShareAction } from '../../records/ShareAction';
import { useRecordOnMap } from '../../records/use-record-on-map';
import { ActionTile } from '../../ui/ActionTile';
import { Card } from '../../ui/Card';
import { ValueRow } from '../../ui/ListRow';
import { ModalSheet } from '../../ui/ModalSheet';
import { Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { formatCreationDate, KIND_STYLES } from '../describe-item';
import { PhotoGrid } from '../photos/PhotoGrid';
import { PositionSection } from '../PositionSection';
import { isTenureRecord } from '../record-address';
import { RenameForm } from '../RenameForm';
import { placedItemsAtom } from '../saved-item-state';
import { ItemSyncNotices, SyncBadge } from '../SyncBadge';
import { useItemActions } from '../use-item-actions';

function SavedItemSheet({ item }: { item: PlacedItem }): ReactNode {
  const navigation = useNavigation();
  const { pushPanel } = useMapPanels();
  const { deleteItem } = useItemActions();
  const [isRenaming, setIsRenaming] = useState(false);
  const { province, record, point } = item;
  const { lat, lon } = point;
  const note = item.kind === 'note' ? item : null;

  const geometry = useMemo(
    (): Geometry => ({ type: 'Point', coordinates: toPosition({ lat, lon }) }),
    [lat, lon],
  );
  const courseText = useCourseText(geometry);
  useRecordOnMap(geometry, {});

  function openRecord({ layerId, featureId }: RecordKey): void {
    if (isTenureRecord({ province, layerId, featureId }))
      pushPanel('Claim', { tenureId: featureId });
    else pushPanel('Feature', { layerId, featureId });
  }

  return (
    <MapSheet
      eyebrow={`${KIND_STYLES[item.kind].label} · ${formatCreationDate(item)}`}
      title={getItemTitle(item)}
    >
      <SyncBadge item={item} />
      <ItemSyncNotices item={item} />
      <Row gap="sm" align="stretch">
        {note && (
          <ActionTile
            icon={Pencil}
            label="Edit"
            isPrimary
            onPress={() => navigation.navigate('NoteEditor', { noteId: item.id })}
          />
        )}
        {record && (
          <ActionTile
            icon={FileText}
            label="Record"
            isPrimary={!note}
            onPress={() => openRecord(record)}
          />
        )}
        {!note && <ActionTile icon={Pencil} label="Rename" onPress={() => setIsRenaming(true)} />}
        <ShareAction lines={[getItemTitle(item), note?.body || null]} point={point} url={null} />
        <ActionTile
          icon={Trash2}
          label={note ? 'Delete' : 'Remove'}
          onPress={() => void deleteItem(item)}
        />
      </Row>
      {note && note.body !== '' && (
        <Card>
          <Text selectable>{note.body}</Text>
        </Card>
      )}
      <PhotoGrid item={item} photoIds={item.photoIds} />
      <PositionSection point={point} accuracyMetres={note?.accuracyMetres ?? null}>
        {courseText && <ValueRow label="From you" value={courseText} />}
        {note?.record && <ValueRow label="About" value={note.record.label} />}
      </PositionSection>
      {isRenaming && item.kind === 'favourite' && (
        <ModalSheet title="Rename" onClose={() => setIsRenaming(false)}>
          <RenameForm favourite={item} onSaved={() => setIsRenaming(false)} />
        </ModalSheet>
      )}
    </MapSheet>
  );
}

/** Closes when its item is deleted, here or on another phone. */
export function SavedItemPanel({ params }: { params: { itemId: string } }): ReactNode {
  const { closePanel } = useMapPanels();
  const item = useAtomValue(placedItemsAtom).find(({ id }) => id === params.itemId);
  const isMissing = item === undefined;
  useEffect(() => {
    if (isMissing) closePanel();
  }, [isMissing, closePanel]);
  return item ? <SavedItemSheet item={item} /> : null;
}
