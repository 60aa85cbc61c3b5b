import { zodResolver } from '@hookform/resolvers/zod';
import { PROVINCES } from '@mining-claims/core/provinces/provinces';
import { calendarDateSchema } from '@mining-claims/core/time/calendar-date';
import { centsFieldSchema, formatCentsField } from '@mining-claims/core/work-tracker/entry-form';
import { useStore } from 'jotai';
import DollarSign from 'lucide-react-native/icons/dollar-sign';
import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { z } from 'zod';
import { STORAGE_ERROR_MESSAGE } from '../../saved-items/use-item-actions';
import { Button } from '../../ui/Button';
import { ModalSheet } from '../../ui/ModalSheet';
import { Column } from '../../ui/Stack';
import { FormTextField } from '../../ui/TextField';
import { DateField } from '../DateField';
import type { WorkRecord } from '../use-work-record';
import { updateTrackedClaim } from '../work-state';

/** Null keeps the computed value. */
const overridesSchema = z.object({
  requiredCents: centsFieldSchema,
  periodStart: calendarDateSchema.nullable(),
});

export function RequirementSheet({
  record,
  onClose,
}: {
  record: WorkRecord;
  onClose(): void;
}): ReactNode {
  const store = useStore();
  const { province, estimate, today, defaultPeriodStart, facts } = record;
  const { requiredCents, periodStart } = record.settings;
  const form = useForm({
    resolver: zodResolver(overridesSchema),
    defaultValues: {
      requiredCents: requiredCents === null ? '' : formatCentsField(requiredCents),
      periodStart,
    },
  });
  const selectedStart = useWatch({ control: form.control, name: 'periodStart' });

  async function saveOverrides(overrides: z.output<typeof overridesSchema>): Promise<void> {
    const reviewedDueDate = facts?.expiresAt ?? record.settings.reviewedDueDate;
    try {
      await updateTrackedClaim(store, record, { ...overrides, reviewedDueDate });
      onClose();
    } catch {
      form.setError('requiredCents', { message: STORAGE_ERROR_MESSAGE });
    }
  }

  return (
    <ModalSheet title="Required work" onClose={onClose}>
      <FormTextField
        control={form.control}
        name="requiredCents"
        label="Amount required"
        icon={DollarSign}
        inputMode="decimal"
        placeholder={estimate ? `${formatCentsField(estimate.amountCents)} (estimate)` : '0.00'}
        hint={`The estimate doesn’t know your banked credits. ${PROVINCES[province].registry.name} shows the exact amount.`}
      />
      <DateField
        label="Count work from"
        value={selectedStart ?? defaultPeriodStart}
        today={today}
        onChange={(date) => form.setValue('periodStart', date)}
      />
      <Column gap="xs">
        <Button label="Save" onPress={() => void form.handleSubmit(saveOverrides)()} />
        {(requiredCents !== null || periodStart !== null) && (
          <Button
            label="Reset both"
            variant="plain"
            onPress={() => void saveOverrides({ requiredCents: null, periodStart: null })}
          />
        )}
      </Column>
    </ModalSheet>
  );
}
