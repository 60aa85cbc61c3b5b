import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button, IconButton } from './Button';
import { Column, Row } from './Stack';
import { Text } from './Text';
import { createUseStyles, RADIUS, SPACING } from './theme';

interface ModalSheetProps {
  title: string;
  onClose(): void;
  children: ReactNode;
}

/** A menu, a picker or a short form over any screen. It is open while it is rendered. */
export function ModalSheet({ title, onClose, children }: ModalSheetProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <Modal
      transparent
      animationType="fade"
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <Pressable
          accessible={false}
          tabIndex={-1}
          onPress={onClose}
          style={{ flexGrow: 1, minHeight: insets.top + SPACING.xl }}
        />
        <View style={[styles.sheet, { paddingBottom: insets.bottom }]}>
          <Row style={styles.header}>
            <Text role="heading" variant="subtitle" style={styles.title}>
              {title}
            </Text>
            <IconButton icon={X} label="Close" isFilled onPress={onClose} />
          </Row>
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            {children}
          </ScrollView>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

interface ConfirmSheetProps {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  onConfirm(): void;
  onCancel(): void;
}

export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive,
  onConfirm,
  onCancel,
}: ConfirmSheetProps): ReactNode {
  return (
    <ModalSheet title={title} onClose={onCancel}>
      <Text color="textSecondary">{message}</Text>
      <Column gap="xs">
        <Button
          label={confirmLabel}
          variant={isDestructive ? 'danger' : 'primary'}
          onPress={onConfirm}
        />
        <Button label={cancelLabel} variant="plain" onPress={onCancel} />
      </Column>
    </ModalSheet>
  );
}

const useStyles = createUseStyles((colors) => ({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: colors.background,
  },
  header: { paddingTop: SPACING.md, paddingLeft: SPACING.lg, paddingRight: 10 },
  title: { flex: 1 },
  content: { gap: SPACING.lg, padding: SPACING.lg, paddingTop: SPACING.sm },
}));
