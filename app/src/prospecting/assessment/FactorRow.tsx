import type { Factor } from '@mining-claims/core/assessment/assessment';
import { describeFactor } from '@mining-claims/core/assessment/describe-assessment';
import { FACTORS } from '@mining-claims/core/assessment/factors';
import { useAtomValue } from 'jotai';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { unitsAtom } from '../../settings/preferences';
import { IconWell } from '../../ui/Icon';
import { ProgressBar } from '../../ui/ProgressBar';
import { Column, Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { FACTOR_ICONS } from '../factor-icons';

export function FactorRow({ factor, onPress }: { factor: Factor; onPress(): void }): ReactNode {
  const units = useAtomValue(unitsAtom);
  const { name, maxPoints } = FACTORS[factor.id];
  const hasData = factor.coverage === 'measured';
  const description = describeFactor(factor, units);
  const pointsLabel = hasData ? `${factor.points} of ${maxPoints} points` : 'no data';
  return (
    <Touchable
      aria-label={`${name}, ${pointsLabel}. ${description}`}
      onPress={() => onPress()}
      style={styles.row}
    >
      <IconWell icon={FACTOR_ICONS[factor.id]} size={36} tone={hasData ? 'primary' : 'neutral'} />
      <Column isFlexible style={styles.texts}>
        <Row gap="sm" justify="space-between" isWrapping>
          <Text weight="semibold">{name}</Text>
          {hasData ? (
            <Row gap="xs">
              <Text weight="bold" isTabular>
                {factor.points}
              </Text>
              <Text color="textSecondary" isTabular>
                / {maxPoints}
              </Text>
            </Row>
          ) : (
            <Text color="textSecondary">No data</Text>
          )}
        </Row>
        <View aria-hidden>
          <ProgressBar label={name} fraction={factor.points / maxPoints} />
        </View>
        <Text variant="caption" color="textSecondary">
          {description}
        </Text>
      </Column>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: SPACING.md,
    paddingHorizontal: 14,
    paddingVertical: SPACING.md,
  },
  texts: { gap: 6 },
});
