import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState, type ReactNode } from 'react';
import { IconButton } from '../ui/Button';
import { ConfirmSheet } from '../ui/ModalSheet';
import { useShowToast } from '../ui/Toast';

interface DeleteButtonProps {
  /** What is deleted, such as `Ontario pack`. */
  subject: string;
  onDelete(): Promise<void>;
}

/** Asks first: a download cannot be repeated without a signal, so there is no undo. */
export function DeleteButton({ subject, onDelete }: DeleteButtonProps): ReactNode {
  const showToast = useShowToast();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <IconButton
        icon={Trash2}
        color="textSecondary"
        label={`Delete ${subject}`}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          title={`Delete ${subject}?`}
          message="You’ll need a connection to download it again. Your notes and favourites are kept."
          confirmLabel="Delete from phone"
          isDestructive
          onConfirm={() => {
            setIsConfirming(false);
            onDelete().catch(() => showToast({ message: 'Couldn’t delete it. Try again.' }));
          }}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
