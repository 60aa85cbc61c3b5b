import { zodResolver } from '@hookform/resolvers/zod';
import { CODE_LIFETIME_MINUTES, codeSchema } from '@mining-claims/core/accounts/credentials';
import { useStore } from 'jotai';
import MailCheck from 'lucide-react-native/icons/mail-check';
import { useState, type ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { z } from 'zod';
import { Button } from '../ui/Button';
import { IconWell } from '../ui/Icon';
import { Screen } from '../ui/Screen';
import { Column } from '../ui/Stack';
import { Text } from '../ui/Text';
import { TextField } from '../ui/TextField';
import { FONTS } from '../ui/theme';
import { confirmCode, requestCode } from './account-actions';
import type { CodeRequest } from './CredentialsStep';
import { describeAccountError } from './describe-account-error';

interface CodeStepProps {
  request: CodeRequest;
  initialChallengeId: string;
  onConfirmed(): void;
}

const codeFormSchema = z.object({ code: codeSchema });

export function CodeStep({ request, initialChallengeId, onConfirmed }: CodeStepProps): ReactNode {
  const store = useStore();
  const [challengeId, setChallengeId] = useState(initialChallengeId);
  const [isResending, setIsResending] = useState(false);
  const { control, handleSubmit, setError, reset, formState } = useForm({
    resolver: zodResolver(codeFormSchema),
    defaultValues: { code: '' },
    reValidateMode: 'onSubmit',
  });
  const { field, fieldState } = useController({ control, name: 'code' });

  const submit = handleSubmit(async ({ code }) => {
    try {
      await confirmCode(store, challengeId, code);
      onConfirmed();
    } catch (error) {
      setError('code', { message: describeAccountError(error) });
    }
  });

  function changeCode(text: string): void {
    field.onChange(text);
    if (codeSchema.safeParse(text).success && !formState.isSubmitting) void submit();
  }

  async function resendCode(): Promise<void> {
    setIsResending(true);
    try {
      setChallengeId(await requestCode(store, request.purpose, request.credentials));
      reset();
    } catch (error) {
      setError('code', { message: describeAccountError(error) });
    } finally {
      setIsResending(false);
    }
  }

  return (
    <Screen
      title="Check your email"
      footer={<Button label="Confirm" isBusy={formState.isSubmitting} onPress={submit} />}
    >
      <Column gap="md" align="center">
        <IconWell icon={MailCheck} size={64} />
        <Column style={styles.address}>
          <Text color="textSecondary" align="center">
            {challengeId === initialChallengeId ? 'We sent an email to' : 'We sent a new email to'}
          </Text>
          <Text variant="headline" align="center">
            {request.credentials.email}
          </Text>
        </Column>
      </Column>
      <TextField
        label="6-digit code"
        hint={`Good for ${CODE_LIFETIME_MINUTES} minutes. Check junk mail too.`}
        error={fieldState.error?.message}
        value={field.value}
        onChangeText={changeCode}
        autoFocus
        inputMode="numeric"
        autoComplete="one-time-code"
        maxFontSizeMultiplier={1.4}
        style={styles.code}
      />
      <Button variant="plain" label="Send a new code" isBusy={isResending} onPress={resendCode} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  address: { alignSelf: 'stretch' },
  code: {
    fontSize: 28,
    fontFamily: FONTS.semibold,
    fontVariant: ['tabular-nums'],
    letterSpacing: 8,
    textAlign: 'center',
  },
});
