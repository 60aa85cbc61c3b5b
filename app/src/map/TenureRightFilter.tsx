import { useAtom } from 'jotai';
import type { ReactNode } from 'react';
import { TENURE_RIGHT_NAMES } from '../claims/describe-claim';
import { tenureRightFilterAtom } from '../layers/layer-settings';
import { useProvince } from '../state/province';
import { Chip } from '../ui/Chip';
import { Row } from '../ui/Stack';

/** Mineral, placer or both. Renders nothing in a province that has one right. */
export function TenureRightFilter(): ReactNode {
  const { tenureRights } = useProvince();
  const [filter, setFilter] = useAtom(tenureRightFilterAtom);
  if (tenureRights.length === 1) return null;
  return (
    <Row gap="xs" isWrapping style={{ alignSelf: 'flex-start', marginVertical: -6 }}>
      {[...tenureRights, null].map((right) => (
        <Chip
          key={right}
          label={right ? TENURE_RIGHT_NAMES[right] : 'Both'}
          isSelected={right === filter}
          onPress={() => void setFilter(right)}
        />
      ))}
    </Row>
  );
}
