import { MIN_PASSWORD_LENGTH } from '@mining-claims/core/accounts/credentials';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState, type ReactNode, type Ref } from 'react';
import type { Control, FieldPath, FieldValues } from 'react-hook-form';
import type { TextInput } from 'react-native';
import { IconButton } from '../ui/Button';
import { FormTextField } from '../ui/TextField';

interface PasswordFieldProps<Values extends FieldValues> {
  ref?: Ref<TextInput>;
  control: Control<Values>;
  name: FieldPath<Values>;
  label: string;
  /** Lets the phone's password manager suggest a password instead of filling one in. */
  isNew?: boolean;
  onSubmit?(): void;
}

export function PasswordField<Values extends FieldValues>({
  isNew,
  onSubmit,
  ...props
}: PasswordFieldProps<Values>): ReactNode {
  const [isVisible, setIsVisible] = useState(false);
  return (
    <FormTextField
      {...props}
      hint={isNew ? `At least ${MIN_PASSWORD_LENGTH} characters.` : undefined}
      secureTextEntry={!isVisible}
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      enterKeyHint={onSubmit ? 'go' : 'done'}
      onSubmitEditing={onSubmit}
      trailing={
        <IconButton
          icon={isVisible ? EyeOff : Eye}
          label={isVisible ? 'Hide password' : 'Show password'}
          color="textSecondary"
          onPress={() => setIsVisible(!isVisible)}
        />
      }
    />
  );
}
