import { toPosition } from '@mining-claims/core/geometry/types';
import type { Target } from '@mining-claims/core/targets/target';
import type { ReactNode } from 'react';
import { useCourseText } from '../../field-tools/use-course-text';
import { Badge } from '../../ui/Badge';
import { ListRow } from '../../ui/ListRow';
import { Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/theme';
import { ScoreRing } from '../ScoreRing';
import { describeTargetGround } from './describe-target-ground';

interface TargetRowProps {
  target: Target;
  rank: number;
  isFullyChecked: boolean;
  onPress(): void;
}

export function TargetRow({ target, rank, isFullyChecked, onPress }: TargetRowProps): ReactNode {
  const courseText = useCourseText({ type: 'Point', coordinates: toPosition(target.centre) });
  return (
    <ListRow
      leading={<ScoreRing score={target.score} isCompact />}
      title={`${rank}. ${target.name}`}
      onPress={onPress}
    >
      <Row
        isWrapping
        style={{ marginVertical: SPACING.xs, columnGap: SPACING.sm, rowGap: SPACING.xs }}
      >
        <Badge {...describeTargetGround(target.ground, isFullyChecked)} />
        {courseText && (
          <Text variant="caption" color="textSecondary">
            {courseText}
          </Text>
        )}
      </Row>
      <Text variant="caption" color="textSecondary" numberOfLines={2}>
        {target.reasons.map(({ text }) => text).join(' · ')}
      </Text>
    </ListRow>
  );
}
