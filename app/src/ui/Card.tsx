import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { Column } from './Stack';
import { Text } from './Text';
import { createUseStyles, RADIUS, SPACING } from './theme';

interface CardProps {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** A padded surface for free-form content. */
export function Card({ children, style }: CardProps): ReactNode {
  const styles = useStyles();
  return <View style={[styles.card, styles.padded, style]}>{children}</View>;
}

export function Divider(): ReactNode {
  return <View style={useStyles().divider} />;
}

export function SectionTitle({ children }: { children: ReactNode }): ReactNode {
  return (
    <Text
      role="heading"
      variant="caption"
      weight="semibold"
      color="textSecondary"
      style={useStyles().inset}
    >
      {children}
    </Text>
  );
}

interface SectionProps {
  title?: string;
  footer?: string;
  children: ReactNode;
}

/** A card of rows with dividers between them. */
export function Section({ title, footer, children }: SectionProps): ReactNode {
  const styles = useStyles();
  return (
    <Column gap="sm">
      {title && <SectionTitle>{title}</SectionTitle>}
      <View style={styles.card}>
        {Children.toArray(children)
          .filter(isValidElement)
          .map((row, index) => (
            <Fragment key={row.key}>
              {index > 0 && <Divider />}
              {row}
            </Fragment>
          ))}
      </View>
      {footer && (
        <Text variant="caption" color="textSecondary" style={styles.inset}>
          {footer}
        </Text>
      )}
    </Column>
  );
}

interface ListItemFrameProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** Makes the items of a virtualised list look like the rows of one `Section`. */
export function ListItemFrame({ isFirst, isLast, children }: ListItemFrameProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.item, isFirst && styles.firstItem, isLast && styles.lastItem]}>
      {children}
    </View>
  );
}

const useStyles = createUseStyles((colors) => ({
  card: {
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderWidth: 1,
    borderRadius: RADIUS.card,
    overflow: 'hidden',
  },
  padded: { padding: SPACING.lg, gap: SPACING.md },
  divider: { height: 1, backgroundColor: colors.border },
  inset: { paddingHorizontal: SPACING.xs },
  item: {
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderWidth: 1,
    borderTopWidth: 0,
    overflow: 'hidden',
  },
  firstItem: {
    borderTopWidth: 1,
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
  },
  lastItem: { borderBottomLeftRadius: RADIUS.card, borderBottomRightRadius: RADIUS.card },
}));
