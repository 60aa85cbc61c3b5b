import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, type IconComponent } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';
import { RADIUS, SPACING, TONES, useTheme, type Tone } from './theme';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconComponent;
}

/** A status in words and colour. Put it in a `Row`, or it stretches. */
export function Badge({ label, tone = 'neutral', icon }: BadgeProps): ReactNode {
  const { colors } = useTheme();
  const { text, background } = TONES[tone];
  return (
    <Row style={[styles.badge, { backgroundColor: colors[background] }]}>
      {icon && <Icon icon={icon} size={14} color={text} />}
      <Text
        variant="caption"
        weight="semibold"
        color={text}
        maxFontSizeMultiplier={1.5}
        style={styles.label}
      >
        {label}
      </Text>
    </Row>
  );
}

export function ProBadge(): ReactNode {
  const { colors } = useTheme();
  return (
    <Row gap="xs" style={[styles.proBadge, { backgroundColor: colors.warningContainer }]}>
      <Icon icon={Lock} size={11} color="warning" />
      <Text variant="small" weight="bold" color="warning" maxFontSizeMultiplier={1.4}>
        PRO
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexShrink: 1,
    gap: 6,
    paddingHorizontal: 10,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.pill,
  },
  label: { flexShrink: 1 },
  proBadge: { paddingHorizontal: 6, paddingVertical: 3, borderRadius: 6 },
});
