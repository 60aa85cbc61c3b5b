import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createUseStyles, RADIUS, TOUCH_TARGET } from './theme';
import { Touchable } from './Touchable';

interface SwitchProps {
  label: string;
  isOn: boolean;
  onChange(isOn: boolean): void;
  isDisabled?: boolean;
}

/** The platform switches are under 32 pt high; this one has a full touch target. */
export function Switch({ label, isOn, onChange, isDisabled }: SwitchProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      disabled={isDisabled}
      onPress={() => onChange(!isOn)}
      style={styles.target}
    >
      <View style={[styles.track, isOn && styles.trackOn]}>
        <View style={[styles.thumb, isOn && styles.thumbOn]} />
      </View>
    </Touchable>
  );
}

const useStyles = createUseStyles((colors) => ({
  target: { height: TOUCH_TARGET, justifyContent: 'center', marginVertical: -4 },
  track: {
    width: 50,
    height: 30,
    padding: 2,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surfaceMuted,
  },
  trackOn: { alignItems: 'flex-end', borderColor: colors.primary, backgroundColor: colors.primary },
  thumb: {
    width: 18,
    height: 18,
    margin: 3,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.outline,
  },
  thumbOn: { width: 24, height: 24, margin: 0, backgroundColor: colors.onPrimary },
}));
