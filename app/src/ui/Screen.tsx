import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { KeyboardAvoidingView, RefreshControl, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from './Button';
import { Row } from './Stack';
import { Text } from './Text';
import { createUseStyles, SPACING, TOUCH_TARGET } from './theme';

interface ScreenProps {
  title: string;
  /** `tab` has a large title; `stack` has a back button; `modal` has a close button. */
  variant?: 'tab' | 'stack' | 'modal';
  /** Replaces going back. */
  onBack?(): void;
  headerAction?: ReactNode;
  /** Stays above the keyboard and the home bar. Holds the primary button. */
  footer?: ReactNode;
  /** False when `children` has a virtualised list, which then scrolls by itself. */
  isScrollable?: boolean;
  /** Enables pull to refresh. */
  onRefresh?(): Promise<unknown>;
  children: ReactNode;
}

/** The frame of every screen but the map: safe areas, header, scrolling and keyboard avoidance. */
export function Screen({
  title,
  variant = 'stack',
  onBack,
  headerAction,
  footer,
  isScrollable = true,
  onRefresh,
  children,
}: ScreenProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();
  const [isRefreshing, setIsRefreshing] = useState(false);

  function refreshContent(): void {
    setIsRefreshing(true);
    void onRefresh?.().finally(() => setIsRefreshing(false));
  }

  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.screen, { paddingTop: insets.top }]}>
      {variant === 'tab' ? (
        <Row style={styles.tabHeader}>
          <Text role="heading" variant="largeTitle" style={styles.fill}>
            {title}
          </Text>
          {headerAction}
        </Row>
      ) : (
        <Row style={styles.stackHeader}>
          <IconButton
            icon={variant === 'modal' ? X : ChevronLeft}
            label={variant === 'modal' ? 'Close' : 'Back'}
            onPress={onBack ?? navigation.goBack}
          />
          <Text
            role="heading"
            variant="headline"
            align="center"
            numberOfLines={1}
            adjustsFontSizeToFit
            style={styles.fill}
          >
            {title}
          </Text>
          <View style={styles.headerAction}>{headerAction}</View>
        </Row>
      )}
      {isScrollable ? (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.scrollContent}
          refreshControl={
            onRefresh && <RefreshControl refreshing={isRefreshing} onRefresh={refreshContent} />
          }
        >
          {children}
        </ScrollView>
      ) : (
        <View style={styles.fixedContent}>{children}</View>
      )}
      {footer && <View style={styles.footer}>{footer}</View>}
      {variant !== 'tab' && <View style={{ height: insets.bottom }} />}
    </KeyboardAvoidingView>
  );
}

const useStyles = createUseStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  fill: { flex: 1 },
  tabHeader: { minHeight: 60, paddingLeft: SPACING.lg, paddingRight: 10 },
  stackHeader: { minHeight: 52, paddingHorizontal: SPACING.xs },
  headerAction: { minWidth: TOUCH_TARGET },
  scrollContent: { flexGrow: 1, gap: SPACING.lg, padding: SPACING.lg, paddingTop: SPACING.xs },
  fixedContent: { flex: 1, gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingTop: SPACING.xs },
  footer: {
    gap: SPACING.xs,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
}));
