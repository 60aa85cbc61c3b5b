import { getClaimStatus } from '@mining-claims/core/claims/claim-status';
import type { TitleSummary } from '@mining-claims/core/ground/cell-conditions';
import LandPlot from 'lucide-react-native/icons/land-plot';
import type { ReactNode } from 'react';
import { describeClaimStatus, STATUS_TONES } from '../claims/describe-claim';
import { useProvince } from '../state/province';
import { useToday } from '../state/use-today';
import { ListRow } from '../ui/ListRow';
import { Text } from '../ui/Text';
import { TONES } from '../ui/theme';

interface TitleRowProps {
  /** A title that the registry lists. */
  title: TitleSummary;
  name: string;
  detail: string | null;
  trailing?: ReactNode;
  onPress(): void;
}

/** A claim, lease or patent in a list, with its status in words and colour. */
export function TitleRow({ title, name, detail, trailing, onPress }: TitleRowProps): ReactNode {
  const today = useToday(useProvince().code);
  const listedTitle = { ...title, removedAt: null };
  const tone = STATUS_TONES[getClaimStatus(listedTitle, today)];
  return (
    <ListRow
      title={name}
      subtitle={detail}
      icon={LandPlot}
      tone={tone}
      trailing={trailing}
      onPress={onPress}
    >
      <Text variant="caption" weight="medium" color={TONES[tone].text}>
        {describeClaimStatus(listedTitle, today)}
      </Text>
    </ListRow>
  );
}
