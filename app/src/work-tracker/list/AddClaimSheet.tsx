import { zodResolver } from '@hookform/resolvers/zod';
import { WORK_RULES } from '@mining-claims/core/work-tracker/provinces/work-rules-by-province';
import { useNavigation } from '@react-navigation/native';
import { useStore } from 'jotai';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { describeError } from '../../api/describe-error';
import { useGeodata } from '../../api/use-api';
import { STORAGE_ERROR_MESSAGE } from '../../saved-items/use-item-actions';
import { useProvince } from '../../state/province';
import { Button } from '../../ui/Button';
import { ModalSheet } from '../../ui/ModalSheet';
import { Notice } from '../../ui/Notice';
import { FormTextField } from '../../ui/TextField';
import { updateTrackedClaim } from '../work-state';

const SEARCH_RESULT_LIMIT = 10;

const formSchema = z.object({
  tenureId: z
    .string()
    .transform((text) =>
      text.replace(/^\s*(?:claim|licen[cs]e)?\s*(?:no\.?)?|[\s#,]/gi, '').toUpperCase(),
    )
    .pipe(z.string().regex(/^(?=.*\d)[\w-]{1,40}$/, 'Enter one number, as the registry shows it.')),
});

/** Users leave out a number's prefix and leading zeros, or add them. */
function getSignificantDigits(tenureId: string): string {
  return tenureId.replace(/^[^1-9]+/, '');
}

export function AddClaimSheet({ onClose }: { onClose(): void }): ReactNode {
  const store = useStore();
  const navigation = useNavigation();
  const geodata = useGeodata();
  const province = useProvince();
  const form = useForm({ resolver: zodResolver(formSchema), defaultValues: { tenureId: '' } });
  const [failedLookup, setFailedLookup] = useState<{ tenureId: string; message: string } | null>(
    null,
  );

  async function addClaim(tenureId: string): Promise<void> {
    const claimKey = { province: province.code, tenureId };
    try {
      await updateTrackedClaim(store, claimKey, {});
    } catch {
      return form.setError('tenureId', { message: STORAGE_ERROR_MESSAGE });
    }
    onClose();
    navigation.navigate('WorkRecord', claimKey);
  }

  async function findTenureId(text: string): Promise<string | undefined> {
    const request = { text, limit: SEARCH_RESULT_LIMIT, includesProLayers: false };
    const { results } = await geodata.searchProvince(province.code, request);
    const tenureIds = results.filter(({ kind }) => kind === 'claim').map(({ id }) => id);
    return (
      tenureIds.find((id) => id === text) ??
      tenureIds.find((id) => getSignificantDigits(id) === getSignificantDigits(text))
    );
  }

  const submit = form.handleSubmit(async ({ tenureId }) => {
    setFailedLookup(null);
    try {
      const registryId = await findTenureId(tenureId);
      if (registryId) return await addClaim(registryId);
      const message = `${tenureId} isn’t in the ${province.name} data. Check the number. A new claim can take a day to appear.`;
      setFailedLookup({ tenureId, message });
    } catch (error) {
      setFailedLookup({ tenureId, message: describeError(error) });
    }
  });

  return (
    <ModalSheet title="Add a claim" onClose={onClose}>
      <FormTextField
        control={form.control}
        name="tenureId"
        label={`${WORK_RULES[province.code].titleLabel} number`}
        hint={`In ${province.name}, as ${province.registry.name} shows it.`}
        autoFocus
        autoCapitalize="characters"
        autoCorrect={false}
        keyboardType="numbers-and-punctuation"
        returnKeyType="go"
        onSubmitEditing={() => void submit()}
      />
      {failedLookup && <Notice message={failedLookup.message} />}
      <Button
        label="Add claim"
        isBusy={form.formState.isSubmitting}
        onPress={() => void submit()}
      />
      {failedLookup && (
        <Button
          label={`Add ${failedLookup.tenureId} anyway`}
          variant="plain"
          onPress={() => void addClaim(failedLookup.tenureId)}
        />
      )}
    </ModalSheet>
  );
}
