import type { ReactNode } from 'react';
import { Icon, type IconComponent } from '../ui/Icon';
import type { Action } from '../ui/Notice';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';
import {
  createUseStyles,
  FLOATING_SHADOW,
  SPACING,
  TONES,
  TOUCH_TARGET,
  type Tone,
} from '../ui/theme';
import { Touchable } from '../ui/Touchable';

interface MapBannerProps {
  icon: IconComponent;
  tone?: Tone;
  title: string;
  detail?: string;
  action?: Action;
}

/** A message that floats over the map. */
export function MapBanner({
  icon,
  tone = 'neutral',
  title,
  detail,
  action,
}: MapBannerProps): ReactNode {
  const styles = useStyles();
  return (
    <Row gap="sm" aria-live="polite" style={styles.banner}>
      <Icon icon={icon} size={16} color={TONES[tone].text} />
      <Column style={styles.texts}>
        <Text variant="caption" weight="semibold" maxFontSizeMultiplier={1.5}>
          {title}
        </Text>
        {detail && (
          <Text variant="caption" color="textSecondary" maxFontSizeMultiplier={1.5}>
            {detail}
          </Text>
        )}
      </Column>
      {action && (
        <Touchable onPress={() => action.onPress()} style={styles.action}>
          <Text variant="caption" weight="bold" color="primary" maxFontSizeMultiplier={1.5}>
            {action.label}
          </Text>
        </Touchable>
      )}
    </Row>
  );
}

const useStyles = createUseStyles((colors) => ({
  banner: {
    ...FLOATING_SHADOW,
    alignSelf: 'flex-start',
    maxWidth: '100%',
    paddingHorizontal: SPACING.md,
    borderRadius: 17,
    backgroundColor: colors.surface,
  },
  texts: { flexShrink: 1, paddingVertical: SPACING.sm },
  action: {
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
}));
