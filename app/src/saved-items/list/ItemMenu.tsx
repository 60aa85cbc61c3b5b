import { getItemTitle, type PlacedItem } from '@mining-claims/core/saved-items/saved-item';
import { useNavigation } from '@react-navigation/native';
import MapIcon from 'lucide-react-native/icons/map';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState, type ReactNode } from 'react';
import { Section } from '../../ui/Card';
import { ListRow } from '../../ui/ListRow';
import { ModalSheet } from '../../ui/ModalSheet';
import { RenameForm } from '../RenameForm';
import { useItemActions } from '../use-item-actions';

interface ItemMenuProps {
  item: PlacedItem;
  onShowOnMap(): void;
  onClose(): void;
}

export function ItemMenu({ item, onShowOnMap, onClose }: ItemMenuProps): ReactNode {
  const navigation = useNavigation();
  const { deleteItem } = useItemActions();
  const [isRenaming, setIsRenaming] = useState(false);
  const closeAndRun = (action: () => unknown) => (): void => {
    onClose();
    action();
  };
  // The form replaces the menu in one sheet: iOS cannot present a modal while another closes.
  if (isRenaming && item.kind === 'favourite') {
    return (
      <ModalSheet title="Rename" onClose={onClose}>
        <RenameForm favourite={item} onSaved={onClose} />
      </ModalSheet>
    );
  }
  return (
    <ModalSheet title={getItemTitle(item)} onClose={onClose}>
      <Section>
        <ListRow icon={MapIcon} title="Show on the map" onPress={closeAndRun(onShowOnMap)} />
        {item.kind === 'note' && (
          <ListRow
            icon={Pencil}
            title="Edit"
            onPress={closeAndRun(() => navigation.navigate('NoteEditor', { noteId: item.id }))}
          />
        )}
        {item.kind === 'favourite' && (
          <ListRow icon={Pencil} title="Rename" onPress={() => setIsRenaming(true)} />
        )}
        <ListRow
          icon={Trash2}
          tone="danger"
          trailing={false}
          title={item.kind === 'note' ? 'Delete' : 'Remove'}
          onPress={closeAndRun(() => deleteItem(item))}
        />
      </Section>
    </ModalSheet>
  );
}
