import type { ReactNode } from 'react';
import { Button } from '../../ui/Button';
import { ModalSheet } from '../../ui/ModalSheet';
import { Column } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import type { Editor } from './use-editor';

interface KeepDraftSheetProps {
  /** Says where the draft will be listed. */
  message: string;
  editor: Editor;
}

/** Renders nothing until `editor` asks for the confirmation. */
export function KeepDraftSheet({ message, editor }: KeepDraftSheetProps): ReactNode {
  if (!editor.isConfirmingClose) return null;
  return (
    <ModalSheet title="Keep this draft?" onClose={editor.cancelClose}>
      <Text color="textSecondary">{message}</Text>
      <Column gap="sm">
        <Button label="Keep draft" onPress={editor.closeWithDraft} />
        <Button label="Discard" variant="danger" onPress={editor.closeWithoutDraft} />
      </Column>
    </ModalSheet>
  );
}
