import { useSetAtom } from 'jotai';
import Undo2 from 'lucide-react-native/icons/undo-2';
import X from 'lucide-react-native/icons/x';
import { useEffect, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '../ui/Button';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';
import { createUseStyles, FLOATING_SHADOW, RADIUS, SPACING } from '../ui/theme';
import { sheetHeightAtom } from './map-camera';
import { useMapPanels } from './map-panels';

interface MapToolBarProps {
  title: string;
  onUndo?(): void;
  canUndo?: boolean;
}

/** The bar at the top of the map while a tool is open. */
export function MapToolBar({ title, onUndo, canUndo }: MapToolBarProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { closePanel } = useMapPanels();
  return (
    <Row style={[styles.bar, { top: insets.top + SPACING.sm }]}>
      <IconButton icon={X} label="Close" onPress={closePanel} />
      <Text
        role="heading"
        weight="semibold"
        numberOfLines={2}
        maxFontSizeMultiplier={1.3}
        style={styles.title}
      >
        {title}
      </Text>
      {onUndo && <IconButton icon={Undo2} label="Undo" isDisabled={!canUndo} onPress={onUndo} />}
    </Row>
  );
}

interface MapToolSheetProps {
  /** Stays in view while `children` scroll. Holds the primary button. */
  footer?: ReactNode;
  children?: ReactNode;
}

/** A tool's totals and buttons. It fits its content and leaves the middle of the map free. */
export function MapToolSheet({ footer, children }: MapToolSheetProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const setSheetHeight = useSetAtom(sheetHeightAtom);
  useEffect(() => () => setSheetHeight(0), [setSheetHeight]);
  return (
    <View
      style={[styles.sheet, { paddingBottom: insets.bottom + SPACING.md }]}
      onLayout={({ nativeEvent }) => setSheetHeight(nativeEvent.layout.height)}
    >
      <ScrollView contentContainerStyle={styles.content}>{children}</ScrollView>
      {footer && (
        <Column gap="sm" style={styles.footer}>
          {footer}
        </Column>
      )}
    </View>
  );
}

/** What fits across a 320 pt screen in the title size. */
const MAX_TITLE_CHARACTER_COUNT = 18;

/** Large live totals side by side. */
export function ToolTotals({ totals }: { totals: { value: string; label: string }[] }): ReactNode {
  const styles = useStyles();
  const hasLongValue = totals.some(
    ({ value }) => value.length * totals.length > MAX_TITLE_CHARACTER_COUNT,
  );
  return (
    <Row align="stretch" aria-live="polite">
      {totals.map(({ value, label }, index) => (
        <Column
          key={index}
          isFlexible
          align="center"
          style={[styles.total, index > 0 && styles.dividedTotal]}
        >
          <Text
            variant={hasLongValue ? 'subtitle' : 'title'}
            isTabular
            align="center"
            numberOfLines={1}
            adjustsFontSizeToFit
            maxFontSizeMultiplier={1.4}
            style={styles.totalValue}
          >
            {value}
          </Text>
          <Text variant="caption" color="textSecondary" align="center" maxFontSizeMultiplier={1.4}>
            {label}
          </Text>
        </Column>
      ))}
    </Row>
  );
}

const useStyles = createUseStyles((colors) => ({
  bar: {
    ...FLOATING_SHADOW,
    position: 'absolute',
    left: SPACING.md,
    right: SPACING.md,
    minHeight: 52,
    paddingHorizontal: SPACING.xs,
    borderRadius: 26,
    backgroundColor: colors.surface,
  },
  title: { flex: 1 },
  sheet: {
    ...FLOATING_SHADOW,
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    maxHeight: '47%',
    paddingTop: SPACING.lg,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: colors.background,
  },
  content: { gap: SPACING.md, paddingHorizontal: SPACING.lg },
  footer: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.md },
  total: { paddingHorizontal: SPACING.xs },
  dividedTotal: { borderLeftWidth: 1, borderLeftColor: colors.border },
  totalValue: { maxWidth: '100%', lineHeight: 32 },
}));
