import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from './Button';
import { IconWell, type IconComponent } from './Icon';
import type { Action } from './Notice';
import { Column } from './Stack';
import { Text } from './Text';
import { SPACING, type Tone } from './theme';

interface StateViewProps {
  icon: IconComponent;
  tone?: Tone;
  title: string;
  message: string;
  action?: Action;
  secondaryAction?: Action;
}

/** The empty, error, offline, locked and permission-denied states: what it means and what to do next. */
export function StateView({
  icon,
  tone,
  title,
  message,
  action,
  secondaryAction,
}: StateViewProps): ReactNode {
  return (
    <Column gap="lg" align="center" justify="center" style={styles.state}>
      <IconWell icon={icon} tone={tone} size={64} />
      <Column gap="sm" style={styles.texts}>
        <Text role="heading" variant="subtitle" align="center">
          {title}
        </Text>
        <Text color="textSecondary" align="center">
          {message}
        </Text>
      </Column>
      {action && (
        <Column gap="xs" style={styles.actions}>
          <Button {...action} />
          {secondaryAction && <Button variant="plain" {...secondaryAction} />}
        </Column>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  state: { flexGrow: 1, paddingVertical: SPACING.xl, paddingHorizontal: SPACING.sm },
  texts: { maxWidth: 320 },
  actions: { minWidth: 200 },
});
