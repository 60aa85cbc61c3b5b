import { zodResolver } from '@hookform/resolvers/zod';
import type { ProvinceCode } from '@mining-claims/core/provinces/province-config';
import { holderFieldsSchema } from '@mining-claims/core/saved-items/saved-item';
import { getHolder } from '@mining-claims/core/work-tracker/work-settings';
import {
  holderSchema,
  type Holder,
} from '@mining-claims/core/work-tracker/worksheets/worksheet-request';
import { useStore } from 'jotai';
import { useEffect, type ReactNode } from 'react';
import { useForm, type Control, type UseFormReturn } from 'react-hook-form';
import { runSync } from '../../saved-items/run-sync';
import { getSyncContext, ownerIdAtom, useSavedItems } from '../../saved-items/saved-item-state';
import { STORAGE_ERROR_MESSAGE } from '../../saved-items/use-item-actions';
import { Column } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { FormTextField } from '../../ui/TextField';
import { SPACING } from '../../ui/theme';
import { useShowToast } from '../../ui/Toast';
import { saveHolder } from '../edit-work-settings';

/** Starts with the user's saved details, saves each change, and syncs when it unmounts. */
export function useHolderForm(province: ProvinceCode): UseFormReturn<Holder> {
  const store = useStore();
  const showToast = useShowToast();
  const form = useForm<Holder>({
    resolver: zodResolver(holderSchema),
    defaultValues: getHolder(useSavedItems('holder'), province),
  });

  useEffect(() => {
    const subscription = form.watch(() => {
      const { data: holder } = holderFieldsSchema.safeParse(form.getValues());
      if (!holder) return;
      saveHolder(getSyncContext(store), store.get(ownerIdAtom), province, holder).catch(() =>
        showToast({ message: STORAGE_ERROR_MESSAGE }),
      );
    });
    return () => {
      subscription.unsubscribe();
      void runSync(store);
    };
  }, [store, form, province, showToast]);

  return form;
}

interface HolderFieldsProps {
  control: Control<Holder>;
  clientNumberLabel: string;
}

export function HolderFields({ control, clientNumberLabel }: HolderFieldsProps): ReactNode {
  return (
    <>
      <Column style={{ paddingHorizontal: SPACING.xs }}>
        <Text role="heading" variant="headline">
          Holder
        </Text>
        <Text variant="caption" color="textSecondary">
          Saved to your account for your next worksheet. A blank prints as a line to fill in.
        </Text>
      </Column>
      <FormTextField
        control={control}
        name="name"
        label="Name"
        autoComplete="name"
        autoCapitalize="words"
      />
      <FormTextField
        control={control}
        name="clientNumber"
        label={clientNumberLabel}
        autoCorrect={false}
      />
      <FormTextField
        control={control}
        name="address"
        label="Mailing address"
        autoComplete="street-address"
        multiline
        style={{ minHeight: 76 }}
      />
      <FormTextField
        control={control}
        name="phone"
        label="Phone"
        autoComplete="tel"
        inputMode="tel"
      />
      <FormTextField
        control={control}
        name="email"
        label="Email"
        autoComplete="email"
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
      />
    </>
  );
}
