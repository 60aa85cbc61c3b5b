import type { ReactNode } from 'react';
import { AreaSwatch } from '../layers/LayerSymbol';
import { CLOSED_TENURE_COLOR } from '../layers/symbol-shapes';
import { useProvince } from '../state/province';
import { useToday } from '../state/use-today';
import { IconWell } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { CLAIM_COLORS } from '../ui/theme';
import { describeClaimStatus } from './describe-claim';
import { useClaim } from './use-claim';

/** A title in a list of what overlaps. It shows the number at once and the rest when it has loaded. */
export function ClaimChoiceRow({
  tenureId,
  onPress,
}: {
  tenureId: string;
  onPress(): void;
}): ReactNode {
  const province = useProvince().code;
  const today = useToday(province);
  const claim = useClaim(province, tenureId).data;
  const isStaked = claim?.kind === 'claim' || claim?.kind === 'application';
  return (
    <ListRow
      leading={
        <IconWell tone="neutral">
          {claim && (
            <AreaSwatch
              color={isStaked ? CLAIM_COLORS[claim.status] : CLOSED_TENURE_COLOR}
              fill={isStaked ? 'tint' : 'hatch'}
            />
          )}
        </IconWell>
      }
      title={`${claim?.typeLabel ?? 'Title'} ${tenureId}`}
      subtitle={
        claim && [describeClaimStatus(claim, today), claim.holder].filter(Boolean).join(' · ')
      }
      onPress={onPress}
    />
  );
}
