import { atom, useAtom, useAtomValue, useSetAtom } from 'jotai';
import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Action } from './Notice';
import { Row } from './Stack';
import { Text } from './Text';
import { createUseStyles, FLOATING_SHADOW, RADIUS, SPACING, TOUCH_TARGET } from './theme';
import { Touchable } from './Touchable';

interface Toast {
  message: string;
  /** Such as Undo. */
  action?: Action;
}

const DURATION_MS = 3500;
const DURATION_WITH_ACTION_MS = 8000;
/** Clears the tab bar, and the row above it that has the map's logo and credit. */
const BOTTOM_OFFSET = 88;

export const toastAtom = atom<Toast | null>(null);

const toastHeightAtom = atom(0);

/** Returns how far a control that floats above the tab bar must rise to stay clear of the toast. */
export function useToastClearance(): number {
  const height = useAtomValue(toastHeightAtom);
  return useAtomValue(toastAtom) ? height + SPACING.sm : 0;
}

export function useShowToast(): (toast: Toast) => void {
  return useSetAtom(toastAtom);
}

export function ToastHost(): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [toast, setToast] = useAtom(toastAtom);
  const setHeight = useSetAtom(toastHeightAtom);

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timeout = setTimeout(
      () => setToast(null),
      toast.action ? DURATION_WITH_ACTION_MS : DURATION_MS,
    );
    return () => clearTimeout(timeout);
  }, [toast, setToast]);

  if (!toast) return null;
  const { message, action } = toast;
  return (
    <Row
      gap="md"
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
      style={[styles.toast, { bottom: insets.bottom + BOTTOM_OFFSET }]}
    >
      <Text color="background" style={styles.message}>
        {message}
      </Text>
      {action && (
        <Touchable
          style={styles.action}
          onPress={() => {
            setToast(null);
            action.onPress();
          }}
        >
          <Text weight="bold" color="background">
            {action.label}
          </Text>
        </Touchable>
      )}
    </Row>
  );
}

const useStyles = createUseStyles((colors) => ({
  toast: {
    ...FLOATING_SHADOW,
    position: 'absolute',
    left: SPACING.lg,
    right: SPACING.lg,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.control,
    backgroundColor: colors.text,
  },
  message: { flex: 1, paddingVertical: 14 },
  action: {
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    justifyContent: 'center',
    alignItems: 'flex-end',
  },
}));
