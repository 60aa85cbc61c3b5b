import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, type IconComponent } from './Icon';
import { Column, Row } from './Stack';
import { Text } from './Text';
import { RADIUS, SPACING, TONES, TOUCH_TARGET, useTheme, type Tone } from './theme';
import { Touchable } from './Touchable';

export interface Action {
  label: string;
  onPress(): void;
}

interface NoticeProps {
  title?: string;
  message: string;
  tone?: Tone;
  icon?: IconComponent;
  action?: Action;
}

/** An inline message: a warning, a failed save, the offline state. */
export function Notice({ title, message, tone = 'warning', icon, action }: NoticeProps): ReactNode {
  const { colors } = useTheme();
  const { text, background } = TONES[tone];
  const isProblem = tone === 'warning' || tone === 'danger';
  return (
    <Row
      gap="md"
      aria-live="polite"
      style={[styles.notice, { backgroundColor: colors[background] }]}
    >
      <Icon icon={icon ?? (isProblem ? TriangleAlert : Info)} size={18} color={text} />
      <Column isFlexible style={styles.texts}>
        {title && (
          <Text variant="caption" weight="bold" color={text} maxFontSizeMultiplier={1.6}>
            {title}
          </Text>
        )}
        <Text variant="caption" color={text} maxFontSizeMultiplier={1.6}>
          {message}
        </Text>
      </Column>
      {action && (
        <Touchable onPress={() => action.onPress()} style={styles.action}>
          <Text
            variant="caption"
            weight="bold"
            align="center"
            color={text}
            maxFontSizeMultiplier={1.3}
          >
            {action.label}
          </Text>
        </Touchable>
      )}
    </Row>
  );
}

/** Small centred print at the end of a screen or sheet. */
export function Footnote({ children }: { children: ReactNode }): ReactNode {
  return (
    <Text variant="caption" color="textSecondary" align="center" style={styles.footnote}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: 14, borderRadius: RADIUS.control },
  texts: { paddingVertical: SPACING.md },
  action: {
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    maxWidth: '35%',
    justifyContent: 'center',
  },
  footnote: { fontSize: 12, paddingHorizontal: SPACING.sm },
});
