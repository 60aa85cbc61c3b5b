import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, IconWell, type IconComponent } from './Icon';
import { Column, Row } from './Stack';
import { Text } from './Text';
import { SPACING, TOUCH_TARGET, type Tone } from './theme';
import { Touchable } from './Touchable';

interface RowFrameProps {
  onPress?(): void;
  children: ReactNode;
}

function RowFrame({ onPress, children }: RowFrameProps): ReactNode {
  if (!onPress) return <View style={styles.row}>{children}</View>;
  return (
    <Touchable onPress={() => onPress()} style={styles.row}>
      {children}
    </Touchable>
  );
}

function Chevron(): ReactNode {
  return <Icon icon={ChevronRight} size={18} color="textSecondary" />;
}

interface ListRowProps {
  title: string;
  subtitle?: string | null;
  icon?: IconComponent;
  tone?: Tone;
  /** Replaces the icon well. */
  leading?: ReactNode;
  /** Replaces the chevron. It may be a control only when the row has no `onPress`. */
  trailing?: ReactNode;
  onPress?(): void;
  /** Further content under the subtitle. */
  children?: ReactNode;
}

export function ListRow({
  title,
  subtitle,
  icon,
  tone,
  leading,
  trailing,
  onPress,
  children,
}: ListRowProps): ReactNode {
  return (
    <RowFrame onPress={onPress}>
      {leading ?? (icon && <IconWell icon={icon} tone={tone} />)}
      <Column isFlexible style={styles.texts}>
        <Text weight="semibold">{title}</Text>
        {subtitle ? (
          <Text variant="caption" color="textSecondary">
            {subtitle}
          </Text>
        ) : null}
        {children}
      </Column>
      {trailing ?? (onPress && <Chevron />)}
    </RowFrame>
  );
}

interface ValueRowProps {
  label: string;
  value?: string;
  trailing?: ReactNode;
  onPress?(): void;
}

/** A labelled value of a record. A value that does not fit beside its label goes under it. */
export function ValueRow({ label, value, trailing, onPress }: ValueRowProps): ReactNode {
  return (
    <RowFrame onPress={onPress}>
      <Row isFlexible isWrapping justify="space-between" style={styles.labelledValue}>
        <Text color="textSecondary" style={styles.wrappingText}>
          {label}
        </Text>
        {value ? (
          <Text weight="medium" selectable={!onPress} style={styles.wrappingText}>
            {value}
          </Text>
        ) : null}
      </Row>
      {trailing ?? (onPress && <Chevron />)}
    </RowFrame>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: 14,
    paddingVertical: SPACING.md,
  },
  texts: { gap: 1 },
  labelledValue: { columnGap: SPACING.md, rowGap: 2 },
  wrappingText: { maxWidth: '100%' },
});
