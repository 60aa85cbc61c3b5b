import { zodResolver } from '@hookform/resolvers/zod';
import { areaDetailsSchema, MAX_AREA_WATCH_COUNT } from '@mining-claims/core/alerts/area-watch';
import { formatCount } from '@mining-claims/core/text/format-number';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { Button } from '../../ui/Button';
import { ModalSheet } from '../../ui/ModalSheet';
import { Notice } from '../../ui/Notice';
import { FormTextField } from '../../ui/TextField';
import { describeWatchError } from '../watches/use-watch-actions';

interface AreaNameSheetProps {
  title: string;
  submitLabel: string;
  initialName: string;
  /** When it rejects, the sheet shows the error and keeps the name. */
  onSubmit(name: string): Promise<void>;
  onClose(): void;
  /** Further fields. */
  children?: ReactNode;
}

export function AreaNameSheet({
  title,
  submitLabel,
  initialName,
  onSubmit,
  onClose,
  children,
}: AreaNameSheetProps): ReactNode {
  const { control, handleSubmit, setError, formState } = useForm({
    resolver: zodResolver(areaDetailsSchema),
    defaultValues: { name: initialName },
  });
  const submit = handleSubmit(({ name }) =>
    onSubmit(name).catch((error: unknown) =>
      setError('root', {
        message: describeWatchError(error, formatCount(MAX_AREA_WATCH_COUNT, 'area')),
      }),
    ),
  );
  const saveError = formState.errors.root?.message;
  return (
    <ModalSheet title={title} onClose={onClose}>
      <FormTextField
        control={control}
        name="name"
        label="Name"
        selectTextOnFocus
        autoFocus
        autoCapitalize="words"
        returnKeyType="done"
        onSubmitEditing={() => void submit()}
      />
      {children}
      {saveError && <Notice tone="danger" title="Not saved" message={saveError} />}
      <Button label={submitLabel} isBusy={formState.isSubmitting} onPress={() => void submit()} />
    </ModalSheet>
  );
}
