import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useSetAtom } from 'jotai';
import X from 'lucide-react-native/icons/x';
import { useEffect, useMemo, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '../ui/Button';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';
import { createUseStyles, FLOATING_SHADOW, RADIUS, SPACING } from '../ui/theme';
import { sheetHeightAtom } from './map-camera';
import { useMapPanels } from './map-panels';

/** What fits on one line of a 320 pt screen in the larger size. */
const MAX_LARGE_TITLE_LENGTH = 16;

interface MapSheetProps {
  title: string;
  /** A small line above the title, such as `Mining claim · Ontario`. */
  eyebrow?: string;
  headerAction?: ReactNode;
  /** The share of the screen that it opens to. The user can drag it to the top. */
  heightFraction?: number;
  /** False when `children` has a `BottomSheetFlatList`, which then scrolls by itself. */
  isScrollable?: boolean;
  children: ReactNode;
}

function SheetHandle(): ReactNode {
  return <View style={useStyles().handle} />;
}

/** The sheet of a record or a list over the map. */
export function MapSheet({
  title,
  eyebrow,
  headerAction,
  heightFraction = 0.56,
  isScrollable = true,
  children,
}: MapSheetProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { closePanel } = useMapPanels();
  const setSheetHeight = useSetAtom(sheetHeightAtom);
  const openHeight = Math.round(useWindowDimensions().height * heightFraction);
  const snapPoints = useMemo(() => [openHeight, '100%'], [openHeight]);

  useEffect(() => {
    setSheetHeight(openHeight);
    return () => setSheetHeight(0);
  }, [openHeight, setSheetHeight]);

  return (
    <BottomSheet
      snapPoints={snapPoints}
      topInset={insets.top + SPACING.sm}
      enableDynamicSizing={false}
      enablePanDownToClose
      keyboardBehavior="extend"
      // An accessible sheet would hide its children from VoiceOver.
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={null}
      handleComponent={SheetHandle}
      backgroundComponent={null}
      style={styles.sheet}
      onClose={closePanel}
    >
      <Row gap="xs" style={styles.header}>
        <Column isFlexible>
          {eyebrow && (
            <Text
              variant="caption"
              color="textSecondary"
              numberOfLines={2}
              maxFontSizeMultiplier={1.5}
            >
              {eyebrow}
            </Text>
          )}
          <Text
            role="heading"
            variant={title.length > MAX_LARGE_TITLE_LENGTH ? 'subtitle' : 'title'}
            numberOfLines={3}
          >
            {title}
          </Text>
        </Column>
        {headerAction}
        <IconButton icon={X} label="Close" isFilled onPress={closePanel} />
      </Row>
      {isScrollable ? (
        <BottomSheetScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={{
            gap: SPACING.lg,
            paddingHorizontal: SPACING.lg,
            paddingBottom: insets.bottom + SPACING.lg,
          }}
        >
          {children}
        </BottomSheetScrollView>
      ) : (
        <View style={[styles.fixedContent, { paddingBottom: insets.bottom }]}>{children}</View>
      )}
    </BottomSheet>
  );
}

const useStyles = createUseStyles((colors) => ({
  sheet: {
    ...FLOATING_SHADOW,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: colors.background,
  },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 5,
    marginVertical: SPACING.sm,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.outline,
    opacity: 0.5,
  },
  header: { paddingLeft: SPACING.lg, paddingRight: 10, paddingBottom: SPACING.sm },
  fixedContent: { flex: 1, gap: SPACING.sm, paddingHorizontal: SPACING.lg },
}));
