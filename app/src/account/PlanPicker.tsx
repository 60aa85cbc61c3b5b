import type { PlanId } from '@mining-claims/core/billing/subscription';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import type { Plan } from '../platform/purchase-gateway';
import { Badge } from '../ui/Badge';
import { Icon } from '../ui/Icon';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';
import { createUseStyles, RADIUS, SPACING } from '../ui/theme';
import { Touchable } from '../ui/Touchable';

export const PLAN_LABELS: Record<PlanId, { name: string; period: string }> = {
  pro_annual: { name: 'Annual', period: 'a year' },
  pro_monthly: { name: 'Monthly', period: 'a month' },
};

/** Compares the annual price with twelve monthly ones. Rounds down; 0 when either is unknown. */
function getAnnualSavingPercent(plans: Plan[]): number {
  const annualPrice = plans.find(({ id }) => id === 'pro_annual')?.price;
  const monthlyPrice = plans.find(({ id }) => id === 'pro_monthly')?.price;
  return annualPrice && monthlyPrice
    ? Math.floor(100 * (1 - annualPrice / (12 * monthlyPrice)))
    : 0;
}

interface PlanPickerProps {
  plans: Plan[];
  selectedPlanId: PlanId;
  onSelect(planId: PlanId): void;
}

export function PlanPicker({ plans, selectedPlanId, onSelect }: PlanPickerProps): ReactNode {
  const styles = useStyles();
  const savingPercent = getAnnualSavingPercent(plans);
  return (
    <Column gap="sm" role="radiogroup" aria-label="Plan">
      {plans.map(({ id, displayPrice }) => {
        const isSelected = id === selectedPlanId;
        return (
          <Touchable
            key={id}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onSelect(id)}
            style={[styles.plan, isSelected && styles.selected]}
          >
            <Icon
              icon={isSelected ? CircleCheck : Circle}
              size={22}
              color={isSelected ? 'primary' : 'outline'}
            />
            <Row isFlexible isWrapping style={styles.name}>
              <Text variant="headline">{PLAN_LABELS[id].name}</Text>
              {id === 'pro_annual' && savingPercent > 0 && (
                <Badge tone="warning" label={`Save ${savingPercent}%`} />
              )}
            </Row>
            <Column align="flex-end">
              <Text variant="headline" weight="bold" isTabular>
                {displayPrice}
              </Text>
              <Text variant="caption" color="textSecondary">
                {PLAN_LABELS[id].period}
              </Text>
            </Column>
          </Touchable>
        );
      })}
    </Column>
  );
}

const useStyles = createUseStyles((colors) => ({
  plan: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: RADIUS.card,
    borderWidth: 2,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.primary },
  name: { columnGap: SPACING.sm, rowGap: SPACING.xs },
}));
