import type { ReactNode } from 'react';
import { Button } from '../../ui/Button';
import { ModalSheet } from '../../ui/ModalSheet';
import { Column } from '../../ui/Stack';
import { Text } from '../../ui/Text';

interface KeepDraftSheetProps {
  /** Says where the draft will be listed. */
  message: string;
  onKeep(): void;
  onDiscard(): void;
  onCancel(): void;
}

export function KeepDraftSheet({
  message,
  onKeep,
  onDiscard,
  onCancel,
}: KeepDraftSheetProps): ReactNode {
  return (
    <ModalSheet title="Keep this draft?" onClose={onCancel}>
      <Text color="textSecondary">{message}</Text>
      <Column gap="sm">
        <Button label="Keep draft" onPress={onKeep} />
        <Button label="Discard" variant="danger" onPress={onDiscard} />
      </Column>
    </ModalSheet>
  );
}
