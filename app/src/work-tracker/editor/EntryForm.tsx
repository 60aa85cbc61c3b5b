import type { WorkEntry } from '@mining-claims/core/saved-items/saved-item';
import { WORK_RULES } from '@mining-claims/core/work-tracker/provinces/work-rules-by-province';
import { useStore } from 'jotai';
import DollarSign from 'lucide-react-native/icons/dollar-sign';
import Trash from 'lucide-react-native/icons/trash-2';
import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { KeepDraftSheet } from '../../saved-items/editor/KeepDraftSheet';
import { useEditor } from '../../saved-items/editor/use-editor';
import { PhotoField } from '../../saved-items/photos/PhotoField';
import { ItemSyncNotices } from '../../saved-items/SyncBadge';
import { STORAGE_ERROR_MESSAGE, useItemActions } from '../../saved-items/use-item-actions';
import { useToday } from '../../state/use-today';
import { Button, IconButton } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { Column, Row } from '../../ui/Stack';
import { FormTextField } from '../../ui/TextField';
import { DateField } from '../DateField';
import { deleteEntryDraft, entryDraftsAtom, type EntryDraft } from '../work-state';
import { CategoryField, QuantityField } from './CategoryFields';
import { useEntryForm, type EntryFormHandle } from './use-entry-form';

function CostFields({ form: { control } }: { form: EntryFormHandle }): ReactNode {
  return (
    <Row gap="md" align="flex-start" isWrapping>
      <View style={styles.cost}>
        <FormTextField
          control={control}
          name="cost"
          label="Cost"
          icon={DollarSign}
          inputMode="decimal"
          placeholder="0.00"
        />
      </View>
      <View style={styles.hours}>
        <FormTextField
          control={control}
          name="hours"
          label="Hours"
          inputMode="decimal"
          placeholder="0"
        />
      </View>
    </Row>
  );
}

function ReportFields({ form: { control } }: { form: EntryFormHandle }): ReactNode {
  const fieldProps = { control, multiline: true, style: styles.textArea };
  return (
    <>
      <FormTextField
        {...fieldProps}
        name="workers"
        label="Workers"
        hint="One person a line: name, then address."
        autoCapitalize="words"
      />
      <FormTextField
        {...fieldProps}
        name="observations"
        label="Observations"
        placeholder="Rock types, veins, mineralisation"
      />
      <FormTextField
        {...fieldProps}
        name="samples"
        label="Samples"
        placeholder="Numbers, locations and assay results"
        autoCorrect={false}
      />
    </>
  );
}

export function EntryForm({ initialDraft }: { initialDraft: EntryDraft }): ReactNode {
  const { id, province, tenureId, original } = initialDraft;
  const identity = { kind: 'work-entry', id, province, tenureId } as const;
  const rules = WORK_RULES[province];
  const store = useStore();
  const today = useToday(province);
  const { deleteItem } = useItemActions();
  const { form, writeDraft, hasDraftFailed } = useEntryForm(initialDraft);
  const [date, photoIds] = useWatch({ control: form.control, name: ['date', 'photoIds'] });
  const [isAddingPhotos, setIsAddingPhotos] = useState(false);
  const hasFieldErrors = Object.keys(form.formState.errors).length > 0;

  const editor = useEditor({
    original,
    savedMessage: 'Entry saved',
    hasDraft: () => store.get(entryDraftsAtom).some((draft) => draft.id === id),
    deleteDraft: () => deleteEntryDraft(store, id),
  });
  const submit = form.handleSubmit((fields) => editor.saveInput({ ...identity, ...fields }));

  function deleteEntry(entry: WorkEntry): void {
    editor.closeWithoutDraft();
    void deleteItem(entry);
  }

  return (
    <Screen
      variant="modal"
      title={original ? 'Edit entry' : 'New entry'}
      onBack={editor.requestClose}
      headerAction={
        original && (
          <IconButton
            icon={Trash}
            label="Delete entry"
            color="danger"
            onPress={() => deleteEntry(original)}
          />
        )
      }
      footer={
        <Column gap="sm">
          {hasFieldErrors && (
            <Notice tone="danger" message="Not saved yet. Check the fields in red." />
          )}
          {(editor.saveState === 'failed' || hasDraftFailed) && (
            <Notice tone="danger" message={STORAGE_ERROR_MESSAGE} />
          )}
          <Button
            label="Save entry"
            isBusy={editor.saveState === 'saving'}
            isDisabled={isAddingPhotos}
            onPress={() => void submit()}
          />
        </Column>
      }
    >
      {original && <ItemSyncNotices item={original} />}
      <DateField
        label="Date"
        value={date}
        today={today}
        onChange={(value) => form.setValue('date', value)}
      />
      <CategoryField form={form} rules={rules} />
      <CostFields form={form} />
      <QuantityField form={form} rules={rules} />
      <FormTextField
        control={form.control}
        name="description"
        label="Description"
        placeholder="What was done, and where"
        multiline
        style={styles.textArea}
      />
      <PhotoField
        label="Receipt"
        item={identity}
        photoIds={photoIds}
        onChange={(changedIds) => form.setValue('photoIds', changedIds)}
        onPickStart={writeDraft}
        onBusyChange={setIsAddingPhotos}
      />
      <ReportFields form={form} />
      <KeepDraftSheet
        editor={editor}
        message="A draft waits in this work record, on this phone only. It doesn’t count until you save it."
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  cost: { flexGrow: 3, flexBasis: 160 },
  hours: { flexGrow: 2, flexBasis: 100 },
  textArea: { minHeight: 76 },
});
