import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import X from 'lucide-react-native/icons/x';
import { useEffect, useId, useState, type ReactNode } from 'react';
import {
  Keyboard,
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { ClaimsIllustration, ILLUSTRATION_BACKGROUND } from '../onboarding/ClaimsIllustration';
import { Button, IconButton } from '../ui/Button';
import type { Action } from '../ui/Notice';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';
import { createUseStyles, RADIUS, SPACING, THEMES, TOUCH_TARGET } from '../ui/theme';

interface HeroScreenProps {
  /** Shown above `title`. */
  badge?: ReactNode;
  title: string;
  subtitle: string;
  onClose(): void;
  /** Stays above the keyboard and the home bar. */
  footer: ReactNode;
  /** A button under `footer`. It gives its space to the keyboard. */
  secondaryAction?: Action;
  children: ReactNode;
}

const HERO_HEIGHT_FRACTION = 0.36;
/** Also keeps the headline below the Close button. */
const SCRIM_FADE_HEIGHT = TOUCH_TARGET + SPACING.lg;

/** Darkens the illustration behind the headline, whatever the height of its text. */
function HeadlineScrim(): ReactNode {
  const styles = useStyles();
  const gradientId = useId();
  return (
    <View style={[StyleSheet.absoluteFill, styles.scrim]} aria-hidden>
      <Svg width="100%" height={SCRIM_FADE_HEIGHT}>
        <Defs>
          <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
            <Stop offset={0} stopColor={ILLUSTRATION_BACKGROUND} stopOpacity={0} />
            <Stop offset={1} stopColor={ILLUSTRATION_BACKGROUND} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
      <View style={styles.scrimFill} />
    </View>
  );
}

function useIsKeyboardVisible(): boolean {
  const [isVisible, setIsVisible] = useState(false);
  useEffect(() => {
    const subscriptions = [
      Keyboard.addListener('keyboardDidShow', () => setIsVisible(true)),
      Keyboard.addListener('keyboardDidHide', () => setIsVisible(false)),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, []);
  return isVisible;
}

/** A screen that opens with a headline over the claims illustration, which the keyboard collapses. */
export function HeroScreen({
  badge,
  title,
  subtitle,
  onClose,
  footer,
  secondaryAction,
  children,
}: HeroScreenProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const isCollapsed = useIsKeyboardVisible();
  const heroHeight = useWindowDimensions().height * HERO_HEIGHT_FRACTION;
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      {isFocused && <StatusBar style="light" />}
      <View style={[styles.statusBar, { height: insets.top }]} />
      <View style={styles.screen}>
        <ScrollView bounces={false} keyboardShouldPersistTaps="handled">
          {isCollapsed ? (
            <View style={styles.bar}>
              <Text role="heading" variant="headline" style={styles.heroText}>
                {title}
              </Text>
            </View>
          ) : (
            <Column justify="flex-end" style={[styles.hero, { minHeight: heroHeight }]}>
              <ClaimsIllustration />
              <Column gap="sm" style={styles.headline}>
                <HeadlineScrim />
                {badge && <Row>{badge}</Row>}
                <Text role="heading" variant="title" style={styles.heroText}>
                  {title}
                </Text>
                <Text maxFontSizeMultiplier={1.5} style={styles.heroText}>
                  {subtitle}
                </Text>
              </Column>
            </Column>
          )}
          <Column gap="lg" style={styles.body}>
            {children}
          </Column>
        </ScrollView>
        <View style={styles.close}>
          <IconButton icon={X} label="Close" isFilled onPress={onClose} />
        </View>
      </View>
      <View style={styles.footer}>
        {footer}
        {secondaryAction && !isCollapsed && <Button variant="plain" {...secondaryAction} />}
      </View>
      <View style={{ height: isCollapsed ? 0 : insets.bottom }} />
    </KeyboardAvoidingView>
  );
}

const useStyles = createUseStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  statusBar: { backgroundColor: ILLUSTRATION_BACKGROUND },
  hero: { overflow: 'hidden', backgroundColor: ILLUSTRATION_BACKGROUND },
  headline: {
    paddingHorizontal: 20,
    paddingTop: SCRIM_FADE_HEIGHT,
    paddingBottom: 20 + RADIUS.sheet,
  },
  scrim: { opacity: 0.85 },
  scrimFill: { flex: 1, backgroundColor: ILLUSTRATION_BACKGROUND },
  bar: {
    padding: 20,
    paddingRight: TOUCH_TARGET + SPACING.lg,
    paddingBottom: SPACING.lg + RADIUS.sheet,
    backgroundColor: ILLUSTRATION_BACKGROUND,
  },
  heroText: { color: THEMES.dark.colors.text },
  body: {
    marginTop: -RADIUS.sheet,
    padding: SPACING.lg,
    paddingTop: 20,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: colors.background,
  },
  close: { position: 'absolute', top: SPACING.xs, right: 10 },
  footer: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
}));
