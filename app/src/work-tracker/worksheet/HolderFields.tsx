import { zodResolver } from '@hookform/resolvers/zod';
import type { ProvinceCode } from '@mining-claims/core/provinces/province-config';
import {
  holderSchema,
  type Holder,
} from '@mining-claims/core/work-tracker/worksheets/worksheet-request';
import { useStore } from 'jotai';
import { useEffect, type ReactNode } from 'react';
import { useForm, type Control, type UseFormReturn } from 'react-hook-form';
import { STORAGE_ERROR_MESSAGE } from '../../saved-items/use-item-actions';
import { Column } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { FormTextField } from '../../ui/TextField';
import { SPACING } from '../../ui/theme';
import { useShowToast } from '../../ui/Toast';
import { holderDetailsAtom } from '../work-state';

/** Starts with the user's stored details, and stores each change. */
export function useHolderForm(province: ProvinceCode): UseFormReturn<Holder> {
  const store = useStore();
  const showToast = useShowToast();
  const { clientNumbers, ...contactDetails } = store.get(holderDetailsAtom);
  const form = useForm<Holder>({
    resolver: zodResolver(holderSchema),
    defaultValues: { ...contactDetails, clientNumber: clientNumbers[province] ?? '' },
  });

  useEffect(() => {
    function storeDetails(): void {
      const { clientNumber, ...details } = form.getValues();
      store
        .set(holderDetailsAtom, (stored) => ({
          ...details,
          clientNumbers: { ...stored.clientNumbers, [province]: clientNumber },
        }))
        .catch(() => showToast({ message: STORAGE_ERROR_MESSAGE }));
    }
    return form.watch(storeDetails).unsubscribe;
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
          Kept on this phone for your next worksheet. A blank prints as a line to fill in.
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
