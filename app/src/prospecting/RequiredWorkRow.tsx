import type { Claim } from '@mining-claims/core/claims/claim';
import { estimateRequiredWork } from '@mining-claims/core/staking/required-work';
import { formatMoney } from '@mining-claims/core/text/format-number';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { ValueRow } from '../ui/ListRow';
import { useFeeTable } from './use-fee-table';

/** The claim sheet's estimate of the work that is due. It opens the claim's work record. */
export function RequiredWorkRow({ claim }: { claim: Claim }): ReactNode {
  const navigation = useNavigation();
  const { province, tenureId } = claim;
  const { feeTable } = useFeeTable(province);
  const work = feeTable && estimateRequiredWork(feeTable, claim);
  return (
    <ValueRow
      label="Work required"
      value={work ? `About ${formatMoney(work.amountCents)}` : '–'}
      onPress={() => navigation.navigate('WorkRecord', { province, tenureId })}
    />
  );
}
