import { zodResolver } from '@hookform/resolvers/zod';
import { favouriteSchema, type Favourite } from '@mining-claims/core/saved-items/saved-item';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { Button } from '../ui/Button';
import { FormTextField } from '../ui/TextField';
import { STORAGE_ERROR_MESSAGE, useItemActions } from './use-item-actions';

const formSchema = favouriteSchema.pick({ label: true });

export function RenameForm({
  favourite,
  onSaved,
}: {
  favourite: Favourite;
  onSaved(): void;
}): ReactNode {
  const { saveItem } = useItemActions();
  const [original] = useState(favourite);
  const { control, handleSubmit, setError, formState } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { label: original.label },
  });
  const submit = handleSubmit(({ label }) =>
    saveItem({ ...original, label }, original).then(onSaved, () =>
      setError('label', { message: STORAGE_ERROR_MESSAGE }),
    ),
  );
  return (
    <>
      <FormTextField
        control={control}
        name="label"
        label="Name"
        autoFocus
        returnKeyType="done"
        onSubmitEditing={() => void submit()}
      />
      <Button label="Save name" isBusy={formState.isSubmitting} onPress={() => void submit()} />
    </>
  );
}
