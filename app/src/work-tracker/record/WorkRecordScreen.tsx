import { isSameClaim, type ClaimKey } from '@mining-claims/core/work-tracker/work-period';
import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useAtomValue, useStore } from 'jotai';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash-2';
import { useState, type ReactNode } from 'react';
import { STORAGE_ERROR_MESSAGE, useSaveGate } from '../../saved-items/use-item-actions';
import { useServices } from '../../state/services';
import { Button, IconButton } from '../../ui/Button';
import { Screen } from '../../ui/Screen';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { Column } from '../../ui/Stack';
import { SPACING } from '../../ui/theme';
import { useShowToast } from '../../ui/Toast';
import { formatClaimTitle, useWorkRecord, type WorkRecord } from '../use-work-record';
import { deleteTrackedClaim, entryDraftsAtom, updateTrackedClaim } from '../work-state';
import { useIsWorkLocked, WorkGate, WorkNotice } from '../WorkAccess';
import { DraftRows, EntryListItem, listEntryItems, NoEntries } from './EntryList';
import { ProgressCard } from './ProgressCard';
import { TotalsSection, WorksheetSection } from './RecordSections';

const SEGMENTS = [
  { value: 'entries', label: 'Entries' },
  { value: 'totals', label: 'Totals' },
  { value: 'worksheets', label: 'Forms' },
] as const;
type Segment = (typeof SEGMENTS)[number]['value'];

function RemoveClaimButton({ record }: { record: WorkRecord }): ReactNode {
  const store = useStore();
  const navigation = useNavigation();
  const showToast = useShowToast();
  const showStorageError = (): void => showToast({ message: STORAGE_ERROR_MESSAGE });

  function restoreClaim(): void {
    updateTrackedClaim(store, record, record.settings).catch(showStorageError);
  }

  async function removeClaim(): Promise<void> {
    await deleteTrackedClaim(store, record);
    navigation.goBack();
    showToast({
      message: `${formatClaimTitle(record)} removed`,
      action: { label: 'Undo', onPress: restoreClaim },
    });
  }

  return (
    <IconButton
      icon={Trash}
      label="Remove from the work tracker"
      onPress={() => void removeClaim().catch(showStorageError)}
    />
  );
}

export function WorkRecordScreen({
  route: { params: claimKey },
}: {
  route: { params: ClaimKey };
}): ReactNode {
  const navigation = useNavigation();
  const { system } = useServices();
  const runIfAllowed = useSaveGate();
  const isLocked = useIsWorkLocked();
  const record = useWorkRecord(claimKey);
  const drafts = useAtomValue(entryDraftsAtom).filter((draft) => isSameClaim(draft, claimKey));
  const [segment, setSegment] = useState<Segment>('entries');
  const items = listEntryItems(record);
  const isEmpty = items.length === 0 && drafts.length === 0;

  function addEntry(): void {
    const entryId = system.createUuid();
    runIfAllowed({ id: entryId, kind: 'work-entry', photoIds: [] }, () =>
      navigation.navigate('WorkEntryEditor', { ...claimKey, entryId }),
    );
  }

  const header = (
    <Column gap="md">
      <ProgressCard record={record} />
      <WorkNotice />
      <SegmentedControl label="Show" options={SEGMENTS} value={segment} onChange={setSegment} />
      {segment === 'entries' && (isEmpty ? <NoEntries /> : <DraftRows drafts={drafts} />)}
      {segment === 'totals' && <TotalsSection record={record} />}
      {segment === 'worksheets' && <WorksheetSection record={record} />}
    </Column>
  );

  return (
    <Screen
      title={formatClaimTitle(claimKey)}
      isScrollable={isLocked}
      headerAction={isEmpty && record.isTracked && <RemoveClaimButton record={record} />}
      footer={!isLocked && <Button label="Add entry" icon={Plus} onPress={addEntry} />}
    >
      <WorkGate>
        <FlashList
          data={segment === 'entries' ? items : []}
          keyExtractor={({ entry }) => entry.id}
          renderItem={({ item }) => <EntryListItem item={item} />}
          // A new entry appears at the top, and must not be scrolled out of view.
          maintainVisibleContentPosition={{ disabled: true }}
          showsVerticalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
          ListHeaderComponent={header}
          contentContainerStyle={{ paddingBottom: SPACING.lg }}
        />
      </WorkGate>
    </Screen>
  );
}
